import openApiDocument from '../../server/openapi.json';

/** Every sample record has this id, so that each reference between records resolves. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

const SAMPLES_BY_FORMAT = {
  uuid: SAMPLE_ID,
  date: '2027-01-12',
  'date-time': '2027-01-12T18:00:00-05:00',
  time: '18:00',
  email: 'lea@tocsin.test',
};
const SAMPLES_BY_TYPE = { string: 'Exemple', number: 1, integer: 1, boolean: true, null: null };

/** For the fields whose schema says less than the app relies on. */
const SAMPLES_BY_FIELD_NAME = {
  nextCursor: null,
  end: '2027-01-12T22:00:00-05:00',
  startTime: '18:00',
  endTime: '22:00',
  archived: false,
  anonymized: false,
  linkedBuildingIds: [],
  linkedBuildings: [],
  lat: 46,
  lng: -74,
};

function buildObjectSample({ properties = {} }) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      name in SAMPLES_BY_FIELD_NAME ? SAMPLES_BY_FIELD_NAME[name] : buildSample(schema),
    ]),
  );
}

/** A value of a JSON Schema, with every optional field present and one item in every list. */
function buildSample(schema) {
  if (schema.$ref)
    return buildSample(openApiDocument.components.schemas[schema.$ref.split('/').pop()]);
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? [];
  if (firstVariant) return buildSample(firstVariant);
  const [type] = [schema.type].flat();
  if (type === 'object') return buildObjectSample(schema);
  if (type === 'array') return [buildSample(schema.items)];
  return schema.enum?.[0] ?? SAMPLES_BY_FORMAT[schema.format] ?? SAMPLES_BY_TYPE[type];
}

/** Answers every JSON read of the OpenAPI file, except the account, with a sample of its schema. */
export function serveSampleResponses(api) {
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    const schema = operations.get?.responses[200]?.content?.['application/json']?.schema;
    if (schema && path !== '/me') api.handle('get', path, () => buildSample(schema));
  }
}
