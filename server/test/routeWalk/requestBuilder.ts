import { PDF_CONTENT } from '../testMedia.ts';
import { listAlternatives, listFields } from './operations.ts';
import { createRequestOverrides } from './requestOverrides.ts';

/** `station` for `stationIds`; `waterpoint` for the id in `/water-points/{id}`. */
function getEntityName({ path }, location) {
  const fieldName = location.findLast(key => typeof key === 'string');
  const name = fieldName === 'id' ? (path.match(/([\w-]+)\/\{id\}/)?.[1] ?? path) : fieldName;
  return name
    .replace(/ies$/, 'y')
    .replace(/(Id)?s?$/, '')
    .replaceAll('-', '')
    .toLowerCase();
}

function findRecordId(operation, location, ids) {
  const entityName = getEntityName(operation, location);
  const [recordName] = Object.keys(ids)
    .filter(name => entityName.endsWith(name.toLowerCase()))
    .sort((first, second) => second.length - first.length);
  if (!recordName) {
    throw new Error(`No record in demoRecords.ts for ${location.join('.')} of ${operation.name}`);
  }
  return ids[recordName];
}

/** The smallest valid value: an object gets its required fields only. */
export function buildValue(operation, { schema, location }, ids) {
  const buildChild = (child, key) =>
    buildValue(
      operation,
      { schema: listAlternatives(child)[0], location: [...location, key] },
      ids,
    );

  if (schema.enum) return schema.enum[0];
  switch (schema.format ?? schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(key => [key, buildChild(schema.properties[key], key)]),
      );
    case 'array':
      return [buildChild(schema.items, 0)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return schema.minimum ?? 1;
    case 'uuid':
      return findRecordId(operation, location, ids);
    case 'date':
      return '2027-01-08';
    case 'date-time':
      return location.at(-1) === 'end' ? '2027-10-05T16:00:00' : '2027-10-05T08:00:00';
    case 'time':
      return '08:00';
    case 'email':
      return 'recrue@tocsin.test';
    case 'binary':
      return new File([PDF_CONTENT], 'document.pdf');
    default:
      return /skill/i.test(location.join()) ? 'firefighter_1' : 'Exemple';
  }
}

/** The valid requests of `operation`, which name the records in `ids`. */
export function buildRequests(operation, ids) {
  const base = buildValue(operation, { schema: operation.schema, location: [] }, ids);
  const overrides = [createRequestOverrides(ids)[operation.name] ?? {}].flat();
  return overrides.map(({ params, query, body, ...options }) => ({
    ...options,
    operation,
    params: { ...base.params, ...params },
    query: { ...base.query, ...query },
    body: base.body && { ...base.body, ...body },
  }));
}

export function getFieldValue(request, { location }) {
  return location.reduce((parent, key) => parent?.[key], request);
}

/** A copy of `request` with one field set. Its missing parents get valid values. */
export function setFieldValue(request, { location }, value, ids) {
  const { operation } = request;
  const parentLocation = location.slice(0, -1);
  if (parentLocation.length === 0) return { ...request, [location[0]]: value };

  const parentField = listFields(operation.schema).find(
    ({ name }) => name === parentLocation.join('.'),
  );
  const parent = getFieldValue(request, parentField) ?? buildValue(operation, parentField, ids);
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[location.at(-1)] = value;
  return setFieldValue(request, parentField, copy, ids);
}

/** The requests that set `field`, or the first request when none does. */
export function selectRequestsForField(requests, field) {
  const selected = requests.filter(request => getFieldValue(request, field) !== undefined);
  return selected.length > 0 ? selected : requests.slice(0, 1);
}
