// Does what Kysely's CamelCasePlugin does, without copying each query tree and JSON value.
import { PostgresQueryCompiler, type KyselyPlugin, type UnknownRow } from 'kysely';

function memoizeConversion(convertName: (name: string) => string): (name: string) => string {
  const convertedNames = new Map<string, string>();
  return name => {
    let convertedName = convertedNames.get(name);
    if (convertedName === undefined) {
      convertedName = convertName(name);
      convertedNames.set(name, convertedName);
    }
    return convertedName;
  };
}

const toSnakeCase = memoizeConversion(name =>
  name.replace(/(?<=[^A-Z])[A-Z]/g, '_$&').toLowerCase(),
);

const toCamelCase = memoizeConversion(name =>
  name.replace(/(?<=.)_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

function convertJsonKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(convertJsonKeys);
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  const converted: UnknownRow = {};
  for (const key in value)
    converted[toCamelCase(key)] = convertJsonKeys((value as UnknownRow)[key]);
  return converted;
}

function convertRows(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map(name => ({ name, key: toCamelCase(name) }));
  // V8 turns an object into a slow dictionary when many keys are added to it one at a time.
  const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
  return rows.map(row => {
    const converted: UnknownRow = { ...emptyRow };
    for (const { name, key } of columns) {
      const value = row[name];
      converted[key] = typeof value === 'object' ? convertJsonKeys(value) : value;
    }
    return converted;
  });
}

export class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

export const camelCaseResultPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: convertRows(result.rows) }),
};
