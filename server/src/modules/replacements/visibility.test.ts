import { beforeEach, describe, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  getIds,
  PUMP_SLOT,
  runAction,
} from '../../../test/testReplacements.ts';
import { setUpTestServer, TEST_START } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';
import { HOUR_MS } from '../../time/duration.ts';

const REASON = 'Chirurgie';

const server = setUpTestServer();
let scenario, member, unavailableMember, request;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  member = await scenario.addOperator();
  unavailableMember = await scenario.addOperator({ employment: 'part_time' });
  request = await scenario.createRequest({ reason: REASON });
});

describe('the reason', () => {
  test('is shown to the requester and their officers', async () => {
    const officer = await scenario.addMember({ role: 'officer' });
    expect(request.reason).toBe(REASON);
    expect((await scenario.readRequest(request, officer)).reason).toBe(REASON);
  });

  test('is hidden from a candidate', async () => {
    const paths = [
      '/replacements',
      `/replacements/${request.id}`,
      `/shifts/${request.shiftId}/replacements`,
    ];
    const bodies = await Promise.all(paths.map(path => expectSuccess(member.get(path))));
    expect(JSON.stringify(bodies)).not.toContain(REASON);
  });

  test('reaches no notification or email', async () => {
    expect(await scenario.listNotifiedIds('replacement_offered')).toContain(member.id);
    await server.advanceClock(HOUR_MS);
    expect(JSON.stringify([server.pushGateway.sends, server.mailer.messages])).not.toContain(
      REASON,
    );
  });
});

describe('the timeline', () => {
  test('shows an officer each offer with its figures and answer', async () => {
    await runAction(member, request, 'decline');
    const { timeline } = await scenario.readRequest(request);
    expect(timeline[1].offers).toMatchObject([
      {
        memberId: member.id,
        position: 1,
        recentHours: 0,
        answer: 'declined',
        answeredAt: TEST_START,
      },
    ]);
  });

  test('keeps the exclusion reasons that applied at the time', async () => {
    const path = `/members/${unavailableMember.id}`;
    await expectSuccess(scenario.admin.patch(path, { employment: 'full_time' }));
    const { timeline } = await scenario.readRequest(request);
    expect(timeline[1].evaluation.excluded).toContainEqual(
      expect.objectContaining({ memberId: unavailableMember.id, reasons: ['unavailable'] }),
    );
  });

  test('shows a candidate their own position and week', async () => {
    expect(await scenario.readRequest(request, member)).toMatchObject({
      ownRanking: { position: 1 },
      ownWeek: { scheduledHours: 0, addedHours: 12 },
    });
  });

  test('shows an excluded member their own reasons, and no other candidate', async () => {
    const detail = await scenario.readRequest(request, unavailableMember);
    expect(detail.ownExclusionReasons).toEqual(['unavailable']);
    expect(JSON.stringify(detail)).not.toContain(member.id);
  });
});

describe('the list', () => {
  async function listIds(client, query) {
    return getIds((await expectSuccess(client.get(`/replacements?${query}`))).items);
  }

  test('filters by status', async () => {
    await runAction(member, request, 'accept');
    expect(await listIds(member, 'status=filled')).toEqual([request.id]);
    expect(await listIds(member, 'active=true')).toEqual([]);
  });

  test('starts with the offers that the member has to answer', async () => {
    const monday = { start: '2027-01-11T08:00', end: '2027-01-11T20:00', ...PUMP_SLOT };
    const { assignment } = await addStaffedShift(scenario, member, monday);
    const earlierRequest = await scenario.createRequest({ assignmentId: assignment.id }, member);
    expect(await listIds(member, 'active=true')).toEqual([request.id, earlierRequest.id]);
  });

  test("keeps a member's offers under another station's filter", async () => {
    const query = `stationId=${(await scenario.addStation()).id}`;
    expect(await listIds(member, query)).toEqual([request.id]);
    expect(await listIds(unavailableMember, query)).toEqual([]);
  });
});
