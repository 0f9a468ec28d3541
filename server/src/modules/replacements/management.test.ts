import { beforeEach, describe, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  expectRefusal,
  postAction,
  PUMP_SLOT,
  runAction,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift, addStaffedShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let scenario, requester, officer, member;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  requester = scenario.requester;
  officer = await scenario.addMember({ role: 'officer' });
  member = await scenario.addOperator();
});

test('a member is notified of a request that an officer files for them', async () => {
  await scenario.createRequest({}, officer);
  expect(await scenario.listNotifiedIds('replacement_filed')).toEqual(new Set([requester.id]));
});

test('an offered vacant slot goes to the member who accepts', async () => {
  const shift = await addShift(scenario, PUMP_SLOT);
  const request = await expectSuccess(officer.post('/replacements', { slotId: shift.slots[0].id }));
  await runAction(member, request, 'accept');
  expect(await scenario.listCoverage(shift)).toEqual([[member.id, '08:00', '20:00']]);
});

test('the officer who offers a vacant slot gets no offer', async () => {
  const eligibleOfficer = await scenario.addOperator({ role: 'officer' });
  const { slots } = await addShift(scenario, PUMP_SLOT);
  const request = await expectSuccess(
    eligibleOfficer.post('/replacements', { slotId: slots[0].id }),
  );
  expect(request.offeredTo).toEqual([member.id]);
});

test('a vacant slot gives the reason why the member cannot claim it', async () => {
  const partTimer = await scenario.addOperator({ employment: 'part_time' });
  const { id } = await addShift(scenario, PUMP_SLOT);
  const { vacancies } = await expectSuccess(partTimer.get(`/shifts/${id}/replacements`));
  expect(vacancies).toMatchObject([{ isClaimable: false, ownExclusionReasons: ['unavailable'] }]);
});

test('a filled slot cannot be offered', async () => {
  const response = officer.post('/replacements', { slotId: scenario.assignment.slotId });
  await expectRefusal(response, 409, 'nothing_to_replace');
});

test("widening lets another station's member accept", async () => {
  const neighbor = await scenario.addOperator({ stationIds: [(await scenario.addStation()).id] });
  const request = await scenario.createRequest();
  expect((await runAction(officer, request, 'widen')).offeredTo).toEqual([member.id, neighbor.id]);
  expect(await runAction(neighbor, request, 'accept')).toMatchObject({ status: 'filled' });
});

test.each(['approve', 'widen', 'withdraw', 'reverse', 'assign'])(
  "another station's officer cannot %s",
  async action => {
    const stationIds = [(await scenario.addStation()).id];
    const otherOfficer = await scenario.addMember({ role: 'officer', stationIds });
    const request = await scenario.createRequest();
    const response = postAction(otherOfficer, request, action, { memberId: member.id });
    await expectRefusal(response, 403, 'not_permitted');
  },
);

describe('withdrawing', () => {
  test('ends the offers', async () => {
    const request = await scenario.createRequest();
    await runAction(requester, request, 'withdraw');
    await expectRefusal(postAction(member, request, 'accept'), 409, 'replacement_cancelled');
  });

  test('stops the delivery of the offer alerts', async () => {
    await runAction(requester, await scenario.createRequest(), 'withdraw');
    expect(await scenario.listNotifiedIds('replacement_offered')).toEqual(new Set());
  });

  test('is refused to a candidate', async () => {
    const response = postAction(member, await scenario.createRequest(), 'withdraw');
    await expectRefusal(response, 403, 'not_permitted');
  });
});

describe('with approval required', () => {
  beforeEach(async () => {
    await expectSuccess(
      scenario.admin.patch('/departments/current', { replacementApprovalRequired: true }),
    );
  });

  test('officers are alerted and no offer goes out', async () => {
    await scenario.createRequest();
    expect(await scenario.listNotifiedIds('replacement_approval')).toContain(officer.id);
    expect(await scenario.listNotifiedIds('replacement_offered')).toEqual(new Set());
  });

  test('approving sends the offers', async () => {
    const request = await runAction(officer, await scenario.createRequest(), 'approve');
    expect(request).toMatchObject({ status: 'offered', offeredTo: [member.id] });
  });

  test('a request that an officer files needs no approval', async () => {
    expect(await scenario.createRequest({}, officer)).toMatchObject({ status: 'offered' });
  });
});

describe('assigning directly', () => {
  const postAssignee = (request, { id }) =>
    postAction(officer, request, 'assign', { memberId: id });

  test('fills the request, even with a member who is not eligible', async () => {
    const request = await expectSuccess(postAssignee(await scenario.createRequest(), officer));
    expect(request).toMatchObject({ status: 'filled', filledBy: officer.id });
  });

  test('succeeds again when it is retried', async () => {
    const request = await expectSuccess(postAssignee(await scenario.createRequest(), member));
    expect(await expectSuccess(postAssignee(request, member))).toEqual(request);
  });

  test('is blocked by an overlap', async () => {
    await addStaffedShift(scenario, member);
    const response = postAssignee(await scenario.createRequest(), member);
    await expectRefusal(response, 409, 'assignment_overlap');
  });

  test('works after the request has expired', async () => {
    const request = await scenario.createRequest();
    await server.setClock(request.deadline);
    await expectSuccess(postAssignee(request, member));
    expect(await scenario.listCoverage()).toEqual([[member.id, '08:00', '20:00']]);
  });

  test('is refused after expiry when the requester has left the shift', async () => {
    const request = await scenario.createRequest();
    await server.setClock(request.deadline);
    await expectSuccess(officer.delete(`/assignments/${scenario.assignment.id}`));
    await expectRefusal(postAssignee(request, member), 409, 'nothing_to_replace');
  });
});

describe('reversing', () => {
  test('succeeds again when it is retried', async () => {
    const request = await fillRequest({});
    const reversed = await runAction(officer, request, 'reverse');
    expect(await runAction(officer, request, 'reverse')).toEqual(reversed);
  });

  const fillRequest = async fields =>
    runAction(member, await scenario.createRequest(fields), 'accept');

  test.each([
    ['whole', {}],
    ['partial', { start: '2027-01-12T12:00', end: '2027-01-12T15:00' }],
  ])('a %s replacement gives the requester one assignment again', async (_name, fields) => {
    await runAction(officer, await fillRequest(fields), 'reverse');
    expect(await scenario.listCoverage()).toEqual([[requester.id, '08:00', '20:00']]);
  });

  test('notifies both members', async () => {
    await runAction(officer, await fillRequest({}), 'reverse');
    expect(await scenario.listNotifiedIds('replacement_reversed')).toEqual(
      new Set([requester.id, member.id]),
    );
  });

  test('changes nothing when the requester has taken an overlapping shift', async () => {
    const request = await fillRequest({});
    await addStaffedShift(scenario, requester);
    await expectRefusal(postAction(officer, request, 'reverse'), 409, 'assignment_overlap');
    expect(await scenario.listCoverage()).toEqual([[member.id, '08:00', '20:00']]);
  });

  test('is refused once the shift is worked', async () => {
    const request = await fillRequest({});
    await server.setClock(scenario.shift.end);
    await expectRefusal(postAction(officer, request, 'reverse'), 409, 'replacement_not_reversible');
  });
});
