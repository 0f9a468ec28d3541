import { beforeEach, describe, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  getIds,
  PUMP_SLOT,
  setAvailability,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift, addStaffedShift } from '../../../test/testShifts.ts';

const NIGHT = { start: '2027-01-15T19:00', end: '2027-01-16T07:00' };
const SUNDAY = { start: '2027-01-17T08:00', end: '2027-01-17T20:00' };

const server = setUpTestServer();
let scenario;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
});

async function getCandidates(shiftFields, client = scenario.admin, query = '') {
  const { slots } = await addShift(scenario, { ...PUMP_SLOT, ...shiftFields });
  return client.get(`/slots/${slots[0].id}/candidates?${query}`);
}

async function listReasons(member, shiftFields) {
  const { eligible, excluded } = await expectSuccess(getCandidates(shiftFields));
  return [...eligible, ...excluded].find(({ memberId }) => memberId === member.id).reasons ?? [];
}

async function addDayShifts(member, days, fields = {}) {
  for (const day of days) {
    const range = { start: `2027-01-${day}T08:00`, end: `2027-01-${day}T20:00` };
    await addStaffedShift(scenario, member, { ...range, ...fields });
  }
}

function updateSettings(settings) {
  return expectSuccess(scenario.admin.patch('/departments/current', settings));
}

describe('availability', () => {
  test('a part-time member with no entry is unavailable', async () => {
    const member = await scenario.addOperator({ employment: 'part_time' });
    expect(await listReasons(member, NIGHT)).toEqual(['unavailable']);
  });

  test.each([
    ['00:00', []],
    ['00:30', ['unavailable']],
  ])('a block until midnight and another from %s give the reasons %j', async (time, expected) => {
    const member = await scenario.addOperator({ employment: 'part_time' });
    await setAvailability(member, '2027-01-15T18:00', '2027-01-16T00:00');
    await setAvailability(member, `2027-01-16T${time}`, '2027-01-16T08:00');
    expect(await listReasons(member, NIGHT)).toEqual(expected);
  });

  test('a full-time member who is unavailable for part of the shift is excluded', async () => {
    const member = await scenario.addOperator();
    await setAvailability(member, '2027-01-16T06:00', '2027-01-16T12:00', false);
    expect(await listReasons(member, NIGHT)).toEqual(['unavailable']);
  });

  test('a shift at another station is an overlap', async () => {
    const member = await scenario.addOperator();
    await addDayShifts(member, [15], { stationId: (await scenario.addStation()).id });
    expect(await listReasons(member, NIGHT)).toEqual(['overlap']);
  });
});

describe('skills', () => {
  test("a member without the slot's skill is excluded", async () => {
    expect(await listReasons(scenario.admin, NIGHT)).toEqual(['missing_skill']);
  });

  test.each([
    ['2027-01-14', ['expired_certification']],
    ['2027-01-15', []],
  ])('a certification valid through %s gives the reasons %j', async (expiresOn, expected) => {
    const { admin } = scenario;
    const member = await scenario.addOperator();
    const course = await expectSuccess(
      admin.post('/courses', { name: 'Autopompe', linkedSkill: 'pump_operator' }),
    );
    const certification = { memberId: member.id, name: course.name, issuedOn: '2024-01-14' };
    await expectSuccess(admin.post('/certifications', { ...certification, expiresOn }));
    expect(await listReasons(member, NIGHT)).toEqual(expected);
  });
});

describe('weekly limit', () => {
  test('exactly 48 hours passes', async () => {
    const member = await scenario.addOperator();
    await addDayShifts(member, [11, 12, 13]);
    expect(await listReasons(member, NIGHT)).toEqual([]);
  });

  test.each(['fr', 'en'])('the week starts on Sunday for a member who uses %s', async language => {
    const member = await scenario.addOperator({ language });
    await expectSuccess(scenario.admin.patch('/me/profile', { language }));
    await addDayShifts(member, [11, 12, 13, 14]);
    expect(await listReasons(member, SUNDAY)).toEqual([]);
  });

  test('with a Monday week, Sunday belongs to the week before it', async () => {
    const member = await scenario.addOperator();
    await addDayShifts(member, [11, 12, 13, 14]);
    await updateSettings({ weekStartDay: 1 });
    expect(await listReasons(member, SUNDAY)).toEqual(['weekly_limit']);
  });

  test.each([
    [[11, 12, 13, 18, 19, 20], []],
    [[18, 19, 20, 21], ['weekly_limit']],
  ])('a shift across two weeks, with day shifts on %j, gives %j', async (days, expected) => {
    const member = await scenario.addOperator();
    await addDayShifts(member, days);
    const weekend = { start: '2027-01-16T12:00', end: '2027-01-17T12:00' };
    expect(await listReasons(member, weekend)).toEqual(expected);
  });

  test.each([
    [false, []],
    [true, ['weekly_limit']],
  ])('48 on-call hours, with onCallCountsTowardLimit %s, give %j', async (isCounted, expected) => {
    const member = await scenario.addOperator();
    await addDayShifts(member, [11, 12, 13, 14], { type: 'on_call' });
    await updateSettings({ onCallCountsTowardLimit: isCounted });
    expect(await listReasons(member, NIGHT)).toEqual(expected);
  });
});

describe('ranking', () => {
  test('members rank by recent hours, rank, date in rank, then hire date', async () => {
    const { addOperator } = scenario;
    const busiest = await addOperator({ rank: 'Capitaine' });
    const promotedLast = await addOperator({ rank: 'Pompier', rankDate: '2022-01-01' });
    const hiredFirst = await addOperator({ rank: 'Pompier', rankDate: '2020-01-01' });
    const hiredLast = await addOperator({ rank: 'Pompier', rankDate: '2020-01-01' });
    const lieutenant = await addOperator({ rank: 'Lieutenant' });
    await addDayShifts(busiest, ['04']);

    const { eligible } = await expectSuccess(getCandidates({}));
    expect(eligible.map(({ memberId }) => memberId)).toEqual(
      getIds([lieutenant, hiredFirst, hiredLast, promotedLast, busiest]),
    );
  });

  test('only hours worked in the last 30 days count', async () => {
    const member = await scenario.addOperator();
    await addStaffedShift(scenario, member, { start: '2026-12-09T08:00', end: '2026-12-09T20:00' });
    await addDayShifts(member, ['04', 14]);
    const { eligible } = await expectSuccess(getCandidates({}));
    expect(eligible).toMatchObject([{ memberId: member.id, recentHours: 12 }]);
  });
});

describe('access', () => {
  test("an officer cannot list another station's candidates", async () => {
    const stationIds = [(await scenario.addStation()).id];
    const officer = await scenario.addMember({ role: 'officer', stationIds });
    await expectRefusal(getCandidates({}, officer), 403, 'not_permitted');
  });

  test("an officer sees another station's members without their hours", async () => {
    const officer = await scenario.addMember({ role: 'officer' });
    const member = await scenario.addOperator({ stationIds: [(await scenario.addStation()).id] });
    const { eligible } = await expectSuccess(getCandidates({}, officer, 'allStations=true'));
    expect(eligible).toMatchObject([{ memberId: member.id, recentHours: null, weeklyHours: null }]);
  });
});
