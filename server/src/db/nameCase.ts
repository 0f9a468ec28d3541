// Does what Kysely's CamelCasePlugin does, without copying each query tree and JSON value.
import type { UnknownRow } from 'kysely';
import type pg from 'pg';
import { memoizeFunction } from '../memoize.ts';

export const toSnakeCase = memoizeFunction(name =>
  name.replace(/(?<=[^A-Z])[A-Z]/g, '_$&').toLowerCase(),
);

const toCamelCase = memoizeFunction(name =>
  name.replace(/(?<=.)_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

function convertJsonKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(convertJsonKeys);
  if (Object.getPrototypeOf(value) !== Object.prototype) return value;
  const converted: UnknownRow = {};
  for (const key in value)
    converted[toCamelCase(key)] = convertJsonKeys((value as UnknownRow)[key]);
  return converted;
}

/** Builds the rows of a result that was read with `rowMode: 'array'`. */
export function toCamelCaseRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): UnknownRow[] {
  const columns = fields.map(({ name }, index) => ({ key: toCamelCase(name), index }));
  // V8 turns an object into a slow dictionary when many keys are added to it one at a time.
  const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
  return rows.map(values => {
    const row: UnknownRow = { ...emptyRow };
    for (const { key, index } of columns) {
      const value = values[index];
      if (value !== null) row[key] = convertJsonKeys(value);
    }
    return row;
  });
}
