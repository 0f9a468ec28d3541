import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember({ employment: 'full_time' });
});

const deactivateMember = () => expectSuccess(admin.post(`/members/${member.id}/deactivate`));
const reactivateMember = () => expectSuccess(admin.post(`/members/${member.id}/reactivate`));

async function countFilledSlotsAfterDeactivation(date) {
  const shift = await addShift(department, { start: `${date}T08:00`, end: `${date}T20:00` });
  await addAssignment(department, shift, member);
  await deactivateMember();
  return (await expectSuccess(admin.get(`/shifts/${shift.id}`))).filledCount;
}

test('deactivation ends access at once', async () => {
  await deactivateMember();
  expect((await member.get('/members')).body.code).toBe('membership_required');
});

test('deactivation vacates a future shift', async () => {
  expect(await countFilledSlotsAfterDeactivation('2027-01-11')).toBe(0);
});

test('deactivation keeps a worked shift', async () => {
  expect(await countFilledSlotsAfterDeactivation('2027-01-04')).toBe(1);
});

test('reactivation restores access', async () => {
  await deactivateMember();
  await reactivateMember();
  expect((await member.get('/members')).status).toBe(200);
});

test('reactivation does not bring back an account that left', async () => {
  await expectSuccess(member.delete('/me/membership'));
  await reactivateMember();
  expect((await member.get('/me')).body.memberships).toEqual([]);
});

test('the last administrator cannot leave', async () => {
  expect((await admin.delete('/me/membership')).body.code).toBe('last_administrator');
});
