import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

async function listReminders() {
  return (await expectSuccess(member.get('/alerts/reminders'))).items;
}

test('reminders cover the member’s own assignments, in department time', async () => {
  const { shift } = await addStaffedShift(department, member);
  await addStaffedShift(department, department.admin);
  expect(await listReminders()).toMatchObject([
    { shiftId: shift.id, stationName: 'Caserne 1', start: '2027-01-12T08:00:00-05:00' },
  ]);
});

test('a draft shift has no reminder', async () => {
  await addStaffedShift(department, member, { status: 'planned' });
  expect(await listReminders()).toEqual([]);
});

test('a cancelled assignment has no reminder', async () => {
  const { assignment } = await addStaffedShift(department, member);
  await expectSuccess(department.admin.delete(`/assignments/${assignment.id}`));
  expect(await listReminders()).toEqual([]);
});
