import { beforeEach, describe, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import { createReplacementScenario, PUMP_SLOT, runAction } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift, addStaffedShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let scenario, admin, member;

beforeEach(async () => {
  scenario = await createReplacementScenario(server);
  admin = scenario.admin;
  member = await scenario.addOperator();
});

function updateShift(changes, shift = scenario.shift) {
  return expectSuccess(admin.patch(`/shifts/${shift.id}`, changes));
}

async function offerVacantSlot() {
  const shift = await addShift(scenario, PUMP_SLOT);
  const request = await expectSuccess(admin.post('/replacements', { slotId: shift.slots[0].id }));
  return { shift, request };
}

test.each([
  [
    'its shift is cancelled',
    () => admin.patch(`/shifts/${scenario.shift.id}`, { status: 'cancelled' }),
  ],
  ['the requester is unassigned', () => admin.delete(`/assignments/${scenario.assignment.id}`)],
  [
    'the requester is deactivated',
    () => admin.post(`/members/${scenario.requester.id}/deactivate`),
  ],
])('a request is cancelled when %s', async (_cause, sendChange) => {
  const request = await scenario.createRequest();
  await expectSuccess(sendChange());
  expect(await scenario.readRequest(request)).toMatchObject({ status: 'cancelled' });
});

test('a request is cancelled when its vacant slot is removed', async () => {
  const { shift, request } = await offerVacantSlot();
  await updateShift({ requiredSkills: [{ skill: 'officer', count: 1 }] }, shift);
  expect(await scenario.readRequest(request)).toMatchObject({ status: 'cancelled' });
});

test('assigning a member to an offered slot fills the request', async () => {
  const { shift, request } = await offerVacantSlot();
  await addAssignment(scenario, shift, member);
  expect(await scenario.readRequest(request)).toMatchObject({
    status: 'filled',
    filledBy: member.id,
  });
});

test("a deactivated member's offer is withdrawn", async () => {
  const request = await scenario.createRequest();
  await expectSuccess(admin.post(`/members/${member.id}/deactivate`));
  await server.runDueJobs();
  expect(await scenario.readRequest(request)).toMatchObject({ status: 'open', offeredTo: [] });
});

describe('moving the shift', () => {
  test('offers it again to a member who had declined', async () => {
    const request = await scenario.createRequest();
    await runAction(member, request, 'decline');
    await updateShift({ date: '2027-01-14' });
    expect(await scenario.readRequest(request, member)).toMatchObject({
      start: '2027-01-14T08:00:00-05:00',
      ownOffer: 'pending',
    });
  });

  test('withdraws the offer of a member who is busy at the new time', async () => {
    await addStaffedShift(scenario, member, { start: '2027-01-14T08:00', end: '2027-01-14T12:00' });
    const request = await scenario.createRequest();
    await updateShift({ date: '2027-01-14' });
    expect(await scenario.readRequest(request)).toMatchObject({ status: 'open', offeredTo: [] });
  });

  test('keeps the request active past its former deadline', async () => {
    const request = await scenario.createRequest();
    await updateShift({ date: '2027-01-14' });
    await server.setClock(request.deadline);
    expect(await scenario.readRequest(request)).toMatchObject({ status: 'offered' });
  });

  test('keeps the hours of a partial request that the shift still covers', async () => {
    const request = await scenario.createRequest({ end: '2027-01-12T12:00' });
    await updateShift({ start: '2027-01-12T10:00', end: '2027-01-12T22:00' });
    expect(await scenario.readRequest(request)).toMatchObject({
      start: '2027-01-12T10:00:00-05:00',
      end: '2027-01-12T12:00:00-05:00',
    });
  });
});
