import { PRIVATE_TEXT } from './accessRules.ts';

/** The shift has a second slot, which stays vacant. */
async function addStaffedShift(officer, date, memberId) {
  const shift = await officer.post('/shifts', {
    stationId: officer.stationIds[0],
    start: `${date}T08:00`,
    end: `${date}T16:00`,
    requiredSkills: ['firefighter_1', 'officer'].map(skill => ({ skill, count: 1 })),
  });
  const fields = { shiftId: shift.id, memberId, skill: 'firefighter_1' };
  const assignment = await officer.create('/assignments', fields);
  return { shift: shift.id, slot: shift.slots[1].id, assignment };
}

export async function addShiftRecords({ officer, firefighter }, ids) {
  const replacement = await officer.create('/replacements', {
    assignmentId: (await addStaffedShift(officer, '2027-10-12', ids.member)).assignment,
    reason: PRIVATE_TEXT,
    preferredMemberId: officer.id,
  });
  await officer.patch(`/assignments/${ids.workedAssignment}`, {
    hoursWorked: 3,
    overrideReason: PRIVATE_TEXT,
  });
  return {
    ...(await addStaffedShift(officer, '2027-10-19', ids.member)),
    replacement,
    alert: (await officer.get('/alerts')).items[0].id,
    leave: await firefighter.create('/leaves', {
      startsOn: '2027-11-01',
      endsOn: '2027-11-02',
      reason: PRIVATE_TEXT,
    }),
  };
}

export async function addSwapRecords({ admin, officer, prevention }) {
  const offered = await addStaffedShift(officer, '2027-09-07', admin.id);
  const requested = await addStaffedShift(officer, '2027-09-14', officer.id);
  const proposeSwap = ({ assignment }) =>
    admin.create('/swaps', {
      offeredAssignmentId: offered.assignment,
      requestedAssignmentId: assignment,
    });

  const acceptedSwap = await proposeSwap(
    await addStaffedShift(officer, '2027-09-21', prevention.id),
  );
  await admin.patch('/departments/current', { replacementApprovalRequired: true });
  await prevention.post(`/swaps/${acceptedSwap}/accept`);
  await admin.patch('/departments/current', { replacementApprovalRequired: false });
  return {
    acceptedSwap,
    swap: await proposeSwap(requested),
    offeredAssignment: requested.assignment,
    requestedAssignment: (await addStaffedShift(officer, '2027-09-28', admin.id)).assignment,
  };
}

export async function addPlanningRecords({ officer }, { station: stationId }) {
  const period = { stationId, from: '2027-12-04', to: '2027-12-05' };
  await officer.post('/planning/shifts', period);
  return {
    run: (await officer.get(`/planning/status?${new URLSearchParams(period)}`)).lastRun.id,
    template: await officer.create('/shift-templates', {
      stationId,
      name: 'Soir',
      startTime: '18:00',
      durationHours: 4,
      requiredSkills: [{ skill: null, count: 1 }],
    }),
    team: await officer.create('/teams', { stationId, name: 'Équipe Z', memberIds: [] }),
  };
}
