import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift, readShift } from '../../../test/testShifts.ts';

const EARLIER_TIMES = { start: '2027-01-12T09:00:00-05:00', end: '2027-01-12T17:00:00-05:00' };

const server = setUpTestServer();
let department, requester, substitute, shift;

beforeEach(async () => {
  department = await createTestDepartment(server);
  requester = await department.addMember();
  substitute = await department.addMember({
    displayName: 'Noah Bouchard',
    employment: 'full_time',
  });
  const staffed = await addStaffedShift(department, requester, {
    start: '2027-01-12T10:00',
    end: '2027-01-12T18:00',
  });
  const request = await expectSuccess(
    requester.post('/replacements', { assignmentId: staffed.assignment.id }),
  );
  await expectSuccess(substitute.post(`/replacements/${request.id}/accept`));
  shift = await readShift(department.admin, staffed.shift);
});

function moveShiftEarlier() {
  return department.admin.patch(`/shifts/${shift.id}`, EARLIER_TIMES);
}

test('the substitute follows a moved shift', async () => {
  const { body } = await moveShiftEarlier();

  expect(body.assignments.filter(({ status }) => status === 'assigned')).toMatchObject([
    { ...EARLIER_TIMES, memberId: substitute.id, isReplacement: true },
  ]);
});

test('the replaced member gets no hours from a moved shift', async () => {
  await expectSuccess(moveShiftEarlier());

  await server.setClock(shift.end);

  expect((await requester.get(`/members/${requester.id}/hours`)).body.month.hoursWorked).toBe(0);
  expect((await substitute.get(`/members/${substitute.id}/hours`)).body.month.hoursWorked).toBe(8);
});

test("a move onto the substitute's other shift is refused and changes nothing", async () => {
  await addStaffedShift(department, substitute, {
    start: '2027-01-12T01:00',
    end: '2027-01-12T09:30',
  });

  const { body } = await moveShiftEarlier();

  expect(body).toMatchObject({
    status: 409,
    code: 'crew_overlap',
    parameters: { name: 'Noah Bouchard' },
  });
  expect(await readShift(department.admin, shift)).toEqual(shift);
});
