import { expectSuccess } from './testDepartment.ts';

/** By default Tuesday 2027-01-12, 08:00 to 20:00, with one slot that requires no skill. */
export function addShift({ admin, stationId }, fields = {}) {
  return expectSuccess(
    admin.post('/shifts', {
      stationId,
      start: '2027-01-12T08:00',
      end: '2027-01-12T20:00',
      requiredSkills: [{ skill: null, count: 1 }],
      ...fields,
    }),
  );
}

/** Returns the block's first segment, which has one slot that requires no skill. */
export function addOnCallBlock({ admin, stationId }, times) {
  const requiredSkills = [{ skill: null, count: 1 }];
  return expectSuccess(admin.post('/on-call-blocks', { stationId, requiredSkills, ...times }));
}

export function addAssignment({ admin }, shift, member, fields = {}) {
  return expectSuccess(
    admin.post('/assignments', { shiftId: shift.id, memberId: member.id, ...fields }),
  );
}

/** Adds a shift and assigns `member` to it. */
export async function addStaffedShift(department, member, fields = {}) {
  const shift = await addShift(department, fields);
  return { shift, assignment: await addAssignment(department, shift, member) };
}

export function addShiftTemplate({ admin, stationId }, fields = {}) {
  return expectSuccess(
    admin.post('/shift-templates', {
      stationId,
      name: 'Jour',
      startTime: '06:00',
      durationHours: 12,
      requiredSkills: [
        { skill: 'officer', count: 1 },
        { skill: 'firefighter_1', count: 3 },
      ],
      ...fields,
    }),
  );
}

export function readShift(client, shift) {
  return expectSuccess(client.get(`/shifts/${shift.id}`));
}
