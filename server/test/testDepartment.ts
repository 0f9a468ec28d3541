import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insertSession, upsertAccount } from '../src/modules/auth/queries.ts';
import { ACCESS_TOKEN, signToken } from '../src/modules/auth/tokens.ts';

export function createEmail() {
  return `${randomUUID()}@tocsin.test`;
}

/** Awaits a setup request that must succeed, and returns its body. */
export async function expectSuccess(request) {
  const response = await request;
  expect(response.status, response.text).toBeLessThan(300);
  return response.body;
}

/** An API client signed in as `email`. Its token stays valid when the clock advances. */
export async function createClient(server, email = createEmail()) {
  const { database, authSecret } = server.dependencies;
  const now = new Date();
  const account = await upsertAccount(database.db, email, now);
  const session = await insertSession(database.db, {
    accountId: account.id,
    createdAt: now,
    refreshedAt: now,
  });
  const createAccessToken = () =>
    signToken(ACCESS_TOKEN, { sessionId: session.id }, { authSecret, now: new Date() });
  const createSender =
    method =>
    async (path, body?, headers = {}) => {
      const accessToken = await createAccessToken();
      const request = server.createRequest();
      return request[method](path).auth(accessToken, { type: 'bearer' }).set(headers).send(body);
    };
  return {
    email,
    createAccessToken,
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

/** A new department in America/Toronto with one station. Each member is also its own API client. */
export async function createTestDepartment(server, overrides = {}) {
  const client = await createClient(server);
  const department = await expectSuccess(
    client.post('/departments', {
      name: 'SSI de test',
      province: 'QC',
      stationName: 'Caserne 1',
      displayName: 'Hélène Bergeron',
      ...overrides,
    }),
  );
  const [{ member }] = (await expectSuccess(client.get('/me'))).memberships;
  const [stationId] = member.stationIds;

  async function addMember(fields = {}) {
    const memberClient = await createClient(server);
    await expectSuccess(
      client.post('/members', {
        displayName: 'Léa Tremblay',
        email: memberClient.email,
        role: 'firefighter',
        employment: 'part_time',
        stationIds: [stationId],
        skills: [],
        ...fields,
      }),
    );
    const [membership] = (await expectSuccess(memberClient.get('/me'))).memberships;
    return { ...membership.member, ...memberClient };
  }

  return {
    id: department.id,
    stationId,
    admin: { ...member, ...client },
    addMember,
    addStation: (name = 'Caserne 2') => expectSuccess(client.post('/stations', { name })),
  };
}
