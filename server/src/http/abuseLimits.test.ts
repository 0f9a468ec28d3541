import supertest from 'supertest';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createClient,
  createEmail,
  createTestDepartment,
  expectSuccess,
} from '../../test/testDepartment.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { createApp } from '../app.ts';

const server = setUpTestServer();

function runStatement(statement) {
  return server.dependencies.database.pool.query(statement);
}

function exhaustCounters(limitName) {
  return runStatement(`UPDATE rate_limits SET points = 5000 WHERE key LIKE '${limitName}:%'`);
}

beforeEach(() => runStatement('DELETE FROM rate_limits'));

describe('limits per network address', () => {
  /** Each request goes to a new app, which shares only the database with the previous one. */
  function postFrom(forwardedFor, { path = '/auth/code', trustedProxyCount = 1 } = {}) {
    return supertest(createApp({ ...server.dependencies, trustedProxyCount }))
      .post(`/api${path}`)
      .set('X-Forwarded-For', forwardedFor)
      .send({ email: createEmail(), code: '000000' });
  }

  test.each([
    ['the same address', '192.0.2.1', '192.0.2.1', 429],
    ['another address', '192.0.2.1', '192.0.2.2', 204],
    ['an address that the client prepends', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['the IPv6 form of the address', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['the same IPv6 prefix', '2001:db8::1', '2001:0DB8:0:0:a:b:c:d', 429],
    ['another IPv6 prefix', '2001:db8::1', '2001:db8::1:0:0:0:1', 204],
  ])('behind a proxy, %s is counted correctly', async (_title, first, second, expectedStatus) => {
    await postFrom(first);
    await exhaustCounters('code_ip');
    expect((await postFrom(second)).status).toBe(expectedStatus);
  });

  test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
    await postFrom('192.0.2.1', { trustedProxyCount: 0 });
    await exhaustCounters('code_ip');
    expect((await postFrom('192.0.2.2', { trustedProxyCount: 0 })).status).toBe(429);
  });

  test('code verification is limited across email addresses', async () => {
    await postFrom('192.0.2.1', { path: '/auth/verify' });
    await exhaustCounters('verify_ip');
    expect((await postFrom('192.0.2.1', { path: '/auth/verify' })).status).toBe(429);
  });
});

describe('invitations', () => {
  let department;

  beforeEach(async () => {
    department = await createTestDepartment(server);
  });

  function postInvitedMember() {
    return department.admin.post('/members', {
      displayName: 'Léa Tremblay',
      email: createEmail(),
      role: 'firefighter',
      employment: 'part_time',
      stationIds: [department.stationId],
      skills: [],
    });
  }

  test('a sixth invitation to one address in a day is refused', async () => {
    const { id } = await expectSuccess(postInvitedMember());
    const resendInvitation = () => department.admin.post(`/members/${id}/invitation`);
    for (let count = 1; count < 5; count += 1) await expectSuccess(resendInvitation());
    expect((await resendInvitation()).body.code).toBe('rate_limited');
  });

  test('a department that reached its daily limit cannot invite another address', async () => {
    await postInvitedMember();
    await exhaustCounters('invitation_department');
    expect((await postInvitedMember()).body.code).toBe('rate_limited');
  });

  test('more concurrent invitations than pool connections all succeed', async () => {
    const length = server.dependencies.database.pool.options.max + 1;
    const responses = await Promise.all(Array.from({ length }, postInvitedMember));
    expect(responses.map(({ status }) => status)).toEqual(Array(length).fill(201));
  });
});

describe('when department creation is closed', () => {
  let client;

  beforeEach(async () => {
    client = await createClient(server);
    server.dependencies.isDepartmentCreationClosed = true;
    onTestFinished(() => {
      server.dependencies.isDepartmentCreationClosed = false;
    });
  });

  test('the account says so', async () => {
    expect((await client.get('/me')).body.canCreateDepartment).toBe(false);
  });

  test('a new department is refused', async () => {
    const fields = { name: 'SSI', province: 'QC', stationName: 'Caserne 1', displayName: 'Léa' };
    expect((await client.post('/departments', fields)).status).toBe(403);
  });
});
