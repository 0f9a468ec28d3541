import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addCertification, addCourse, putAttendance } from '../../../test/testTraining.ts';

const server = setUpTestServer();
let department, member, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember({ rank: 'Lieutenant', skills: ['driver'] });
  admin = department.admin;
});

async function getMatrixRow({ id }) {
  return (await expectSuccess(admin.get(`/training-matrix?memberId=${id}`))).items[0];
}

async function listNonCompliantIds() {
  const { items } = await expectSuccess(admin.get('/training-matrix?isCompliant=false'));
  return items.map(row => row.id);
}

test('a mandatory course never taken is missing', async () => {
  await addCourse(department);
  expect(await getMatrixRow(member)).toMatchObject({
    isCompliant: false,
    cells: [{ status: 'missing' }],
  });
});

test.each([
  ['2024-01-08', 'expired', false],
  ['2024-01-09', 'expiring', true],
  ['2026-01-09', 'valid', true],
])('a 36-month course completed on %s is %s', async (completedOn, status, isCompliant) => {
  await putAttendance(admin, await addCourse(department), [member], { completedOn });
  expect(await getMatrixRow(member)).toMatchObject({ isCompliant, cells: [{ status }] });
});

test('a course scoped to a skill is required of its holders only', async () => {
  await addCourse(department, { scopeSkills: ['driver'] });
  expect(await listNonCompliantIds()).toEqual([member.id]);
});

test('a course scoped to a rank is required of its holders only', async () => {
  const rank = (await admin.get('/ranks')).body.items.find(({ name }) => name === 'Lieutenant');
  await addCourse(department, { scopeRankIds: [rank.id] });
  expect(await listNonCompliantIds()).toEqual([member.id]);
});

test('a rank that a course is scoped to cannot be deleted', async () => {
  const rank = await expectSuccess(admin.post('/ranks', { name: 'Éligible' }));
  await addCourse(department, { scopeRankIds: [rank.id] });
  expect((await admin.delete(`/ranks/${rank.id}`)).body.code).toBe('rank_in_course_scope');
});

test('an archived course is not required', async () => {
  await admin.patch(`/courses/${(await addCourse(department)).id}`, { archived: true });
  expect(await listNonCompliantIds()).toEqual([]);
});

test('a skill without its certification is flagged but not required', async () => {
  await addCourse(department, { mandatory: false, linkedSkill: 'driver' });
  expect(await getMatrixRow(member)).toMatchObject({
    isCompliant: true,
    cells: [{ status: 'missing', isRequired: false }],
  });
});

test('a member of two stations counts once in the rate', async () => {
  const station = await department.addStation();
  await admin.patch(`/members/${member.id}`, { stationIds: [department.stationId, station.id] });
  await putAttendance(admin, await addCourse(department), [member]);
  expect((await admin.get('/training-compliance')).body).toMatchObject({
    memberCount: 2,
    complianceRate: 0.5,
  });
});

test.each([
  ['2024-05-31', 0],
  ['2026-06-30', 0.5],
  ['2026-07-01', 0],
  ['2026-09-01', 0.5],
])('the report that ends on %s has the rate %d', async (to, complianceRate) => {
  await addCourse(department);
  await addCertification(department, member, { issuedOn: '2024-06-01', expiresOn: '2026-06-30' });
  await addCertification(department, member, { issuedOn: '2026-09-01' });
  expect((await admin.get(`/reports/compliance?to=${to}`)).body.totals).toMatchObject({
    complianceRate,
  });
});

describe('the report of a past date', () => {
  async function listReportedIds() {
    const { rows } = await expectSuccess(admin.get('/reports/compliance?to=2026-12-31'));
    return rows.map(row => row.id);
  }

  test('omits a member who was hired since', async () => {
    await expectSuccess(admin.patch(`/members/${member.id}`, { hireDate: '2027-01-01' }));
    expect(await listReportedIds()).toEqual([admin.id]);
  });

  test('includes a member who has left since', async () => {
    await expectSuccess(admin.post(`/members/${member.id}/deactivate`));
    expect(await listReportedIds()).toContain(member.id);
  });
});

test('a firefighter sees only their own row', async () => {
  expect((await member.get('/training-matrix')).body.items).toMatchObject([{ id: member.id }]);
});

test('a course scoped to an unknown skill is refused', async () => {
  expect((await admin.post('/courses', { name: 'Plongée', scopeSkills: ['diver'] })).status).toBe(
    404,
  );
});
