import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift, addStaffedShift, readShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  ({ admin } = department);
  member = await department.addMember();
});

function patchShift(shift, changes) {
  return admin.patch(`/shifts/${shift.id}`, changes);
}

async function listShiftIds(client, query = '') {
  const { items } = await expectSuccess(client.get(`/shifts?${query}`));
  return items.map(({ id }) => id);
}

async function listAlertKinds() {
  await server.runDueJobs();
  return server.pushGateway.sends
    .filter(({ memberId }) => memberId === member.id)
    .map(({ data }) => data.kind);
}

describe('listing', () => {
  test('a shift belongs to the local date on which it starts', async () => {
    await addShift(department, { start: '2027-01-11T23:00', end: '2027-01-12T07:00' });
    const shift = await addShift(department, {
      start: '2027-01-12T23:00',
      end: '2027-01-13T07:00',
    });

    expect(await listShiftIds(member, 'from=2027-01-12&to=2027-01-12')).toEqual([shift.id]);
  });

  test('stationId filters the list', async () => {
    const station = await department.addStation();
    await addShift(department);
    const shift = await addShift(department, { stationId: station.id });

    expect(await listShiftIds(member, `stationId=${station.id}`)).toEqual([shift.id]);
  });

  test('a row names the crew and the missing skills', async () => {
    const officerSlots = { skill: 'officer', count: 2 };
    await addStaffedShift(department, member, {
      requiredSkills: [officerSlots, { skill: null, count: 1 }],
    });

    const { body } = await member.get('/shifts');

    expect(body.items).toMatchObject([
      {
        filledCount: 1,
        slotCount: 3,
        missingSkills: [officerSlots],
        crew: [{ displayName: 'Léa Tremblay' }],
        isMine: true,
      },
    ]);
  });

  test('upcoming shifts include one in progress, but no ended shift or draft', async () => {
    await addStaffedShift(department, member, {
      start: '2027-01-08T08:00',
      end: '2027-01-08T20:00',
    });
    await addStaffedShift(department, member, { status: 'planned' });
    const { shift } = await addStaffedShift(department, member, {
      start: '2027-01-09T08:00',
      end: '2027-01-09T20:00',
    });

    const { body } = await admin.get(`/members/${member.id}/upcoming-shifts`);

    expect(body).toMatchObject({ totalCount: 1, items: [{ id: shift.id }] });
  });
});

describe('drafts', () => {
  test('a firefighter cannot see a draft', async () => {
    const { shift } = await addStaffedShift(department, member, { status: 'planned' });

    expect(await listShiftIds(member)).toEqual([]);
    expect((await member.get(`/shifts/${shift.id}`)).status).toBe(404);
  });

  test('the crew is alerted only when the draft is published', async () => {
    const { shift } = await addStaffedShift(department, member, { status: 'planned' });
    expect(await listAlertKinds()).toEqual([]);

    await patchShift(shift, { status: 'confirmed' });

    expect(await listAlertKinds()).toEqual(['shift_assigned']);
  });

  test('a draft is never completed', async () => {
    const draft = await addShift(department, { status: 'planned' });
    await addShift(department);

    await server.setClock(draft.end);

    expect((await readShift(admin, draft)).status).toBe('planned');
  });
});

describe('editing', () => {
  test.each([
    ['2027-01-12T08:00', 'shift_ends_before_start'],
    ['2027-01-13T08:01', 'shift_too_long'],
  ])('an end of %s is refused with %s', async (end, code) => {
    const response = await patchShift(await addShift(department), { end });

    expect(response.body).toMatchObject({ status: 400, code });
  });

  test('an edit based on an outdated version is refused', async () => {
    const shift = await addShift(department);
    await patchShift(shift, { name: 'Jour' });

    const response = await patchShift(shift, { date: '2027-01-14', version: shift.version });

    expect(response.body.code).toBe('version_conflict');
  });

  test("an officer cannot edit another station's shift", async () => {
    const officer = await department.addMember({ role: 'officer' });
    const shift = await addShift(department, { stationId: (await department.addStation()).id });

    const response = await officer.patch(`/shifts/${shift.id}`, { status: 'cancelled' });

    expect(response.status).toBe(403);
  });

  test('reducing the slot count removes the vacant slots', async () => {
    const shift = await addShift(department, { requiredSkills: [{ skill: null, count: 3 }] });
    await addAssignment(department, shift, member, { slotId: shift.slots[2].id });

    const { body } = await patchShift(shift, { requiredSkills: [{ skill: null, count: 1 }] });

    expect(body.slots).toEqual([{ ...shift.slots[2], isFilled: true }]);
  });

  test('a staffed slot cannot be removed', async () => {
    const { shift } = await addStaffedShift(department, member);

    const response = await patchShift(shift, { requiredSkills: [{ skill: 'officer', count: 1 }] });

    expect(response.body.code).toBe('slot_in_use');
  });
});

describe('moving', () => {
  test('a move across a clock change keeps the wall-clock times', async () => {
    const shift = await addShift(department, {
      start: '2027-03-10T19:00',
      end: '2027-03-11T07:00',
    });

    const { body } = await patchShift(shift, { date: '2027-03-13' });

    expect(body).toMatchObject({
      start: '2027-03-13T19:00:00-05:00',
      end: '2027-03-14T07:00:00-04:00',
    });
  });

  test('the crew is alerted', async () => {
    const { shift } = await addStaffedShift(department, member);

    await patchShift(shift, { date: '2027-01-14' });

    expect(await listAlertKinds()).toContain('shift_moved');
  });

  test('moving a completed shift into the future reopens it', async () => {
    const { shift } = await addStaffedShift(department, member);
    await expectSuccess(patchShift(shift, { date: '2027-01-05' }));

    const { body } = await patchShift(shift, { date: '2027-01-12' });

    expect(body).toMatchObject({ status: 'confirmed', assignments: [{ status: 'assigned' }] });
  });
});

describe('cancelling', () => {
  test('the assignments are cancelled with the shift', async () => {
    const { shift } = await addStaffedShift(department, member);

    const { body } = await patchShift(shift, { status: 'cancelled' });

    expect(body).toMatchObject({ status: 'cancelled', assignments: [{ status: 'cancelled' }] });
  });

  test('the crew is alerted', async () => {
    const { shift } = await addStaffedShift(department, member);

    await patchShift(shift, { status: 'cancelled' });

    expect(await listAlertKinds()).toContain('shift_cancelled');
  });

  test('a cancelled shift cannot be edited', async () => {
    const shift = await addShift(department);
    await patchShift(shift, { status: 'cancelled' });

    const response = await patchShift(shift, { status: 'confirmed' });

    expect(response.body.code).toBe('shift_cancelled');
  });
});

describe('completion', () => {
  test('a confirmed shift is completed when it ends', async () => {
    const { shift } = await addStaffedShift(department, member);

    await server.setClock(shift.end);

    expect(await readShift(admin, shift)).toMatchObject({
      status: 'completed',
      assignments: [{ status: 'worked', hoursWorked: 12 }],
    });
  });

  test('a postponed shift is completed at its new end only', async () => {
    const shift = await addShift(department);
    const { body: postponed } = await patchShift(shift, { date: '2027-01-14' });

    await server.setClock(shift.end);
    expect((await readShift(admin, shift)).status).toBe('confirmed');

    await server.setClock(postponed.end);
    expect((await readShift(admin, shift)).status).toBe('completed');
  });
});
