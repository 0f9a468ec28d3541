import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import {
  createReplacementScenario,
  postAction,
  setAvailability,
} from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift } from '../../../test/testShifts.ts';
import { HOUR_MS } from '../../time/duration.ts';

const MAX_WEEKLY_HOURS = 24;
const MONDAY_MS = Date.parse('2027-01-11T00:00:00-05:00');
const OPERATION_WEIGHTS = { assign: 7, request: 6, accept: 6, move: 4, cancel: 1, deactivate: 1 };

const server = setUpTestServer();

/** Twelve hours from a multiple of six hours after Monday 00:00, always inside one week. */
function buildRange(index) {
  const startMs = MONDAY_MS + (index % 12) * 6 * HOUR_MS;
  return { start: new Date(startMs), end: new Date(startMs + 12 * HOUR_MS) };
}

const pickItem = (items, index) => items[index % items.length];
const rangesOverlap = (first, second) => first.start < second.end && second.start < first.end;

async function createModel() {
  const scenario = await createReplacementScenario(server);
  await expectSuccess(
    scenario.admin.patch('/departments/current', { maxWeeklyHours: MAX_WEEKLY_HOURS }),
  );
  const availableUntil = new Date(MONDAY_MS + 36 * HOUR_MS);
  const partTimer = {
    ...(await scenario.addOperator({ employment: 'part_time' })),
    availableUntil,
  };
  await setAvailability(partTimer, new Date(MONDAY_MS), availableUntil);
  const members = [
    scenario.requester,
    partTimer,
    ...(await scenario.addOperators(3)),
    await scenario.addOperator({ skills: [] }),
    await scenario.addOperator({ stationIds: [(await scenario.addStation()).id] }),
  ];
  const requiredSkills = [{ skill: 'pump_operator', count: 2 }];
  const addedShifts = await Promise.all(
    [0, 1, 3, 8].map(index => addShift(scenario, { ...buildRange(index), requiredSkills })),
  );
  return { ...scenario, members, shifts: [scenario.shift, ...addedShifts], offerIds: new Set() };
}

/** Reads the tables directly, in an order that does not depend on generated ids. */
async function readState({ id }) {
  const selectRows = async text => (await server.dependencies.database.pool.query(text, [id])).rows;
  return {
    assignments: await selectRows(`
      SELECT a.* FROM assignments a JOIN members m ON m.id = a.member_id
      WHERE a.department_id = $1 AND status IN ('assigned', 'worked') ORDER BY start, hire_date`),
    offers: await selectRows(`
      SELECT o.id, o.request_id, o.member_id, r.start, r."end", m.active
      FROM replacement_offers o
      JOIN replacement_requests r ON r.id = o.request_id
      JOIN members m ON m.id = o.member_id
      JOIN members requester ON requester.id = r.requester_id
      WHERE o.department_id = $1 AND r.status = 'offered' AND NOT o.withdrawn
      ORDER BY r.start, requester.hire_date, m.hire_date`),
  };
}

/** Returns undefined when the state has nothing that the operation applies to. */
function sendOperation({ admin, members, shifts }, state, { name, index, otherIndex }) {
  const shiftId = pickItem(shifts, index).id;
  const memberId = pickItem(members, otherIndex).id;
  const assignment = pickItem(state.assignments, index);
  const offer = pickItem(state.offers, index);
  const recipient = members.find(({ id }) => id === offer?.member_id);
  return {
    assign: () => admin.post('/assignments', { shiftId, memberId }),
    move: () => admin.patch(`/shifts/${shiftId}`, buildRange(otherIndex)),
    cancel: () => admin.patch(`/shifts/${shiftId}`, { status: 'cancelled' }),
    request: () => assignment && admin.post('/replacements', { assignmentId: assignment.id }),
    accept: () => offer && postAction(recipient, { id: offer.request_id }, 'accept'),
    deactivate: () => admin.post(`/members/${memberId}/deactivate`),
  }[name]();
}

function listOverlaps(assignments, column) {
  return assignments.filter(first =>
    assignments.some(
      second =>
        first !== second && first[column] === second[column] && rangesOverlap(first, second),
    ),
  );
}

function isEligible({ members, stationId }, assignments, offer) {
  const member = members.find(({ id }) => id === offer.member_id);
  const ownAssignments = assignments.filter(row => row.member_id === member.id);
  const totalMs = [offer, ...ownAssignments].reduce((sum, row) => sum + (row.end - row.start), 0);
  return (
    member.stationIds.includes(stationId) &&
    member.skills.includes('pump_operator') &&
    (member.employment === 'full_time' || offer.end <= member.availableUntil) &&
    !ownAssignments.some(assignment => rangesOverlap(assignment, offer)) &&
    totalMs <= MAX_WEEKLY_HOURS * HOUR_MS
  );
}

function expectInvariants(model, { assignments, offers }) {
  const newOffers = offers.filter(({ id }) => !model.offerIds.has(id));
  for (const { id } of newOffers) model.offerIds.add(id);
  expect(listOverlaps(assignments, 'member_id')).toEqual([]);
  expect(listOverlaps(assignments, 'slot_id')).toEqual([]);
  expect(newOffers.filter(offer => !isEligible(model, assignments, offer))).toEqual([]);
  expect(offers.filter(({ active }) => !active)).toEqual([]);
}

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  index: fc.nat(419),
  otherIndex: fc.nat(419),
});

test(
  'random operations give no overlap, no slot filled twice and no offer to an ineligible member',
  { timeout: 180_000 },
  async () => {
    const succeededNames = new Set();
    const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 30, maxLength: 40 });
    const property = fc.asyncProperty(sequenceArbitrary, async operations => {
      const model = await createModel();
      let state = await readState(model);
      for (const operation of operations) {
        const response = await sendOperation(model, state, operation);
        if (!response) continue;
        expect(response.status, response.text).toBeLessThan(500);
        if (response.ok) succeededNames.add(operation.name);
        state = await readState(model);
        expectInvariants(model, state);
      }
    });
    await fc.assert(property, { seed: 20270112, numRuns: 12, endOnFailure: true });
    expect(succeededNames).toEqual(new Set(Object.keys(OPERATION_WEIGHTS)));
  },
);
