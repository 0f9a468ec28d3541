import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** The branches of a union, without references. Each has one `type`, and `isNullable`. */
export function listAlternatives(schema) {
  if (schema.$ref) {
    return listAlternatives(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  if (schema.allOf) return listAlternatives(schema.allOf[0]);
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return branches.flatMap(listAlternatives);
  const types = [schema.type].flat();
  return [{ ...schema, type: types[0], isNullable: types.includes('null') }];
}

function buildParameterSchema(parameters, location) {
  const selected = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required || location === 'path').map(p => p.name),
  };
}

function describeOperation(path, method, { parameters = [], requestBody, ...definition }) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const properties = {
    params: buildParameterSchema(parameters, 'path'),
    query: buildParameterSchema(parameters, 'query'),
    ...(content && { body: content.schema }),
  };
  return {
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    roles: definition['x-roles'],
    isCreation: 201 in definition.responses,
    isMultipart: contentType === 'multipart/form-data',
    /** The schema of a whole request: `{ params, query, body }`. */
    schema: { type: 'object', properties, required: Object.keys(properties) },
  };
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, definition]) =>
    describeOperation(path, method, definition),
  ),
);

/** Every field under `parent`, with its location, such as `['body', 'stationIds', 0]`. */
export function listFields(parent, parentLocation = []) {
  const children =
    parent.type === 'array' ? [[0, parent.items]] : Object.entries(parent.properties ?? {});
  return children.flatMap(([key, child]) => {
    const location = [...parentLocation, key];
    return listAlternatives(child).flatMap(schema => [
      { name: location.join('.'), location, schema },
      ...listFields(schema, location),
    ]);
  });
}

export function listIdFields(operation) {
  const fields = listFields(operation.schema).filter(({ schema }) => schema.format === 'uuid');
  return [...new Map(fields.map(field => [field.name, field])).values()];
}
