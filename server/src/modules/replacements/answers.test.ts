import { beforeEach, describe, expect, test, vi } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  postAction,
  PUMP_SLOT,
  runAction,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift, addStaffedShift, readShift } from '../../../test/testShifts.ts';
import { HOUR_MS } from '../../time/duration.ts';

const AFTERNOON = { start: '2027-01-12T12:00', end: '2027-01-12T15:00' };

const server = setUpTestServer();
let scenario, requester, member;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  requester = scenario.requester;
  member = await scenario.addOperator();
});

function addDayShift(assignee, day) {
  const range = { start: `2027-01-${day}T08:00`, end: `2027-01-${day}T20:00` };
  return addStaffedShift(scenario, assignee, { ...range, ...PUMP_SLOT });
}

describe('accepting', () => {
  test("the requester's assignment becomes replaced and the member gets a new one", async () => {
    await runAction(member, await scenario.createRequest(), 'accept');
    const { assignments } = await readShift(scenario.admin, scenario.shift);
    const statuses = Object.fromEntries(assignments.map(row => [row.memberId, row.status]));
    expect(statuses).toEqual({ [requester.id]: 'replaced', [member.id]: 'assigned' });
  });

  test('the requester and the officers are notified', async () => {
    await runAction(member, await scenario.createRequest(), 'accept');
    expect(await scenario.listNotifiedIds('replacement_filled')).toEqual(
      new Set([requester.id, scenario.admin.id]),
    );
  });

  test("the winner's retry succeeds", async () => {
    const request = await scenario.createRequest();
    const filledRequest = await runAction(member, request, 'accept');
    expect(await runAction(member, request, 'accept')).toEqual(filledRequest);
  });

  test('fifty concurrent accepts give one assignment', { timeout: 60_000 }, async () => {
    const members = [member, ...(await scenario.addOperators(49))];
    const request = await scenario.createRequest();
    for (let batchCount = 1; batchCount < 10; batchCount += 1)
      await server.advanceClock(2 * HOUR_MS);
    expect((await scenario.readRequest(request)).offerCount).toBe(50);

    const responses = await Promise.all(members.map(other => postAction(other, request, 'accept')));
    const winner = members[responses.findIndex(({ status }) => status === 200)];
    expect(responses.filter(({ body }) => body.code === 'already_filled')).toHaveLength(49);
    expect(await scenario.listCoverage()).toEqual([[winner.id, '08:00', '20:00']]);
  });

  test('a member at 36 hours who accepts two 12-hour offers at once gets one', async () => {
    for (const day of [10, 11, 13]) await addDayShift(member, day);
    const { assignment } = await addDayShift(requester, 14);
    const requests = [
      await scenario.createRequest(),
      await scenario.createRequest({ assignmentId: assignment.id }),
    ];
    const responses = await Promise.all(requests.map(other => postAction(member, other, 'accept')));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a member who has become ineligible is told why', async () => {
    const request = await scenario.createRequest();
    await addDayShift(member, 12);
    const { body } = await postAction(member, request, 'accept');
    expect(body).toMatchObject({ code: 'not_eligible', parameters: { reason: 'overlap' } });
  });

  test('a member without an offer cannot accept', async () => {
    const request = await scenario.createRequest();
    const response = postAction(await scenario.addOperator(), request, 'accept');
    await expectRefusal(response, 403, 'not_permitted');
  });

  test('an accept after the deadline is refused even before the expiry job runs', async () => {
    const request = await scenario.createRequest();
    vi.setSystemTime(request.deadline);
    await expectRefusal(postAction(member, request, 'accept'), 409, 'replacement_expired');
  });

  test('a member who declined can still accept', async () => {
    const request = await scenario.createRequest();
    await runAction(member, request, 'decline');
    expect(await runAction(member, request, 'accept')).toMatchObject({ filledBy: member.id });
  });
});

describe('a partial replacement', () => {
  test('keeps the slot filled throughout', async () => {
    await runAction(member, await scenario.createRequest(AFTERNOON), 'accept');
    expect(await scenario.listCoverage()).toEqual([
      [requester.id, '08:00', '12:00'],
      [member.id, '12:00', '15:00'],
      [requester.id, '15:00', '20:00'],
    ]);
    expect(await readShift(member, scenario.shift)).toMatchObject({ filledCount: 1 });
  });

  test('of 3 hours inside 12 reports 9 hours and 3 hours', async () => {
    await runAction(member, await scenario.createRequest(AFTERNOON), 'accept');
    await server.setClock(scenario.shift.end);
    const { rows } = await expectSuccess(
      scenario.admin.get('/reports/hours?from=2027-01-12&to=2027-01-12'),
    );
    const hours = Object.fromEntries(rows.map(row => [row.memberId, row.hoursWorked]));
    expect(hours).toMatchObject({ [requester.id]: 9, [member.id]: 3 });
  });

  test('can be requested during the shift', async () => {
    await server.setClock('2027-01-12T09:00:00-05:00');
    expect(await scenario.createRequest(AFTERNOON)).toMatchObject({ status: 'offered' });
  });

  test.each(['2027-01-12T12:00', '2027-01-12T21:00'])('from noon to %s is refused', async end => {
    const response = scenario.postRequest({ ...AFTERNOON, end });
    await expectRefusal(response, 400, 'invalid_replacement_range');
  });
});

describe('claiming a vacant slot', () => {
  const postClaim = (client, { slots }) => client.post(`/slots/${slots[0].id}/claim`);

  test('only an eligible member sees it as claimable', async () => {
    const { id } = await addShift(scenario, PUMP_SLOT);
    const listVacancies = async client =>
      (await expectSuccess(client.get(`/shifts/${id}/replacements`))).vacancies;
    expect(await listVacancies(member)).toMatchObject([{ isClaimable: true }]);
    expect(await listVacancies(requester)).toMatchObject([{ isClaimable: false }]);
  });

  test('assigns the member once, even after a retry', async () => {
    const shift = await addShift(scenario, PUMP_SLOT);
    await expectSuccess(postClaim(member, shift));
    await expectSuccess(postClaim(member, shift));
    expect(await scenario.listCoverage(shift)).toEqual([[member.id, '08:00', '20:00']]);
  });

  test('fills the request that offered the slot', async () => {
    const shift = await addShift(scenario, PUMP_SLOT);
    const { id } = await expectSuccess(
      scenario.admin.post('/replacements', { slotId: shift.slots[0].id }),
    );
    expect(await expectSuccess(postClaim(member, shift))).toMatchObject({ id, status: 'filled' });
  });

  test('is refused once another member has it', async () => {
    const shift = await addShift(scenario, PUMP_SLOT);
    await expectSuccess(postClaim(member, shift));
    await expectRefusal(postClaim(await scenario.addOperator(), shift), 409, 'already_filled');
  });

  test('is refused to an ineligible member', async () => {
    const shift = await addShift(scenario, PUMP_SLOT);
    await expectRefusal(postClaim(scenario.admin, shift), 409, 'not_eligible');
  });

  test('is refused on a draft', async () => {
    const shift = await addShift(scenario, { ...PUMP_SLOT, status: 'planned' });
    await expectRefusal(postClaim(member, shift), 409, 'shift_not_replaceable');
  });
});
