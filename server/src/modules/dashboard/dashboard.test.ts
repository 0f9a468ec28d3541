import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department;

beforeEach(async () => {
  department = await createTestDepartment(server);
});

const getDashboard = (member, query = '') => expectSuccess(member.get(`/dashboard${query}`));
const addMondayShift = () =>
  addShift(department, { start: '2027-01-11T08:00', end: '2027-01-11T20:00' });

test("a firefighter's default dashboard lists their upcoming shifts", async () => {
  const member = await department.addMember();
  const shift = await addMondayShift();
  await addAssignment(department, shift, member);
  expect((await getDashboard(member)).data.upcomingShifts.items).toMatchObject([{ id: shift.id }]);
});

test('only the saved widgets are loaded, in the saved order', async () => {
  const widgets = ['hoursThisMonth', 'compliance'];
  await department.admin.put('/dashboard/config', { widgets });
  const dashboard = await getDashboard(department.admin);
  expect(dashboard.widgets).toEqual(widgets);
  expect(new Set(Object.keys(dashboard.data))).toEqual(new Set(widgets));
});

test('a demoted officer loses the compliance widget', async () => {
  const member = await department.addMember({ role: 'officer' });
  await member.put('/dashboard/config', { widgets: ['compliance'] });
  await department.admin.patch(`/members/${member.id}`, { role: 'firefighter' });
  expect((await getDashboard(member)).data).toEqual({});
});

test("the station filter leaves out another station's maintenance", async () => {
  const { admin, stationId } = department;
  const otherStation = await department.addStation();
  await expectSuccess(
    admin.post('/assets', {
      stationId,
      kind: 'vehicle',
      name: 'Autopompe 201',
      lastMaintenance: '2026-10-17',
      maintenanceIntervalDays: 90,
    }),
  );
  const countDue = async id =>
    (await getDashboard(admin, `?stationId=${id}`)).data.dueMaintenance.totalCount;
  expect([await countDue(stationId), await countDue(otherStation.id)]).toEqual([1, 0]);
});

test('the first steps show what is done', async () => {
  await department.addMember();
  expect((await getDashboard(department.admin)).setup).toEqual({
    hasMembers: true,
    hasTemplate: false,
    hasShift: false,
  });
});

test('the first steps end with the first shift', async () => {
  await addMondayShift();
  expect((await getDashboard(department.admin)).setup).toBeUndefined();
});
