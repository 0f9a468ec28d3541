import { beforeEach, describe, expect, test } from 'vitest';
import { listItems } from '../../../test/testAssets.ts';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  getIds,
  PUMP_SLOT,
  runAction,
  setAvailability,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addOnCallBlock, addStaffedShift } from '../../../test/testShifts.ts';

const TUESDAY = { start: '2027-01-12T08:00', end: '2027-01-12T20:00' };
const THURSDAY = { start: '2027-01-14T08:00', end: '2027-01-14T20:00' };
const FRIDAY = { start: '2027-01-15T08:00', end: '2027-01-15T20:00' };

const server = setUpTestServer();
let scenario, proposer, colleague, counterpart;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  proposer = scenario.requester;
  colleague = await scenario.addOperator({ displayName: 'Noah Bouchard' });
  counterpart = await addStaffedShift(scenario, colleague, { ...THURSDAY, ...PUMP_SLOT });
});

function postSwap({ assignment } = counterpart, client = proposer) {
  return client.post('/swaps', {
    offeredAssignmentId: scenario.assignment.id,
    requestedAssignmentId: assignment.id,
  });
}

const proposeSwap = (target = counterpart) => expectSuccess(postSwap(target));
const postAction = (client, { id }, action) => client.post(`/swaps/${id}/${action}`);
const updateSettings = settings =>
  expectSuccess(scenario.admin.patch('/departments/current', settings));

async function listOptionIds() {
  const path = `/assignments/${scenario.assignment.id}/swap-options`;
  return getIds((await expectSuccess(proposer.get(path))).options);
}

/** The members of Tuesday's shift, then those of the other shift. */
async function listCrewIds({ shift } = counterpart) {
  const coverage = [...(await scenario.listCoverage()), ...(await scenario.listCoverage(shift))];
  return coverage.map(([memberId]) => memberId);
}

describe('the options', () => {
  test("omit a colleague who lacks the proposer's skill", async () => {
    await addStaffedShift(scenario, await scenario.addOperator({ skills: [] }), FRIDAY);
    expect(await listOptionIds()).toEqual([counterpart.assignment.id]);
  });

  test('omit a shift for which the proposer is unavailable', async () => {
    await setAvailability(proposer, THURSDAY.start, THURSDAY.end, false);
    expect(await listOptionIds()).toEqual([]);
  });

  test('omit drafts', async () => {
    await addStaffedShift(scenario, colleague, { ...FRIDAY, status: 'planned' });
    expect(await listOptionIds()).toEqual([counterpart.assignment.id]);
  });

  test('do not count the hours that each member gives up', async () => {
    await updateSettings({ maxWeeklyHours: 12 });
    expect(await listOptionIds()).toEqual([counterpart.assignment.id]);
  });
});

describe('a proposal', () => {
  test('notifies only the colleague', async () => {
    await proposeSwap();
    expect(await scenario.listNotifiedIds('swap_proposed')).toEqual(new Set([colleague.id]));
  });

  test('sent twice is one swap', async () => {
    await Promise.all([proposeSwap(), proposeSwap()]);
    expect(await listItems(colleague, '/swaps')).toHaveLength(1);
  });

  test("cannot offer another member's shift", async () => {
    await expectRefusal(postSwap(counterpart, scenario.admin), 403, 'not_permitted');
  });

  test('cannot be accepted by its proposer', async () => {
    await expectRefusal(postAction(proposer, await proposeSwap(), 'accept'), 403, 'not_permitted');
  });

  test('is not listed for a firefighter whom it does not involve', async () => {
    await proposeSwap();
    expect(await listItems(await scenario.addOperator(), '/swaps')).toEqual([]);
  });

  test('cannot be accepted once withdrawn', async () => {
    const swap = await proposeSwap();
    await expectSuccess(postAction(proposer, swap, 'withdraw'));
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'swap_closed');
  });

  test('that is declined notifies the proposer', async () => {
    await expectSuccess(postAction(colleague, await proposeSwap(), 'decline'));
    expect(await scenario.listNotifiedIds('swap_declined')).toEqual(new Set([proposer.id]));
  });

  test('can be made again after one shift has been extended', async () => {
    await proposeSwap();
    await expectSuccess(
      scenario.admin.patch(`/shifts/${scenario.shift.id}`, { end: '2027-01-12T22:00' }),
    );
    await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
    expect(await listCrewIds()).toEqual([colleague.id, proposer.id]);
  });

  test('expires when the earlier shift starts', async () => {
    await proposeSwap();
    await server.setClock(`${TUESDAY.start}-05:00`);
    expect(await scenario.listNotifiedIds('swap_expired')).toEqual(
      new Set(getIds([proposer, colleague])),
    );
  });
});

describe('a retry', () => {
  test.each([
    ['accept', 'completed'],
    ['decline', 'declined'],
  ])('of "%s" succeeds with the status %s', async (action, expected) => {
    const swap = await expectSuccess(postAction(colleague, await proposeSwap(), action));
    expect((await expectSuccess(postAction(colleague, swap, action))).status).toBe(expected);
  });

  test('of "accept" does not exchange the shifts again', async () => {
    const swap = await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
    await expectSuccess(postAction(colleague, swap, 'accept'));
    expect(await listCrewIds()).toEqual([colleague.id, proposer.id]);
  });

  test('of "withdraw" succeeds', async () => {
    const swap = await expectSuccess(postAction(proposer, await proposeSwap(), 'withdraw'));
    expect(await expectSuccess(postAction(proposer, swap, 'withdraw'))).toEqual(swap);
  });

  test("of the colleague's action is refused to the proposer", async () => {
    const swap = await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
    await expectRefusal(postAction(proposer, swap, 'accept'), 409, 'swap_closed');
  });
});

describe('an accepted swap', () => {
  test("gives each member the other's shift", async () => {
    await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
    expect(await listCrewIds()).toEqual([colleague.id, proposer.id]);
  });

  test('exchanges two shifts that overlap', async () => {
    const evening = await addStaffedShift(scenario, colleague, {
      start: '2027-01-12T16:00',
      end: '2027-01-12T23:00',
    });
    await expectSuccess(postAction(colleague, await proposeSwap(evening), 'accept'));
    expect(await listCrewIds(evening)).toEqual([colleague.id, proposer.id]);
  });

  test('transfers every segment of an on-call block', async () => {
    const times = { start: '2027-01-15T18:00', end: '2027-01-18T06:00' };
    const block = await addOnCallBlock(scenario, times);
    const assignment = await addAssignment(scenario, block, colleague);
    await expectSuccess(postAction(colleague, await proposeSwap({ assignment }), 'accept'));
    const segments = await listItems(proposer, '/shifts?from=2027-01-15&to=2027-01-18');
    expect(segments.map(({ isMine }) => isMine)).toEqual([true, true, true]);
  });

  test('cancels the replacement request for the same shift', async () => {
    const request = await scenario.createRequest();
    await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
    expect((await scenario.readRequest(request)).status).toBe('cancelled');
  });

  test('wins over a concurrent one for the same shift', async () => {
    const rival = await scenario.addOperator();
    const first = await proposeSwap();
    const second = await proposeSwap(await addStaffedShift(scenario, rival, FRIDAY));
    const responses = await Promise.all([
      postAction(colleague, first, 'accept'),
      postAction(rival, second, 'accept'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('a swap changes nothing', () => {
  test('when the colleague is no longer eligible', async () => {
    const swap = await proposeSwap();
    await setAvailability(colleague, TUESDAY.start, TUESDAY.end, false);
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'not_eligible');
    expect(await listCrewIds()).toEqual([proposer.id, colleague.id]);
  });

  test('when the proposer is no longer eligible', async () => {
    const swap = await proposeSwap();
    await addStaffedShift(scenario, proposer, THURSDAY);
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'swap_member_not_eligible');
    expect(await listCrewIds()).toEqual([proposer.id, colleague.id]);
  });

  test('when one shift has been extended', async () => {
    const swap = await proposeSwap();
    await expectSuccess(
      scenario.admin.patch(`/shifts/${scenario.shift.id}`, { end: '2027-01-12T22:00' }),
    );
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'swap_closed');
    expect(await listCrewIds()).toEqual([proposer.id, colleague.id]);
  });

  test('when the colleague has given away the middle of their on-call block', async () => {
    const times = { start: '2027-01-15T18:00', end: '2027-01-18T18:00' };
    const block = await addOnCallBlock(scenario, times);
    const assignment = await addAssignment(scenario, block, colleague);
    const swap = await proposeSwap({ assignment });
    const middle = {
      assignmentId: assignment.id,
      start: '2027-01-17T08:00',
      end: '2027-01-17T12:00',
    };
    const substitute = await scenario.addOperator();
    await runAction(substitute, await scenario.createRequest(middle, colleague), 'accept');
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'swap_outdated');
    expect(await listCrewIds({ shift: block })).toEqual([proposer.id, colleague.id]);
  });

  test('when the proposer has been deactivated', async () => {
    const swap = await proposeSwap();
    await expectSuccess(scenario.admin.post(`/members/${proposer.id}/deactivate`));
    await expectRefusal(postAction(colleague, swap, 'accept'), 409, 'swap_closed');
    expect(await listCrewIds()).toEqual([colleague.id]);
  });
});

describe('with the approval setting, an accepted swap', () => {
  let swap;

  beforeEach(async () => {
    await updateSettings({ replacementApprovalRequired: true });
    swap = await expectSuccess(postAction(colleague, await proposeSwap(), 'accept'));
  });

  test('waits for an officer', async () => {
    expect(swap.status).toBe('awaiting_approval');
    expect(await listCrewIds()).toEqual([proposer.id, colleague.id]);
  });

  test('keeps waiting when the accept is retried', async () => {
    expect(await expectSuccess(postAction(colleague, swap, 'accept'))).toEqual(swap);
  });

  test.each(['approve', 'refuse'])('is unchanged by a retry of "%s"', async action => {
    const decided = await expectSuccess(postAction(scenario.admin, swap, action));
    expect(await expectSuccess(postAction(scenario.admin, swap, action))).toEqual(decided);
  });

  test('applies once approved', async () => {
    await expectSuccess(postAction(scenario.admin, swap, 'approve'));
    expect(await listCrewIds()).toEqual([colleague.id, proposer.id]);
  });

  test('is checked again on approval', async () => {
    await setAvailability(colleague, TUESDAY.start, TUESDAY.end, false);
    await expectRefusal(
      postAction(scenario.admin, swap, 'approve'),
      409,
      'swap_member_not_eligible',
    );
  });

  test('notifies both members when refused', async () => {
    await expectSuccess(postAction(scenario.admin, swap, 'refuse'));
    expect(await scenario.listNotifiedIds('swap_refused')).toEqual(
      new Set(getIds([proposer, colleague])),
    );
  });

  test("cannot be approved by another station's officer", async () => {
    const { id } = await scenario.addStation();
    const officer = await scenario.addMember({ role: 'officer', stationIds: [id] });
    await expectRefusal(postAction(officer, swap, 'approve'), 403, 'not_permitted');
  });
});
