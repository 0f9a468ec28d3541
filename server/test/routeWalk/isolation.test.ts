import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { ALL_ROLES } from '../../src/modules/auth/permissions.ts';
import { routes } from '../../src/modules/index.ts';
import {
  DEPARTMENT_WIDE_ROUTES,
  FILTERING_ROUTES,
  OFFICER_WIDE_ROUTES,
  PRIVATE_LISTS,
  PRIVATE_RECORDS,
  PRIVATE_TEXT,
  PUBLIC_ROUTES,
  UNKNOWN_ID_FIELDS,
} from './accessRules.ts';
import { listIdFields, OPERATIONS } from './operations.ts';
import {
  buildRequests,
  buildValue,
  getFieldValue,
  selectRequestsForField,
  setFieldValue,
} from './requestBuilder.ts';
import { getPermittedCaller, sendRequest } from './sendRequest.ts';
import {
  createWalkDepartment,
  forbidWrites,
  listRecordIds,
  rollBackTransactions,
  setUpWalkServer,
} from './walkDepartment.ts';

const SUCCESS_STATUSES = [200, 201, 204];
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = setUpWalkServer();
let department, otherDepartment, otherDepartmentIds;

// The same accounts belong to both departments, so only X-Department-Id separates them.
beforeAll(async () => {
  [department, otherDepartment] = await Promise.all([
    createWalkDepartment(server),
    createWalkDepartment(server),
  ]);
  otherDepartmentIds = await listRecordIds(server, otherDepartment.id);
  await forbidWrites(server, otherDepartment.id);
  rollBackTransactions();
}, 300_000);

function sendPermittedRequest(request) {
  return sendRequest(server, request, getPermittedCaller(department, request));
}

function listOtherDepartmentIds(text) {
  return (text.match(UUID_PATTERN) ?? []).filter(id => otherDepartmentIds.has(id));
}

/** The members who pass the route's role check, and do not manage the firefighter. */
function listUnrelatedCallerNames({ roles }) {
  return [
    ...(roles.includes('officer') ? ['otherOfficer'] : []),
    ...(roles.includes('firefighter') ? ['colleague', 'prevention'] : []),
  ];
}

function expectsRefusal(request, callerName) {
  const { operation, otherPermittedCallerName } = request;
  if ([...DEPARTMENT_WIDE_ROUTES, ...FILTERING_ROUTES].includes(operation.name)) return false;
  if (callerName === otherPermittedCallerName) return false;
  if (OFFICER_WIDE_ROUTES.includes(operation.name) && callerName === 'otherOfficer') return false;
  return listIdFields(operation).some(field => getFieldValue(request, field));
}

test('the OpenAPI file lists every route of the server', () => {
  const routeNames = routes.map(
    ({ method, path }) => `${method.toUpperCase()} ${path.replaceAll(/:(\w+)/g, '{$1}')}`,
  );
  expect(OPERATIONS.map(({ name }) => name).sort()).toEqual(routeNames.sort());
});

test('only the listed routes are public', () => {
  const publicOperations = OPERATIONS.filter(({ roles }) => roles.includes('public'));
  expect(publicOperations.map(({ name }) => name).sort()).toEqual([...PUBLIC_ROUTES].sort());
});

test('every route declares who may call it', () => {
  expect(OPERATIONS.filter(({ roles }) => roles.length === 0)).toEqual([]);
});

test.each(PRIVATE_LISTS)('%s lists a member to their own officers only', async path => {
  const { officer, otherOfficer, firefighter } = department.callers;
  expect(JSON.stringify(await officer.get(path))).toContain(firefighter.displayName);
  expect(JSON.stringify(await otherOfficer.get(path))).not.toContain(firefighter.displayName);
});

describe.each(OPERATIONS.map(operation => [operation.name, operation]))('%s', (name, operation) => {
  const { method, roles } = operation;
  const isMemberRoute = roles.some(role => ALL_ROLES.includes(role));
  const idFields = isMemberRoute ? listIdFields(operation) : [];
  const undeclaredRoles = isMemberRoute ? ALL_ROLES.filter(role => !roles.includes(role)) : [];
  const listRequests = () => buildRequests(operation, department.ids);

  test('answers a permitted caller with their department’s data only', async () => {
    for (const request of listRequests()) {
      const { status, text } = await sendPermittedRequest(request);
      expect(status, text).toBeLessThan(300);
      if (isMemberRoute) expect(listOtherDepartmentIds(text)).toEqual([]);
    }
  });

  if (!PUBLIC_ROUTES.includes(name)) {
    test('gives 401 without a token', async () => {
      expect(await sendRequest(server, listRequests()[0])).toMatchObject({ status: 401 });
    });
  }

  test.each(undeclaredRoles)('gives 403 to role %s', async role => {
    const response = await sendRequest(server, listRequests()[0], department.callers[role]);
    expect(response).toMatchObject({ status: 403, code: 'not_permitted' });
  });

  test.each(listUnrelatedCallerNames(operation))(
    'keeps the station’s and its members’ records from %s',
    async callerName => {
      const privateValues = [PRIVATE_TEXT, ...PRIVATE_RECORDS.map(key => department.ids[key])];
      for (const request of listRequests()) {
        const { status, code, text } = await sendRequest(
          server,
          request,
          department.callers[callerName],
        );
        if (expectsRefusal(request, callerName)) {
          expect(code, text.slice(0, 200)).toBeOneOf([
            'not_permitted',
            'not_found',
            'not_eligible',
          ]);
        } else {
          expect(status).toBeOneOf([...SUCCESS_STATUSES, 403, ...(method === 'GET' ? [] : [409])]);
          expect(privateValues.filter(value => text.includes(value))).toEqual([]);
        }
      }
    },
  );

  test.each(idFields)('treats another department’s id in $name as unknown', async field => {
    const requests = listRequests();
    const otherRequests = buildRequests(operation, otherDepartment.ids);
    const acceptsUnknownId =
      method === 'GET'
        ? field.location[0] === 'query'
        : UNKNOWN_ID_FIELDS.some(pattern => pattern.test(`${name} ${field.name}`));
    const expectedStatuses = [403, 404, 409, ...(acceptsUnknownId ? SUCCESS_STATUSES : [])];

    for (const request of selectRequestsForField(requests, field)) {
      const sendWithId = id =>
        sendPermittedRequest(setFieldValue(request, field, id, department.ids));
      const otherId =
        getFieldValue(otherRequests[requests.indexOf(request)], field) ??
        buildValue(operation, field, otherDepartment.ids);
      const { status, text } = await sendWithId(otherId);

      // A refusal or a write may repeat the id that it was sent.
      const echoedId = method === 'GET' && status === 200 ? undefined : otherId;
      expect(listOtherDepartmentIds(text).filter(id => id !== echoedId)).toEqual([]);
      expect(status, text.slice(0, 200)).toBeOneOf(expectedStatuses);
      expect(status).toBe((await sendWithId(randomUUID())).status);
    }
  });
});
