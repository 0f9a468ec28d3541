import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

async function listItems(path, client = admin) {
  return (await expectSuccess(client.get(path))).items;
}

describe('a new department', () => {
  test('has its creator as only member and administrator', async () => {
    expect(await listItems('/members')).toMatchObject([
      { displayName: 'Hélène Bergeron', role: 'admin' },
    ]);
  });

  test("takes its province's time zone", async () => {
    const { admin: founder } = await createTestDepartment(server, { province: 'NL' });
    const [membership] = (await founder.get('/me')).body.memberships;
    expect(membership.department.timeZone).toBe('America/St_Johns');
  });

  test("gets default ranks in its creator's language", async () => {
    const { admin: founder } = await createTestDepartment(server, { language: 'en' });
    expect((await listItems('/ranks', founder))[0].name).toBe('Recruit');
  });
});

describe('an account in two departments', () => {
  let secondDepartment;

  beforeEach(async () => {
    secondDepartment = await expectSuccess(
      admin.post('/departments', {
        name: 'SSI du Lac',
        province: 'QC',
        stationName: 'Caserne du Lac',
        displayName: 'Hélène',
      }),
    );
  });

  test('selects one with X-Department-Id', async () => {
    const response = await admin.get('/stations', undefined, {
      'X-Department-Id': secondDepartment.id,
    });
    expect(response.body.items).toMatchObject([{ name: 'Caserne du Lac' }]);
  });

  test('must select one', async () => {
    expect((await admin.get('/stations')).status).toBe(400);
  });

  test('cannot select a third', async () => {
    const other = await createTestDepartment(server);
    expect((await admin.get('/stations', undefined, { 'X-Department-Id': other.id })).status).toBe(
      403,
    );
  });
});

test('changed settings appear in the account', async () => {
  await admin.patch('/departments/current', { maxWeeklyHours: 42 });
  expect((await admin.get('/me')).body.memberships).toMatchObject([
    { department: { maxWeeklyHours: 42, weekStartDay: 0 } },
  ]);
});

test('the only station cannot be archived', async () => {
  expect(
    (await admin.patch(`/stations/${department.stationId}`, { archived: true })).body.code,
  ).toBe('last_station');
});

test('stations are listed in numeric order', async () => {
  await department.addStation('Caserne 10');
  await department.addStation('Caserne 2');
  expect((await listItems('/stations')).map(({ name }) => name)).toEqual([
    'Caserne 1',
    'Caserne 2',
    'Caserne 10',
  ]);
});

test('ranks can be reordered', async () => {
  const rankIds = (await listItems('/ranks')).map(({ id }) => id).reverse();
  await admin.put('/ranks/order', { rankIds });
  expect((await listItems('/ranks')).map(({ id }) => id)).toEqual(rankIds);
});

test('a rank that a member holds cannot be deleted', async () => {
  const [rank] = await listItems('/ranks');
  await department.addMember({ rank: rank.name });
  expect((await admin.delete(`/ranks/${rank.id}`)).body.code).toBe('rank_in_use');
});

test('a renamed skill keeps its code', async () => {
  const [{ id, code }] = await listItems('/skills');
  expect((await admin.patch(`/skills/${id}`, { name: 'Chauffeur' })).body).toMatchObject({
    code,
    name: 'Chauffeur',
  });
});
