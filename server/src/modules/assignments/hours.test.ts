import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift, readShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

function addPastShift(date = '2027-01-05', fields = {}) {
  return addStaffedShift(department, member, {
    start: `${date}T08:00`,
    end: `${date}T20:00`,
    ...fields,
  });
}

function updateAssignment({ id }, changes) {
  return expectSuccess(department.admin.patch(`/assignments/${id}`, changes));
}

function readHours() {
  return expectSuccess(member.get(`/members/${member.id}/hours`));
}

test.each([
  ['2027-03-13T19:00', '2027-03-14T07:00', 11],
  ['2027-11-06T19:00', '2027-11-07T07:00', 13],
])('a night from %s to %s counts %d elapsed hours', async (start, end, expectedHours) => {
  const { shift } = await addStaffedShift(department, member, { start, end });

  await server.setClock(shift.end);

  expect((await readHours()).month.hoursWorked).toBe(expectedHours);
});

test('an assignment to a past shift is worked at once', async () => {
  const { assignment } = await addPastShift();

  expect(assignment).toMatchObject({ status: 'worked', hoursWorked: 12 });
});

test.each([0, 13.5])('an override of %d replaces the elapsed hours', async hoursWorked => {
  const { assignment } = await addPastShift();

  await updateAssignment(assignment, { hoursWorked });

  expect((await readHours()).month.hoursWorked).toBe(hoursWorked);
});

test('removing an override restores the elapsed hours', async () => {
  const { assignment } = await addPastShift();
  await updateAssignment(assignment, { hoursWorked: 3, overrideReason: 'Départ hâtif' });

  const updated = await updateAssignment(assignment, { hoursWorked: null });

  expect(updated).toMatchObject({ hoursWorked: 12, overrideHours: null, overrideReason: null });
});

test('an absence gives no hours and lowers the attendance rate', async () => {
  await addPastShift('2027-01-04');
  const { assignment } = await addPastShift();

  await updateAssignment(assignment, { status: 'absent' });

  expect((await readHours()).month).toMatchObject({ hoursWorked: 12, attendanceRate: 0.5 });
});

test('the attendance rate is null without any past shift', async () => {
  expect((await readHours()).year.attendanceRate).toBeNull();
});

test('each period totals station and on-call hours by local start date', async () => {
  await addStaffedShift(department, member, { start: '2026-12-31T22:00', end: '2027-01-01T06:00' });
  await addPastShift('2027-01-02', { type: 'on_call' });
  await addPastShift('2027-01-03');

  expect(await readHours()).toMatchObject({
    week: { hoursWorked: 12, stationHours: 12, onCallHours: 0 },
    month: { hoursWorked: 24, stationHours: 12, onCallHours: 12 },
    year: { hoursWorked: 24 },
  });
});

test("a colleague cannot read a member's totals", async () => {
  const colleague = await department.addMember();

  expect((await colleague.get(`/members/${member.id}/hours`)).status).toBe(403);
});

test("a shift hides a member's hours and override reason from a colleague", async () => {
  const { shift, assignment } = await addPastShift();
  await updateAssignment(assignment, { hoursWorked: 3, overrideReason: 'Malaise' });

  const { assignments } = await readShift(await department.addMember(), shift);

  expect(assignments).toHaveLength(1);
  expect(JSON.stringify(assignments)).not.toMatch(/hours|Malaise/i);
});

test('a shift shows an absence to the member, but not to a colleague', async () => {
  const { shift, assignment } = await addPastShift();

  await updateAssignment(assignment, { status: 'absent' });

  expect((await readShift(member, shift)).assignments).toMatchObject([{ status: 'absent' }]);
  expect((await readShift(await department.addMember(), shift)).assignments).toEqual([]);
});
