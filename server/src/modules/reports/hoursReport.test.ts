import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';
import { addCourse, putAttendance } from '../../../test/testTraining.ts';
import { addDays } from '../../time/calendarDate.ts';
import { dividePeriod } from './buckets.ts';
import { createTranslate } from './request.ts';

const server = setUpTestServer();
const DECEMBER_PATH = '/reports/hours?from=2026-12-01&to=2026-12-31';
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

function addWorkedShift(date, fields = {}) {
  return addStaffedShift(department, member, {
    start: `${date}T08:00`,
    end: `${date}T20:00`,
    ...fields,
  });
}

function getReport(query = '') {
  return expectSuccess(department.admin.get(`${DECEMBER_PATH}${query}`));
}

test('station and on-call hours are separate, and add up to the total', async () => {
  await addWorkedShift('2026-12-02');
  await addWorkedShift('2026-12-03', { type: 'on_call', end: '2026-12-03T11:30' });
  expect((await getReport()).rows[0]).toMatchObject({
    id: member.id,
    stationHours: 12,
    onCallHours: 3.5,
    hoursWorked: 15.5,
  });
});

test('an assignment counts on the local date on which it starts', async () => {
  await addStaffedShift(department, member, { start: '2026-11-30T21:00', end: '2026-12-01T07:00' });
  await addStaffedShift(department, member, { start: '2026-12-31T21:30', end: '2027-01-01T06:00' });
  expect((await getReport()).totals.hoursWorked).toBe(8.5);
});

test('minutes are summed before rounding', async () => {
  for (const date of ['2026-12-01', '2026-12-02', '2026-12-03'])
    await addWorkedShift(date, { end: `${date}T08:20` });
  expect((await getReport()).totals.hoursWorked).toBe(1);
});

test.each([
  [{ status: 'absent' }, { hoursWorked: 12, attendanceRate: 0.5 }],
  [{ hoursWorked: 0 }, { hoursWorked: 12, attendanceRate: 1 }],
])('changing one of two assignments to %j gives %j', async (changes, expected) => {
  await addWorkedShift('2026-12-02');
  const { assignment } = await addWorkedShift('2026-12-03');
  await expectSuccess(department.admin.patch(`/assignments/${assignment.id}`, changes));
  expect((await getReport()).totals).toMatchObject(expected);
});

test('the attendance rate is null without assignments', async () => {
  expect((await getReport()).totals.attendanceRate).toBeNull();
});

test('training hours stay out of the hours worked', async () => {
  await putAttendance(department.admin, await addCourse(department), [member], {
    completedOn: '2026-12-10',
  });
  expect((await getReport()).totals).toMatchObject({ trainingHours: 3, hoursWorked: 0 });
});

test('the chart of a month has one bar per week', async () => {
  await addStaffedShift(department, member, { start: '2026-12-12T21:00', end: '2026-12-13T07:00' });
  const { bars } = (await getReport()).chart;
  expect(bars.map(bar => [bar.label, bar.values[0]])).toEqual([
    ['1er au 5', 0],
    ['6 au 12', 10],
    ['13 au 19', 0],
    ['20 au 26', 0],
    ['27 au 31', 0],
  ]);
});

test("the station filter selects that station's shifts", async () => {
  const station = await department.addStation();
  await addWorkedShift('2026-12-02');
  await addWorkedShift('2026-12-03', { stationId: station.id });
  expect((await getReport(`&stationId=${station.id}`)).rows).toMatchObject([
    { id: member.id, hoursWorked: 12 },
  ]);
});

test('a deactivated member keeps their hours', async () => {
  await addWorkedShift('2026-12-02');
  await expectSuccess(department.admin.post(`/members/${member.id}/deactivate`));
  expect((await getReport()).rows[0]).toMatchObject({ id: member.id, hoursWorked: 12 });
});

test("memberId lists that member's assignments", async () => {
  const { shift } = await addWorkedShift('2026-12-02');
  await addStaffedShift(department, department.admin, {
    start: '2026-12-04T08:00',
    end: '2026-12-04T12:00',
  });
  expect(await getReport(`&memberId=${member.id}`)).toMatchObject({
    rows: [{ date: '2026-12-02', path: `/shifts/${shift.id}` }],
    totals: { hoursWorked: 12 },
  });
});

test("an officer sees only their stations' members", async () => {
  const officer = await department.addMember({
    role: 'officer',
    stationIds: [(await department.addStation()).id],
  });
  await addWorkedShift('2026-12-02');
  expect((await officer.get(DECEMBER_PATH)).body).toMatchObject({
    rows: [{ id: officer.id }],
    totals: { hoursWorked: 0 },
  });
});

test.each(['firefighter', 'prevention'])('the role %s is refused', async role => {
  const client = await department.addMember({ role });
  expect((await client.get(DECEMBER_PATH)).status).toBe(403);
});

test.each(['from=2027-01-02&to=2027-01-01', 'from=2017-01-01&to=2027-01-01', 'to=2027-02-30'])(
  'the period %s is refused',
  async query => {
    expect((await department.admin.get(`/reports/hours?${query}`)).status).toBe(400);
  },
);

test('the bars cover any period without a gap or an overlap', () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.oneof(fc.nat(80), fc.nat(3000)),
      fc.nat(6),
      (offset, dayCount, weekStartDay) => {
        const from = addDays('2024-01-01', offset);
        const to = addDays(from, dayCount);
        const { buckets } = dividePeriod(
          { from, to, language: 'fr', translate: createTranslate('fr') },
          weekStartDay,
        );
        expect([from, ...buckets.map(bucket => addDays(bucket.to, 1))]).toEqual([
          ...buckets.map(bucket => bucket.from),
          addDays(to, 1),
        ]);
      },
    ),
    { seed: 1 },
  );
});
