import { beforeEach, describe, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  getIds,
  runAction,
  setAvailability,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';
import { HOUR_MS, MINUTE_MS } from '../../time/duration.ts';

const server = setUpTestServer();
let scenario;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
});

async function countOffersAfter(request, milliseconds) {
  await server.advanceClock(milliseconds);
  return (await scenario.readRequest(request)).offerCount;
}

describe('requesting', () => {
  test('only the available part-time member is notified', async () => {
    const available = await scenario.addOperator({ employment: 'part_time' });
    await scenario.addOperator({ employment: 'part_time' });
    await setAvailability(available, '2027-01-12T08:00', '2027-01-12T20:00');

    expect(await scenario.createRequest()).toMatchObject({ status: 'offered' });
    expect(await scenario.listNotifiedIds('replacement_offered')).toEqual(new Set([available.id]));
  });

  test('two requests for one assignment give one request', async () => {
    const [first, second] = await Promise.all([scenario.createRequest(), scenario.createRequest()]);
    expect(second.id).toBe(first.id);
  });

  test("a firefighter cannot file for a colleague's assignment", async () => {
    await expectRefusal(
      scenario.postRequest({}, await scenario.addOperator()),
      403,
      'not_permitted',
    );
  });

  test('a request needs an assignment or a slot', async () => {
    await expectRefusal(scenario.postRequest({ assignmentId: undefined }), 400, 'invalid_request');
  });

  test('a shift that has started cannot be replaced whole', async () => {
    await server.setClock('2027-01-12T09:00:00-05:00');
    await expectRefusal(scenario.postRequest(), 409, 'replacement_started');
  });

  test.each([
    ['06:00', '07:00'],
    ['06:01', '08:00'],
  ])('a request at %s for 08:00 has its deadline at %s', async (time, expected) => {
    await server.setClock(`2027-01-12T${time}:00-05:00`);
    expect((await scenario.createRequest()).deadline).toBe(`2027-01-12T${expected}:00-05:00`);
  });

  test.each(['2027-01-09T08:00', '2027-01-12T08:01'])(
    'the deadline %s is refused',
    async deadline => {
      await expectRefusal(scenario.postRequest({ deadline }), 400, 'invalid_replacement_deadline');
    },
  );
});

describe('batches', () => {
  test('the first five in the ranking get the offer', async () => {
    const members = await scenario.addOperators(6);
    const { offeredTo } = await scenario.readRequest(await scenario.createRequest());
    expect(offeredTo).toEqual(getIds(members.slice(0, 5)));
  });

  test('five more members get the offer every two hours', async () => {
    await scenario.addOperators(11);
    const request = await scenario.createRequest();
    expect(await countOffersAfter(request, 2 * HOUR_MS - MINUTE_MS)).toBe(5);
    expect(await countOffersAfter(request, MINUTE_MS)).toBe(10);
    expect(await countOffersAfter(request, 2 * HOUR_MS)).toBe(11);
  });

  test.each([
    ['10:30', 30],
    ['09:12', 5],
  ])('three batches due by %s are %i minutes apart', async (time, intervalMinutes) => {
    await scenario.addOperators(11);
    const request = await scenario.createRequest({ deadline: `2027-01-09T${time}` });
    expect(await countOffersAfter(request, (intervalMinutes - 1) * MINUTE_MS)).toBe(5);
    expect(await countOffersAfter(request, MINUTE_MS)).toBe(10);
    expect(await countOffersAfter(request, intervalMinutes * MINUTE_MS)).toBe(11);
  });

  test('the next batch goes out as soon as everyone has declined', async () => {
    const members = await scenario.addOperators(6);
    const request = await scenario.createRequest();
    const offerCounts = [];
    for (const member of members.slice(0, 5)) {
      offerCounts.push((await runAction(member, request, 'decline')).offerCount);
    }
    expect(offerCounts).toEqual([5, 5, 5, 5, 6]);
  });

  test('a later batch skips a member who has become ineligible', async () => {
    const members = await scenario.addOperators(6);
    const request = await scenario.createRequest();
    await addStaffedShift(scenario, members[5]);
    expect(await countOffersAfter(request, 2 * HOUR_MS)).toBe(5);
  });

  test('a named colleague gets the offer before the others', async () => {
    const [other, colleague] = await scenario.addOperators(2);
    const request = await scenario.createRequest({ preferredMemberId: colleague.id });
    expect((await scenario.readRequest(request)).offeredTo).toEqual([colleague.id]);
    await runAction(colleague, request, 'decline');
    expect((await scenario.readRequest(request)).offeredTo).toEqual([colleague.id, other.id]);
  });

  test('naming an ineligible colleague is refused', async () => {
    const response = scenario.postRequest({ preferredMemberId: scenario.admin.id });
    await expectRefusal(response, 409, 'colleague_not_eligible');
  });
});

describe('without a candidate', () => {
  test('the request stays open and the officers are alerted', async () => {
    const officer = await scenario.addMember({ role: 'officer' });
    expect(await scenario.createRequest()).toMatchObject({ status: 'open' });
    expect(await scenario.listNotifiedIds('replacement_unmatched')).toContain(officer.id);
  });

  test('the request is open again once every candidate has declined', async () => {
    const member = await scenario.addOperator();
    const request = await scenario.createRequest();
    expect(await runAction(member, request, 'decline')).toMatchObject({ status: 'open' });
  });

  test('a member who becomes available gets the offer', async () => {
    const member = await scenario.addOperator({ employment: 'part_time' });
    await scenario.createRequest();
    await server.runDueJobs();
    await setAvailability(member, '2027-01-12T08:00', '2027-01-12T20:00');
    expect(await scenario.listNotifiedIds('replacement_offered')).toEqual(new Set([member.id]));
  });

  test('a member who is removed from an overlapping shift gets the offer', async () => {
    const member = await scenario.addOperator();
    const { assignment } = await addStaffedShift(scenario, member);
    await scenario.createRequest();
    await server.runDueJobs();
    await expectSuccess(scenario.admin.delete(`/assignments/${assignment.id}`));
    expect(await scenario.listNotifiedIds('replacement_offered')).toEqual(new Set([member.id]));
  });

  test('a rematch that finds nobody adds nothing to the timeline', async () => {
    const request = await scenario.createRequest();
    await setAvailability(scenario.admin, '2027-01-20T08:00', '2027-01-20T20:00', false);
    await server.runDueJobs();
    const { timeline } = await scenario.readRequest(request);
    expect(timeline.map(({ kind }) => kind)).toEqual(['created', 'no_candidate']);
  });
});

describe('at the deadline', () => {
  let request;

  beforeEach(async () => {
    await scenario.addOperator();
    request = await scenario.createRequest();
    await server.setClock(request.deadline);
  });

  test('the request expires and the officers are alerted', async () => {
    expect(await scenario.readRequest(request)).toMatchObject({ status: 'expired' });
    expect(await scenario.listNotifiedIds('replacement_expired')).toContain(scenario.admin.id);
  });

  test('the requester keeps the shift', async () => {
    expect(await scenario.listCoverage()).toEqual([[scenario.requester.id, '08:00', '20:00']]);
  });
});
