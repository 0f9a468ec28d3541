import { beforeEach, describe, expect, test } from 'vitest';
import { addActivity, getActivityType, postActivity } from '../../../test/testActivities.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { expectRefusal } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember();
});

test.each([
  { end: '2026-12-29T14:20', paidHours: 3, isMinimumApplied: true },
  { end: '2026-12-29T18:30', paidHours: 4.5, isMinimumApplied: false },
])('a fire from 14:00 to $end counts $paidHours hours', async ({ end, ...expected }) => {
  expect(await addActivity(department, [member], { end })).toMatchObject(expected);
});

test("a type's new minimum leaves a recorded activity unchanged", async () => {
  const { id, typeId } = await addActivity(department, [member]);
  await expectSuccess(admin.patch(`/activity-types/${typeId}`, { minimumMinutes: 240 }));
  const edited = await expectSuccess(admin.patch(`/activities/${id}`, { typeId, notes: 'Grange' }));
  expect(edited.paidHours).toBe(3);
});

test("another type applies that type's minimum", async () => {
  const { id } = await addActivity(department, [member]);
  const meeting = await getActivityType(department, 'Réunion');
  const edited = await expectSuccess(admin.patch(`/activities/${id}`, { typeId: meeting.id }));
  expect(edited.paidHours).toBe(1);
});

test.each([
  [{ end: '2026-12-29T14:00' }, 'invalid_activity_times'],
  [{ end: '2026-12-30T14:01' }, 'invalid_activity_times'],
  [{ start: '2027-01-10T14:00', end: '2027-01-10T15:00' }, 'activity_in_future'],
])('%o is refused with %s', async (fields, code) => {
  await expectRefusal(postActivity(department, [member], fields), 400, code);
});

test('an incident number cannot be recorded twice', async () => {
  const fields = { number: '2026-114' };
  await addActivity(department, [member], fields);
  await expectRefusal(postActivity(department, [member], fields), 409, 'activity_number_taken');
});

test('a firefighter reads only the activities that they attended', async () => {
  const attended = await addActivity(department, [member]);
  const other = await addActivity(department, [admin]);
  expect((await expectSuccess(member.get('/activities'))).items).toMatchObject([
    { id: attended.id },
  ]);
  await expectRefusal(member.get(`/activities/${other.id}`), 403, 'not_permitted');
});

describe('an incident and a meeting', () => {
  const expectedHours = { incidentHours: 3, otherActivityHours: 1, hoursWorked: 0 };

  beforeEach(async () => {
    const times = { start: '2027-01-05T14:00', end: '2027-01-05T15:00' };
    await addActivity(department, [member], times);
    await addActivity(department, [member], { ...times, typeName: 'Réunion' });
  });

  test('have their own totals in the profile', async () => {
    const { month } = await expectSuccess(member.get(`/members/${member.id}/hours`));
    expect(month).toMatchObject(expectedHours);
  });

  test('have their own columns in the hours report, even for a former member', async () => {
    await expectSuccess(admin.post(`/members/${member.id}/deactivate`));
    const report = await expectSuccess(admin.get('/reports/hours?from=2027-01-01&to=2027-01-31'));
    expect(report.rows.find(row => row.id === member.id)).toMatchObject(expectedHours);
    expect(report.totals).toMatchObject(expectedHours);
  });
});

describe('an officer of another station', () => {
  let officer, path;

  beforeEach(async () => {
    const station = await department.addStation();
    officer = await department.addMember({ role: 'officer', stationIds: [station.id] });
    path = `/activities/${(await addActivity(department, [member])).id}`;
  });

  test('adds their own members without removing the others', async () => {
    expect(await expectSuccess(officer.patch(path, { memberIds: [officer.id] }))).toMatchObject({
      attendeeCount: 2,
      attendees: [{ id: officer.id }],
    });
  });

  test.each([
    ['change the times', () => officer.patch(path, { end: '2026-12-29T20:00' })],
    ["add another station's member", () => officer.patch(path, { memberIds: [admin.id] })],
    ['delete the activity', () => officer.delete(path)],
    ['record one for that station', () => postActivity(department, [officer], { author: officer })],
  ])('cannot %s', async (_description, sendRequest) => {
    await expectRefusal(sendRequest(), 403, 'not_permitted');
  });
});
