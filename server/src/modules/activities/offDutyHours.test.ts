import { beforeEach, describe, expect, test } from 'vitest';
import { addActivity } from '../../../test/testActivities.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';

const DATE = '2026-12-29';
const DAY_SHIFT = { start: `${DATE}T08:00`, end: `${DATE}T20:00` };

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember();
});

async function getIncidentHours() {
  const { totals } = await expectSuccess(admin.get(`/members/${member.id}/timesheet?date=${DATE}`));
  return totals.incidentHours;
}

test.each([
  ['14:00', '15:00', 0],
  ['19:00', '21:30', 1.5],
  ['07:30', '09:00', 3],
  ['02:00', '09:00', 6],
  ['20:00', '21:00', 3],
])(
  'a fire from %s to %s adds %d hours to a shift from 08:00 to 20:00',
  async (start, end, hours) => {
    await addStaffedShift(department, member, DAY_SHIFT);
    await addActivity(department, [member], { start: `${DATE}T${start}`, end: `${DATE}T${end}` });
    expect(await getIncidentHours()).toBe(hours);
  },
);

test.each([
  ['on-call duty', { type: 'on_call' }],
  ['a draft shift', { status: 'planned' }],
])('a fire during %s counts in full', async (_description, fields) => {
  await addStaffedShift(department, member, { ...DAY_SHIFT, ...fields });
  await addActivity(department, [member]);
  expect(await getIncidentHours()).toBe(3);
});

test('a shift entered after the fire removes its hours', async () => {
  await addActivity(department, [member]);
  await addStaffedShift(department, member, DAY_SHIFT);
  expect(await getIncidentHours()).toBe(0);
});

test("a shift of the next period leaves a locked period's hours unchanged", async () => {
  await addActivity(department, [member], { start: '2027-01-02T22:00', end: '2027-01-03T10:00' });
  await expectSuccess(admin.post('/timesheets/lock', { date: DATE }));
  await addStaffedShift(department, member, { start: '2027-01-03T08:00', end: '2027-01-03T20:00' });
  expect(await getIncidentHours()).toBe(12);
});

describe('a fire during a station shift', () => {
  let activity, shift, assignment;

  beforeEach(async () => {
    ({ shift, assignment } = await addStaffedShift(department, member, DAY_SHIFT));
    activity = await addActivity(department, [member, admin]);
  });

  test('gives hours only to the attendee who was off duty', () => {
    const hoursById = Object.fromEntries(activity.attendees.map(({ id, hours }) => [id, hours]));
    expect(hoursById).toEqual({ [member.id]: 0, [admin.id]: 3 });
  });

  test('counts once in the hours report', async () => {
    const { totals } = await expectSuccess(admin.get(`/reports/hours?from=${DATE}&to=${DATE}`));
    expect(totals).toMatchObject({ hoursWorked: 12, incidentHours: 3 });
  });

  test.each([
    [
      'the member is marked absent',
      () => admin.patch(`/assignments/${assignment.id}`, { status: 'absent' }),
    ],
    [
      'the shift becomes on-call duty',
      () => admin.patch(`/shifts/${shift.id}`, { type: 'on_call' }),
    ],
    [
      'the fire moves after the shift',
      () =>
        admin.patch(`/activities/${activity.id}`, { start: `${DATE}T21:00`, end: `${DATE}T22:00` }),
    ],
  ])('counts in full once %s', async (_description, sendRequest) => {
    await expectSuccess(sendRequest());
    expect(await getIncidentHours()).toBe(3);
  });
});
