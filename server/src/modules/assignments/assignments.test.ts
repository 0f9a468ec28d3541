import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift, addStaffedShift, readShift } from '../../../test/testShifts.ts';
import { runInDepartment } from '../../db/departmentScope.ts';
import { vacateFutureAssignments } from './crewService.ts';

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  ({ admin } = department);
  member = await department.addMember({ skills: ['driver'] });
});

function postAssignment(shift, client = admin) {
  return client.post('/assignments', { shiftId: shift.id, memberId: member.id });
}

function buildTimes(startTime, endTime) {
  return { start: `2027-01-12T${startTime}`, end: `2027-01-12T${endTime}` };
}

describe('overlap', () => {
  test('consecutive shifts are allowed', async () => {
    await addStaffedShift(department, member, buildTimes('08:00', '20:00'));
    const night = await addShift(department, {
      start: '2027-01-12T20:00',
      end: '2027-01-13T08:00',
    });

    expect((await postAssignment(night)).status).toBe(201);
  });

  test('an overlap with the second shift of a day is refused and saves nothing', async () => {
    await addStaffedShift(department, member, buildTimes('08:00', '12:00'));
    await addStaffedShift(department, member, buildTimes('14:00', '18:00'));
    const shift = await addShift(department, buildTimes('16:00', '20:00'));

    const { body } = await postAssignment(shift);

    expect(body).toMatchObject({ status: 409, code: 'assignment_overlap' });
    expect((await readShift(admin, shift)).assignments).toEqual([]);
  });

  test('on-call duty at another station overlaps too', async () => {
    const station = await department.addStation();
    await addStaffedShift(department, member, { stationId: station.id, type: 'on_call' });

    const { body } = await postAssignment(await addShift(department));

    expect(body.code).toBe('assignment_overlap');
  });

  test('of concurrent assignments to overlapping shifts, exactly one succeeds', async () => {
    const shifts = await Promise.all([1, 2, 3, 4].map(() => addShift(department)));

    const responses = await Promise.all(shifts.map(shift => postAssignment(shift)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe('warnings', () => {
  test('a missing skill and missing availability do not block', async () => {
    const { assignment } = await addStaffedShift(department, member, {
      requiredSkills: [{ skill: 'officer', count: 1 }],
    });

    expect(assignment.warnings).toEqual(['missing_skill', 'unavailable']);
  });

  test('the weekly limit warns above 48 hours only', async () => {
    const warnings = [];
    for (const day of [11, 13, 15]) {
      const times = { start: `2027-01-${day}T07:00`, end: `2027-01-${day + 1}T07:00` };
      warnings.push((await addStaffedShift(department, admin, times)).assignment.warnings);
    }

    expect(warnings).toEqual([[], [], ['weekly_limit']]);
  });
});

describe('slots', () => {
  test('without a skill in the request, the member takes a slot that they are qualified for', async () => {
    const requiredSkills = ['officer', null, 'driver'].map(skill => ({ skill, count: 1 }));

    const { assignment } = await addStaffedShift(department, member, { requiredSkills });

    expect(assignment.skill).toBe('driver');
  });

  test('a full shift takes no other member', async () => {
    const { shift } = await addStaffedShift(department, admin);

    expect((await postAssignment(shift)).body.code).toBe('slot_filled');
  });

  test('unassigning frees the slot', async () => {
    const { shift, assignment } = await addStaffedShift(department, admin);

    await expectSuccess(admin.delete(`/assignments/${assignment.id}`));

    expect((await addAssignment(department, shift, member)).slotId).toBe(assignment.slotId);
  });

  test('a cancelled assignment cannot be marked as worked', async () => {
    const { assignment } = await addStaffedShift(department, member);
    await admin.delete(`/assignments/${assignment.id}`);

    const { body } = await admin.patch(`/assignments/${assignment.id}`, { status: 'worked' });

    expect(body.code).toBe('assignment_closed');
  });
});

test('an assigned member is told when and where', async () => {
  await addStaffedShift(department, member);

  await server.runDueJobs();

  expect(server.pushGateway.sends).toMatchObject([
    {
      memberId: member.id,
      body: expect.stringMatching(/mardi 12 janvier, de 8\sh à 20\sh · Caserne 1/),
    },
  ]);
});

test("an officer cannot staff another station's shift", async () => {
  const officer = await department.addMember({
    role: 'officer',
    stationIds: [(await department.addStation()).id],
  });

  expect((await postAssignment(await addShift(department), officer)).status).toBe(403);
});

test("vacating a member's future assignments keeps the one in progress", async () => {
  const { shift } = await addStaffedShift(department, member, {
    start: '2027-01-09T08:00',
    end: '2027-01-09T20:00',
  });
  await addStaffedShift(department, member);

  await runInDepartment(server.dependencies, department.id, context =>
    vacateFutureAssignments(context, member.id),
  );

  const { body } = await admin.get(`/shifts?memberId=${member.id}`);
  expect(body.items).toMatchObject([{ id: shift.id }]);
});
