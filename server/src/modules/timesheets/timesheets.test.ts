import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readWorkbookTable } from '../../../test/exportReaders.ts';
import { addActivity, postActivity } from '../../../test/testActivities.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { downloadFile } from '../../../test/testDownloads.ts';
import { expectRefusal } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift, addStaffedShift, readShift } from '../../../test/testShifts.ts';
import { addCourse, putAttendance } from '../../../test/testTraining.ts';
import { addDays } from '../../time/calendarDate.ts';
import { getOpenPeriodDates } from './periodDates.ts';

/** In the last period that has ended, 2026-12-20 to 2027-01-02. */
const DATE = '2026-12-28';
const DAY_SHIFT = {
  start: `${DATE}T08:00`,
  end: `${DATE}T20:00`,
  requiredSkills: [{ skill: null, count: 2 }],
};
const LAST_NIGHT = { start: '2027-01-16T19:00', end: '2027-01-17T07:00' };

const server = setUpTestServer();
let department, admin, member, shift, assignment, activity, course, trainingRecord;

async function recordHours() {
  department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember({ displayName: '=Léa', employeeNumber: '0042' });
  ({ shift, assignment } = await addStaffedShift(department, member, DAY_SHIFT));
  activity = await addActivity(department, [member]);
  course = await addCourse(department);
  const training = {
    memberId: member.id,
    courseId: course.id,
    completedOn: '2026-12-20',
    hours: 2.5,
  };
  trainingRecord = await expectSuccess(admin.post('/training-records', training));
}

const readTimesheet = (date = DATE) =>
  expectSuccess(member.get(`/members/${member.id}/timesheet?date=${date}`));
const readOverview = (client = admin) => expectSuccess(client.get(`/timesheets?date=${DATE}`));
const postLock = (date = DATE) => admin.post('/timesheets/lock', { date });
const postConfirmation = ({ checksum }) =>
  member.post('/me/timesheet/confirm', { date: DATE, checksum });
const patchAssignment = changes => admin.patch(`/assignments/${assignment.id}`, changes);
const patchShift = (changes, { id } = shift) => admin.patch(`/shifts/${id}`, changes);
const patchActivity = changes => admin.patch(`/activities/${activity.id}`, changes);
const downloadExport = format =>
  downloadFile(server, admin, `/timesheets/export?date=${DATE}&format=${format}`);

test('every day is in one period, and the next period starts the day after it ends', () => {
  const dates = fc.integer({ min: -800, max: 800 }).map(dayCount => addDays(DATE, dayCount));
  const frequency = fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly');
  fc.assert(
    fc.property(fc.record({ frequency, anchorDate: dates }), dates, (schedule, date) => {
      const { from, to } = getOpenPeriodDates(schedule, [], date);
      expect([from, date, to]).toEqual([from, date, to].sort());
      expect(getOpenPeriodDates(schedule, [], addDays(to, 1)).from).toBe(addDays(to, 1));
    }),
    { seed: 1 },
  );
});

describe('an open period', () => {
  beforeEach(recordHours);

  test('lists shifts, training and activities by date, over two weeks', async () => {
    expect(await readTimesheet()).toMatchObject({
      period: { from: '2026-12-20', to: '2027-01-02', lockedAt: null },
      entries: [{ kind: 'training' }, { kind: 'shift' }, { kind: 'incident' }],
      totals: { trainingHours: 2.5, stationHours: 12, incidentHours: 3, totalHours: 17.5 },
    });
  });

  test('includes the whole shift that starts on its last evening', async () => {
    const lastNight = { type: 'on_call', start: '2027-01-02T23:00', end: '2027-01-03T07:00' };
    await addStaffedShift(department, member, lastNight);
    expect((await readTimesheet()).totals.onCallHours).toBe(8);
  });

  test("shows a member's confirmation in the overview", async () => {
    await expectSuccess(postConfirmation(await readTimesheet()));
    expect((await readOverview()).items).toMatchObject([{ id: member.id, status: 'confirmed' }]);
  });

  test('flags hours that change after their confirmation', async () => {
    await expectSuccess(postConfirmation(await readTimesheet()));
    await expectSuccess(patchAssignment({ hoursWorked: 10 }));
    expect((await readTimesheet()).status).toBe('changed');
  });

  test('refuses to confirm hours that the member has not read', async () => {
    const timesheet = await readTimesheet();
    await expectSuccess(patchAssignment({ hoursWorked: 10 }));
    await expectRefusal(postConfirmation(timesheet), 409, 'timesheet_changed');
  });

  test("hides a timesheet from another station's officer", async () => {
    const station = await department.addStation();
    const officer = await department.addMember({ role: 'officer', stationIds: [station.id] });
    expect((await readOverview(officer)).items).toEqual([]);
    await expectRefusal(
      officer.get(`/members/${member.id}/timesheet?date=${DATE}`),
      403,
      'not_permitted',
    );
  });

  test('exports a workbook that keeps leading zeros and a leading = as text', async () => {
    const identity = { Matricule: '0042', Nom: '=Léa' };
    expect((await readWorkbookTable(await downloadExport('xlsx'))).rows).toMatchObject([
      { ...identity, 'Code de paie': 'FORM', Heures: 2.5 },
      { ...identity, 'Code de paie': 'INT', Heures: 3 },
      { ...identity, 'Code de paie': 'REG', Heures: 12 },
    ]);
  });

  test('exports one CSV row for the hours that share a pay code', async () => {
    await expectSuccess(admin.patch('/pay-settings', { trainingPayCode: 'REG' }));
    expect((await downloadExport('csv')).toString().trim().split('\r\n')).toEqual([
      'Matricule;Nom;Code de paie;Heures;Du;Au',
      "0042;'=Léa;INT;3;2026-12-20;2027-01-02",
      "0042;'=Léa;REG;14,5;2026-12-20;2027-01-02",
    ]);
  });

  test('cannot be locked before it ends', async () => {
    await expectRefusal(postLock('2027-01-09'), 409, 'period_not_ended');
  });

  test('can be locked only once its last shift is completed', async () => {
    await addStaffedShift(department, member, LAST_NIGHT);
    await server.setClock('2027-01-17T01:00:00-05:00');
    await expectRefusal(postLock('2027-01-16'), 409, 'period_has_running_shift');
    await server.setClock('2027-01-17T07:00:00-05:00');
    await expectSuccess(postLock('2027-01-16'));
  });

  test('lets the job complete an unstaffed shift that ends after the lock', async () => {
    const unstaffedShift = await addShift(department, LAST_NIGHT);
    await server.setClock('2027-01-17T01:00:00-05:00');
    await expectSuccess(postLock('2027-01-16'));
    await server.setClock('2027-01-17T07:00:00-05:00');
    expect((await readShift(admin, unstaffedShift)).status).toBe('completed');
  });

  test('accepts changes again after it is locked and reopened', async () => {
    await expectSuccess(postLock());
    await expectSuccess(admin.post('/timesheets/reopen', { date: DATE }));
    await expectSuccess(patchAssignment({ hoursWorked: 10 }));
    expect((await readTimesheet()).totals.stationHours).toBe(10);
  });

  test('never overlaps a locked one after a change of frequency', async () => {
    await expectSuccess(postLock());
    await expectSuccess(admin.patch('/pay-settings', { frequency: 'monthly' }));
    const { period } = await readTimesheet('2027-01-09');
    expect(period).toMatchObject({ from: '2027-01-03', to: '2027-01-31' });
  });
});

describe('a locked period', () => {
  let draft, laterShift;

  beforeAll(async () => {
    await recordHours();
    draft = (
      await addStaffedShift(department, member, {
        start: '2026-12-22T08:00',
        end: '2026-12-22T20:00',
        status: 'planned',
      })
    ).shift;
    laterShift = (await addStaffedShift(department, member)).shift;
    await expectSuccess(postLock());
  });

  test.each([
    ['an override', () => patchAssignment({ hoursWorked: 10 })],
    ['an absence', () => patchAssignment({ status: 'absent' })],
    ['an assignment', () => admin.post('/assignments', { shiftId: shift.id, memberId: admin.id })],
    ['a move out', () => patchShift({ start: '2027-01-05T08:00', end: '2027-01-05T20:00' })],
    [
      'a move in',
      () => patchShift({ start: '2026-12-23T08:00', end: '2026-12-23T20:00' }, laterShift),
    ],
    ['another shift type', () => patchShift({ type: 'on_call' })],
    ['a cancellation', () => patchShift({ status: 'cancelled' })],
    ['the publication of a draft', () => patchShift({ status: 'confirmed' }, draft)],
    ['a training record', () => putAttendance(admin, course, [admin], { completedOn: DATE })],
    [
      'the deletion of a training record',
      () => admin.delete(`/training-records/${trainingRecord.id}`),
    ],
    ['an activity', () => postActivity(department, [admin])],
    ['other activity times', () => patchActivity({ end: '2026-12-29T20:00' })],
    ['other attendees', () => patchActivity({ memberIds: [] })],
    ['the deletion of an activity', () => admin.delete(`/activities/${activity.id}`)],
  ])('refuses %s', async (_description, sendRequest) => {
    await expectRefusal(sendRequest(), 409, 'period_locked');
  });

  test('accepts a change that leaves its hours as they are', async () => {
    expect((await expectSuccess(patchActivity({ notes: 'Grange' }))).notes).toBe('Grange');
  });

  test('does not apply to another department', async () => {
    const other = await createTestDepartment(server);
    expect((await postActivity(other, [other.admin])).status).toBe(201);
  });
});
