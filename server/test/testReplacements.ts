import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createTestDepartment, expectSuccess } from './testDepartment.ts';
import { addStaffedShift, readShift } from './testShifts.ts';

export const PUMP_SLOT = { requiredSkills: [{ skill: 'pump_operator', count: 1 }] };

export function setAvailability(member, start, end, available = true) {
  const entry = { start, end, available, weeklyRepeat: false, editedAt: new Date().toISOString() };
  return expectSuccess(member.put(`/availability/${randomUUID()}`, entry));
}

export async function expectRefusal(request, status, code) {
  expect((await request).body).toMatchObject({ status, code });
}

/** `requester` fills the only slot of Tuesday 2027-01-12, 08:00 to 20:00, which requires a skill. */
export async function createReplacementScenario(server) {
  const department = await createTestDepartment(server);
  const { admin } = department;
  let hireYear = 1950;

  /** A qualified full-time member. Each one ranks after those added before. */
  function addOperator(fields = {}) {
    hireYear += 1;
    return department.addMember({
      employment: 'full_time',
      skills: ['pump_operator'],
      hireDate: `${hireYear}-01-01`,
      ...fields,
    });
  }

  const requester = await addOperator();
  const { shift, assignment } = await addStaffedShift(department, requester, PUMP_SLOT);
  const postRequest = (fields = {}, client = requester) =>
    client.post('/replacements', { assignmentId: assignment.id, ...fields });

  return {
    ...department,
    requester,
    shift,
    assignment,
    addOperator,
    addOperators: count => Promise.all(Array.from({ length: count }, () => addOperator())),
    postRequest,
    createRequest: (fields = {}, client = requester) => expectSuccess(postRequest(fields, client)),
    readRequest: ({ id }, client = admin) => expectSuccess(client.get(`/replacements/${id}`)),

    /** `[memberId, startTime, endTime]` for each assignment that fills a slot. */
    async listCoverage(target = shift) {
      const { assignments } = await readShift(admin, target);
      return assignments
        .filter(({ status }) => status === 'assigned' || status === 'worked')
        .sort((first, second) => first.start.localeCompare(second.start))
        .map(({ memberId, start, end }) => [memberId, start.slice(11, 16), end.slice(11, 16)]);
    },

    /** Runs the due jobs, and returns the members who were sent a notification of `kind`. */
    async listNotifiedIds(kind) {
      await server.runDueJobs();
      const sends = server.pushGateway.sends.filter(({ data }) => data.kind === kind);
      return new Set(sends.map(({ memberId }) => memberId));
    },
  };
}

export function postAction(client, { id }, action, body?) {
  return client.post(`/replacements/${id}/${action}`, body);
}

export function runAction(client, request, action, body?) {
  return expectSuccess(postAction(client, request, action, body));
}

export function getIds(members) {
  return members.map(({ id }) => id);
}
