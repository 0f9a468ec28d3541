import { beforeEach, describe, expect, test } from 'vitest';
import {
  createClient,
  createEmail,
  createTestDepartment,
  expectSuccess,
} from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

function postMember(fields) {
  return admin.post('/members', {
    displayName: 'Noah Bouchard',
    role: 'firefighter',
    employment: 'part_time',
    stationIds: [department.stationId],
    skills: [],
    ...fields,
  });
}

async function listNames(query) {
  const { items } = await expectSuccess(admin.get(`/members?${query}`));
  return items.map(member => member.displayName);
}

describe('invitation', () => {
  test("is emailed in the member's language", async () => {
    const email = createEmail();
    await postMember({ email, language: 'en' });
    await server.runDueJobs();
    expect(server.mailer.messages).toMatchObject([
      { to: email, subject: 'SSI de test invites you to Tocsin' },
    ]);
  });

  test('links the member to the account with that address', async () => {
    const client = await createClient(server);
    const member = await expectSuccess(postMember({ email: client.email }));
    const account = (await client.get('/me')).body;
    expect(account.memberships).toMatchObject([
      { member: { id: member.id, authSubject: account.id } },
    ]);
  });

  test('gives no access once revoked', async () => {
    const client = await createClient(server);
    const member = await expectSuccess(postMember({ email: client.email }));
    await admin.delete(`/members/${member.id}/invitation`);
    expect((await client.get('/me')).body.memberships).toEqual([]);
  });

  test('is refused for an address that a member already has', async () => {
    const response = await postMember({ email: admin.email.toUpperCase() });
    expect(response.body).toMatchObject({ status: 409, code: 'member_email_taken' });
  });

  test("is refused with another department's station", async () => {
    const other = await createTestDepartment(server);
    expect((await postMember({ stationIds: [other.stationId] })).status).toBe(404);
  });
});

describe('a member whose invitation is not sent', () => {
  let member;

  beforeEach(async () => {
    member = await expectSuccess(postMember({ email: createEmail() }));
    await expectSuccess(admin.delete(`/members/${member.id}/invitation`));
    await server.runDueJobs();
  });

  test('is the only one listed as invitable', async () => {
    await postMember({ displayName: 'Sans courriel' });
    await postMember({ displayName: 'Déjà invitée', email: createEmail() });
    expect(await listNames('isInvitable=true')).toEqual(['Noah Bouchard']);
  });

  test('gets one email from a group invitation that is sent twice', async () => {
    for (let attempt = 0; attempt < 2; attempt++) {
      await expectSuccess(admin.post('/invitations', { memberIds: [member.id, admin.id] }));
      await server.runDueJobs();
    }
    expect(server.mailer.messages.filter(({ to }) => to === member.email)).toHaveLength(1);
  });
});

describe('list', () => {
  test('search ignores accents, case and word order', async () => {
    await postMember({ displayName: 'Émile Côté' });
    expect(await listNames('search=COTE%20emi')).toEqual(['Émile Côté']);
  });

  test('search treats % as text', async () => {
    expect(await listNames('search=%25')).toEqual([]);
  });

  test.each(['rank=Capitaine', 'skill=hazmat', 'employment=part_time'])(
    'filters by %s',
    async query => {
      await postMember({ rank: 'Capitaine', skills: ['hazmat'] });
      expect(await listNames(query)).toEqual(['Noah Bouchard']);
    },
  );

  test('nextCursor leads to the next page', async () => {
    await postMember();
    const { nextCursor } = (await admin.get('/members?limit=1')).body;
    expect(await listNames(`limit=1&cursor=${nextCursor}`)).toEqual(['Noah Bouchard']);
  });
});

describe('edit', () => {
  test('is refused when based on an outdated version', async () => {
    const { id, version } = await expectSuccess(postMember());
    await admin.patch(`/members/${id}`, { phone: '819 555-0100', version });
    expect((await admin.patch(`/members/${id}`, { phone: null, version })).body.code).toBe(
      'version_conflict',
    );
  });

  test('cannot demote the last administrator who has an account', async () => {
    await postMember({ role: 'admin' });
    expect((await admin.patch(`/members/${admin.id}`, { role: 'officer' })).body.code).toBe(
      'last_administrator',
    );
  });

  test("of the email ends the previous account's access", async () => {
    const member = await department.addMember();
    await admin.patch(`/members/${member.id}`, { email: createEmail() });
    expect((await member.get('/members')).status).toBe(403);
  });

  test("of one's own profile cannot change the role", async () => {
    const member = await department.addMember();
    const response = await member.patch('/me/profile', { language: 'en', role: 'admin' });
    expect(response.body).toMatchObject({ language: 'en', role: 'firefighter' });
  });

  test('is audited with its actor and both values', async () => {
    const { id } = await expectSuccess(postMember());
    await admin.patch(`/members/${id}`, { displayName: 'Noé Bouchard' });
    const { rows } = await server.dependencies.database.pool.query(
      'SELECT * FROM audit_events WHERE entity_id = $1 ORDER BY id DESC LIMIT 1',
      [id],
    );
    expect(rows).toMatchObject([
      {
        actor_id: admin.id,
        before: { display_name: 'Noah Bouchard' },
        after: { display_name: 'Noé Bouchard' },
      },
    ]);
  });
});
