import { beforeEach, describe, expect, test } from 'vitest';
import { listItems } from '../../../test/testAssets.ts';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  runAction,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import {
  addAssignment,
  addOnCallBlock,
  addShift,
  addStaffedShift,
} from '../../../test/testShifts.ts';

const REASON = 'Opération au genou';
const WEDNESDAY = { start: '2027-01-13T08:00', end: '2027-01-13T20:00' };

const server = setUpTestServer();
let scenario, member, officer;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  member = scenario.requester;
  officer = await scenario.addMember({ role: 'officer' });
});

function postLeave(fields = {}, client = member) {
  return client.post('/leaves', {
    startsOn: '2027-01-12',
    endsOn: '2027-01-13',
    reason: REASON,
    ...fields,
  });
}

const requestLeave = (client = member) => expectSuccess(postLeave({}, client));
const postAction = (client, { id }, action) => client.post(`/leaves/${id}/${action}`);
const addApprovedLeave = async (fields = {}) =>
  expectSuccess(postAction(officer, await expectSuccess(postLeave(fields)), 'approve'));

async function listExclusionReasons(shiftTimes) {
  const { slots } = await addShift(scenario, shiftTimes);
  const { excluded } = await expectSuccess(officer.get(`/slots/${slots[0].id}/candidates`));
  return excluded.find(({ memberId }) => memberId === member.id)?.reasons ?? [];
}

describe('a leave request', () => {
  test('notifies the officers and administrators', async () => {
    await requestLeave();
    expect(await scenario.listNotifiedIds('leave_requested')).toEqual(
      new Set([officer.id, scenario.admin.id]),
    );
  });

  test('does not affect eligibility', async () => {
    await requestLeave();
    expect(await listExclusionReasons(WEDNESDAY)).toEqual([]);
  });

  test('sent twice is one leave', async () => {
    const leave = await requestLeave();
    expect(await requestLeave()).toEqual(leave);
  });

  test.each(['approve', 'refuse'])('is unchanged by a retry of "%s"', async action => {
    const leave = await expectSuccess(postAction(officer, await requestLeave(), action));
    expect(await expectSuccess(postAction(officer, leave, action))).toEqual(leave);
  });

  test("is not among the officer's own leaves", async () => {
    await requestLeave();
    const { id } = await requestLeave(officer);
    expect(await listItems(officer, '/leaves?own=true')).toMatchObject([{ id }]);
  });

  test('cannot overlap another one', async () => {
    await requestLeave();
    await expectRefusal(postLeave({ startsOn: '2027-01-13' }), 409, 'leave_overlap');
  });

  test.each([
    [{ endsOn: '2027-01-11' }, 'invalid_request'],
    [{ startsOn: '2027-01-07', endsOn: '2027-01-08' }, 'leave_in_past'],
  ])('with %o is refused as %s', async (fields, code) => {
    await expectRefusal(postLeave(fields), 400, code);
  });

  test('cannot be approved by the officer whose leave it is', async () => {
    await expectRefusal(
      postAction(officer, await requestLeave(officer), 'approve'),
      403,
      'not_permitted',
    );
  });

  test('cannot be approved once refused', async () => {
    const leave = await expectSuccess(postAction(officer, await requestLeave(), 'refuse'));
    await expectRefusal(postAction(officer, leave, 'approve'), 409, 'leave_closed');
  });

  test("is hidden from another station's officer", async () => {
    const { id } = await requestLeave();
    const station = await scenario.addStation();
    const otherOfficer = await scenario.addMember({ role: 'officer', stationIds: [station.id] });
    expect(await listItems(otherOfficer, '/leaves')).toEqual([]);
    await expectRefusal(otherOfficer.get(`/leaves/${id}`), 403, 'not_permitted');
  });
});

describe('an approved leave', () => {
  test.each([
    ['2027-01-13T23:00', ['on_leave']],
    ['2027-01-14T00:00', []],
  ])('gives a shift from %s the exclusion reasons %o', async (start, expected) => {
    await addApprovedLeave();
    expect(await listExclusionReasons({ start, end: '2027-01-14T06:00' })).toEqual(expected);
  });

  test('is unavailable time in the team grid', async () => {
    await addApprovedLeave();
    const path = `/availability/grid?stationId=${scenario.stationId}&from=2027-01-13&to=2027-01-16`;
    const row = (await listItems(officer, path)).find(other => other.member.id === member.id);
    const expected = [{ start: '2027-01-13T00:00:00-05:00', end: '2027-01-14T00:00:00-05:00' }];
    expect(row).toMatchObject({ unavailable: expected, leaves: expected });
  });

  test('offers each affected shift, even with the approval setting', async () => {
    await expectSuccess(
      scenario.admin.patch('/departments/current', { replacementApprovalRequired: true }),
    );
    const colleague = await scenario.addOperator();
    const { replacements } = await addApprovedLeave();
    expect(replacements).toMatchObject([{ shiftId: scenario.shift.id, offeredTo: [colleague.id] }]);
  });

  test('opens a request at a station that the approver does not manage', async () => {
    const { id: stationId } = await scenario.addStation();
    await addStaffedShift(scenario, member, { ...WEDNESDAY, stationId });
    expect((await addApprovedLeave()).replacements[1]).toMatchObject({ stationId });
  });

  test('requests only the segments of an on-call block that it overlaps', async () => {
    const block = await addOnCallBlock(scenario, {
      start: '2027-01-12T20:00',
      end: '2027-01-19T20:00',
    });
    await addAssignment(scenario, block, member);
    expect((await addApprovedLeave()).replacements.slice(1)).toMatchObject([
      { start: '2027-01-12T20:00:00-05:00', end: '2027-01-14T20:00:00-05:00' },
    ]);
  });

  test('supersedes a request for part of the shift', async () => {
    await scenario.createRequest({ start: '2027-01-12T17:00' });
    await addApprovedLeave();
    expect(await listItems(member, '/replacements?active=true')).toMatchObject([
      { isPartial: false },
    ]);
  });

  test('removes the member from a draft', async () => {
    const { shift } = await addStaffedShift(scenario, member, { ...WEDNESDAY, status: 'planned' });
    await addApprovedLeave();
    expect(await scenario.listCoverage(shift)).toEqual([]);
  });

  test('keeps its reason out of every notification and request', async () => {
    await scenario.addOperator();
    const { replacements } = await addApprovedLeave();
    expect(await scenario.listNotifiedIds('leave_approved')).toEqual(new Set([member.id]));
    expect(JSON.stringify([server.pushGateway.sends, replacements])).not.toContain(REASON);
  });
});

describe('a second leave in one on-call week', () => {
  const addDayOfLeave = date => addApprovedLeave({ startsOn: date, endsOn: date });

  async function listRequestedDates() {
    const requests = await listItems(member, '/replacements?active=true');
    return requests.map(({ start, end }) => [start.slice(0, 10), end.slice(0, 10)]);
  }

  beforeEach(async () => {
    const times = { start: '2027-01-18T06:00', end: '2027-01-25T06:00' };
    await addAssignment(scenario, await addOnCallBlock(scenario, times), member);
    await addDayOfLeave('2027-01-19');
  });

  test("keeps the first leave's request", async () => {
    await addDayOfLeave('2027-01-23');
    expect(await listRequestedDates()).toEqual([
      ['2027-01-18', '2027-01-20'],
      ['2027-01-22', '2027-01-24'],
    ]);
  });

  test('that shares a segment with the first gives one request for both', async () => {
    await addDayOfLeave('2027-01-20');
    expect(await listRequestedDates()).toEqual([['2027-01-18', '2027-01-21']]);
  });
});

describe('cancelling an approved leave', () => {
  test('restores eligibility', async () => {
    await expectSuccess(postAction(member, await addApprovedLeave(), 'cancel'));
    expect(await listExclusionReasons(WEDNESDAY)).toEqual([]);
  });

  test('withdraws its open requests', async () => {
    const leave = await expectSuccess(postAction(member, await addApprovedLeave(), 'cancel'));
    expect(leave.replacements).toMatchObject([{ status: 'cancelled' }]);
  });

  test('leaves a shift with the colleague who accepted it', async () => {
    const colleague = await scenario.addOperator();
    const leave = await addApprovedLeave();
    await runAction(colleague, leave.replacements[0], 'accept');
    await expectSuccess(postAction(member, leave, 'cancel'));
    expect(await scenario.listCoverage()).toEqual([[colleague.id, '08:00', '20:00']]);
  });
});
