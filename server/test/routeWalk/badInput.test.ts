import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_MEDIA_BYTES } from '../../src/modules/media/schemas.ts';
import { listBoundaryValues, listTypeBoundaries, MALFORMED_VALUES } from './fieldValues.ts';
import { listFields, OPERATIONS } from './operations.ts';
import {
  buildRequests,
  buildValue,
  selectRequestsForField,
  setFieldValue,
} from './requestBuilder.ts';
import { getPermittedCaller, sendRequest } from './sendRequest.ts';
import { createWalkDepartment, rollBackTransactions, setUpWalkServer } from './walkDepartment.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1851);
const REQUESTS_PER_FIELD = Number(process.env.BAD_INPUT_REQUESTS_PER_FIELD ?? 2);

const server = setUpWalkServer();
let department, rollbackMock;

beforeAll(async () => {
  department = await createWalkDepartment(server);
  rollbackMock = rollBackTransactions();
});

function sendPermittedRequest(request) {
  return sendRequest(server, request, getPermittedCaller(department, request));
}

function buildAllRequests(isSelected) {
  return OPERATIONS.filter(isSelected).flatMap(operation =>
    buildRequests(operation, department.ids),
  );
}

function listInputFields(operation) {
  return listFields(operation.schema).filter(({ location }) => location.length > 1);
}

/** Each item of `changeLists` is the `{ field, value }` pairs of one request. */
async function listServerErrors(operation, changeLists) {
  const { ids } = department;
  const validRequests = buildRequests(operation, ids);
  const failures = [];
  for (const changes of changeLists) {
    const request = changes.reduce(
      (changed, { field, value }) => setFieldValue(changed, field, value, ids),
      selectRequestsForField(validRequests, changes[0].field)[0],
    );
    const { status } = await sendPermittedRequest(request);
    if (status >= 500) {
      const pairs = changes.map(({ field, value }) => `${field.name}=${fc.stringify(value)}`);
      failures.push(pairs.map(pair => pair.slice(0, 80)).join(' '));
    }
  }
  return failures;
}

function sendModifiedRequest(operationName, modifications = {}) {
  const operation = OPERATIONS.find(({ name }) => name === operationName);
  const [request] = buildRequests(operation, department.ids);
  return sendRequest(server, { ...request, ...modifications }, department.callers.admin);
}

const operationsWithInput = OPERATIONS.filter(operation => listInputFields(operation).length > 0);

describe.each(operationsWithInput.map(operation => [operation.name, operation]))(
  '%s',
  (_name, operation) => {
    const fields = listInputFields(operation);

    test('gives no server error for boundary values', async () => {
      const changes = fields.flatMap(field =>
        listBoundaryValues(field.schema, buildValue(operation, field, department.ids)).map(
          value => ({ field, value }),
        ),
      );
      const changeLists = fc.sample(
        fc.array(fc.constantFrom(...changes), { minLength: 1, maxLength: 3 }),
        { seed: SEED, numRuns: fields.length * REQUESTS_PER_FIELD, unbiased: true },
      );
      expect(await listServerErrors(operation, changeLists)).toEqual([]);
    });

    test('gives no server error for malformed values', async () => {
      const changeLists = fc.sample(
        fc.tuple(
          fc.record({
            field: fc.constantFrom(...fields),
            value: fc.constantFrom(...MALFORMED_VALUES),
          }),
        ),
        {
          seed: SEED,
          numRuns: Math.ceil((fields.length * REQUESTS_PER_FIELD) / 2),
          unbiased: true,
        },
      );
      expect(await listServerErrors(operation, changeLists)).toEqual([]);
    });

    const textFields = fields.filter(
      ({ schema }) => schema.type === 'string' && !schema.format && !schema.enum,
    );
    test.each(textFields)('refuses a NUL character in $name', async field => {
      const { ids } = department;
      const [validRequest] = selectRequestsForField(buildRequests(operation, ids), field);
      const request = setFieldValue(validRequest, field, 'a\0b', ids);
      const { status } = await sendPermittedRequest(request);
      expect(status).toBeOneOf([400, 401, 404]);
    });
  },
);

test.each([
  ['a body that is not JSON', '{"name":', 400],
  ['a body that is not an object', '[]', 400],
  ['a deeply nested body', `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 400],
  ['a body over 1 MB', JSON.stringify({ name: 'x'.repeat(2 ** 20) }), 413],
])('%s is refused', async (_title, json, expectedStatus) => {
  const rawBody = new Blob([json], { type: 'application/json' });
  expect((await sendModifiedRequest('POST /stations', { rawBody })).status).toBe(expectedStatus);
});

test.each([
  ['without a boundary', 'multipart/form-data', ''],
  ['with a malformed header', 'multipart/form-data; boundary=b', '--b\r\n\0\r\n\r\n--b--'],
  [
    'that is truncated',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF',
  ],
])('a multipart body %s is refused', async (_title, type, content) => {
  const rawBody = new Blob([content], { type });
  expect((await sendModifiedRequest('POST /media', { rawBody })).status).toBe(400);
});

test('an oversized file is refused', async () => {
  const file = new File([Buffer.alloc(MAX_MEDIA_BYTES + 1)], 'photo.jpg');
  expect((await sendModifiedRequest('POST /media', { body: { file } })).status).toBe(413);
});

test('a path with invalid percent-encoding is refused', async () => {
  expect((await fetch(`${server.url}/api/members/%E9`)).status).toBe(400);
});

describe('with records saved at the limits of their dates and numbers', () => {
  /** Moves one field after another to a boundary, as long as the route accepts the request. */
  async function buildExtremeRequest(validRequest, boundaryIndex) {
    let request = validRequest;
    for (const field of listInputFields(request.operation)) {
      const { format, type } = field.schema;
      if (!['date', 'number', 'integer'].includes(format ?? type)) continue;
      const value = listTypeBoundaries(field.schema).at(boundaryIndex);
      const candidate = setFieldValue(request, field, value, department.ids);
      if ((await sendPermittedRequest(candidate)).status === 201) request = candidate;
    }
    return request;
  }

  beforeAll(async () => {
    const extremeRequests = [];
    for (const request of buildAllRequests(({ isCreation }) => isCreation)) {
      extremeRequests.push(await buildExtremeRequest(request, -1));
      extremeRequests.push(await buildExtremeRequest(request, 0));
    }
    rollbackMock.mockRestore();
    for (const request of extremeRequests) await sendPermittedRequest(request);
  });

  test('no read gives a server error', async () => {
    for (const request of buildAllRequests(({ method }) => method === 'GET')) {
      const { status } = await sendPermittedRequest(request);
      expect.soft(status, request.operation.name).toBeLessThan(500);
    }
  });

  test('the daily check succeeds', async () => {
    expect((await sendModifiedRequest('POST /daily-check')).status).toBeLessThan(300);
  });
});
