const MAX_INTEGER = Number.MAX_SAFE_INTEGER;

function createNestedArray(depth) {
  return depth === 0 ? [] : [createNestedArray(depth - 1)];
}

const BOUNDARIES_BY_FORMAT = {
  date: ['1900-01-01', '2027-03-14', '2028-02-29', '2099-12-31'],
  'date-time': [
    '1900-01-01T00:00:00+23:59',
    '2027-03-14T02:30:00',
    '2027-10-05T08:00:00.0001',
    '2099-12-31T23:59:59-23:59',
  ],
  time: ['00:00', '23:59'],
  uuid: ['00000000-0000-0000-0000-000000000000'],
  email: [`${'a'.repeat(240)}@tocsin.test`],
  binary: [
    new File([], 'vide.csv'),
    new File([Buffer.from('ffd8ffe000104a464946', 'hex')], 'tronquee.jpg'),
    new File([Buffer.from('504b0304140000000800', 'hex')], 'tronque.xlsx'),
    new File(['{"features":[null,{"geometry":{"type":"LineString"}}]}'], 'rues.geojson'),
    new File(['nom;adresse\nCaserne\0 4;"\ud800'], `${'é'.repeat(500)}.csv`),
  ],
};

function listTextBoundaries({ format, maxLength = 10 }) {
  return (
    BOUNDARIES_BY_FORMAT[format] ?? [
      '',
      '½'.repeat(maxLength),
      `🚒'"\\%_{,}`,
      '\u0301',
      '__proto__',
      '999999999',
    ]
  );
}

/** Numbers and dates are in ascending order. */
export function listTypeBoundaries(schema, validValue?) {
  const { minimum, exclusiveMinimum, maximum = MAX_INTEGER, maxItems = 200 } = schema;
  switch (schema.type) {
    case 'string':
      return listTextBoundaries(schema);
    case 'integer':
      return [minimum ?? -MAX_INTEGER, maximum];
    case 'number':
      return [minimum ?? exclusiveMinimum ?? -Number.MAX_VALUE, 0.0001, maximum];
    case 'boolean':
      return [true, false];
    case 'array':
      return [[], Array(maxItems).fill(validValue[0])];
    default:
      return [];
  }
}

/** Values at the edge of what `schema` allows, most of which reach the handler. */
export function listBoundaryValues(schema, validValue) {
  const values = schema.enum ?? [validValue, ...listTypeBoundaries(schema, validValue)];
  return [...new Set([...values, ...(schema.isNullable ? [null] : [])])];
}

export const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  '',
  '\ud800',
  'x'.repeat(10_000),
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '2027-02-30',
  "' OR 1=1 --",
  { length: 1 },
  createNestedArray(1000),
];
