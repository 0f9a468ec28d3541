import { beforeEach, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import { createPlanningDepartment, listCrewIds } from '../../../test/testPlanning.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addStaffedShift, readShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department;

beforeEach(async () => {
  department = await createPlanningDepartment(server);
});

async function repeatOnMondays() {
  const template = await department.addTemplate();
  await department.addRotation('weekly', [template], [], { weekdays: [1] });
  return template;
}

async function addTwentyFourHourRotation(firstTeamMembers = [], templateFields = {}) {
  const fields = { startTime: '07:00', durationHours: 24, ...templateFields };
  const teams = [
    await department.addTeam('A', firstTeamMembers),
    ...(await department.addEmptyTeams('B', 'C', 'D')),
  ];
  await department.addRotation('twenty_four_hour', [await department.addTemplate(fields)], teams);
  return teams;
}

function expectContinuousCoverage(shifts) {
  expect(shifts.slice(1).map(({ start }) => start)).toEqual(
    shifts.slice(0, -1).map(({ end }) => end),
  );
}

test('the 28-day preset covers every day exactly once across both clock changes of 2027', async () => {
  const dates = { from: '2027-03-01', to: '2027-11-30' };
  await addTwentyFourHourRotation();

  await department.generateShifts(dates);

  const shifts = await department.listShifts(dates);
  const shiftsByDate = new Map(shifts.map(shift => [shift.start.slice(0, 10), shift]));
  expect([shifts.length, shiftsByDate.size]).toEqual([275, 275]);
  expectContinuousCoverage(shifts);
  expect(shiftsByDate.get('2027-03-13')).toMatchObject({
    start: '2027-03-13T07:00:00-05:00',
    end: '2027-03-14T07:00:00-04:00',
  });
  expect(shiftsByDate.get('2027-11-06')).toMatchObject({
    start: '2027-11-06T07:00:00-04:00',
    end: '2027-11-07T07:00:00-05:00',
  });
});

test('the first team of the 28-day preset works days 1, 4, 12, 14, 17, 20 and 23', async () => {
  await addTwentyFourHourRotation();

  await department.generateShifts();

  const shifts = (await department.listShifts()).filter(({ teamName }) => teamName === 'A');
  expect(shifts.map(({ start }) => Number(start.slice(8, 10)))).toEqual([1, 4, 12, 14, 17, 20, 23]);
});

test('the 10/14 preset covers every hour once', async () => {
  const day = await department.addTemplate({ startTime: '07:00', durationHours: 10 });
  const night = await department.addTemplate({ startTime: '17:00', durationHours: 14 });
  const teams = await department.addEmptyTeams('A', 'B', 'C', 'D');
  await department.addRotation('ten_fourteen', [day, night], teams);

  await department.generateShifts();

  const shifts = await department.listShifts();
  expect(shifts).toHaveLength(56);
  expectContinuousCoverage(shifts);
});

test('concurrent generations create each shift once', async () => {
  await repeatOnMondays();

  await Promise.all([department.generateShifts(), department.generateShifts()]);

  expect(await department.listShifts()).toHaveLength(4);
});

test('generating again keeps moves, cancellations and removed members', async () => {
  const { admin } = department;
  await addTwentyFourHourRotation([await department.addFullTimer()]);
  await department.generateShifts();
  const [staffed, moved, cancelled] = await department.listShifts();
  const [assignment] = (await readShift(admin, staffed)).assignments;
  await expectSuccess(admin.delete(`/assignments/${assignment.id}`));
  await expectSuccess(admin.patch(`/shifts/${moved.id}`, { date: '2027-04-15' }));
  await expectSuccess(admin.patch(`/shifts/${cancelled.id}`, { status: 'cancelled' }));
  const editedShifts = await department.listShifts();

  await department.generateShifts();

  expect(await department.listShifts()).toEqual(editedShifts);
});

test('each team member gets a slot whose skill they hold', async () => {
  const versatile = await department.addFullTimer({ skills: ['firefighter_1', 'officer'] });
  const firefighter = await department.addFullTimer({ skills: ['firefighter_1'] });
  const requiredSkills = ['firefighter_1', 'officer'].map(skill => ({ skill, count: 1 }));
  await addTwentyFourHourRotation([versatile, firefighter], { requiredSkills });

  await department.generateShifts();

  expect(listCrewIds(await department.listShifts())[0]).toEqual([firefighter.id, versatile.id]);
});

test('a rotation assigns a member over the weekly limit, with a warning', async () => {
  const member = await department.addFullTimer();
  await addTwentyFourHourRotation([member]);

  const { warnings } = await department.generateShifts();

  expect(warnings).toMatchObject([{ memberId: member.id, reasons: ['weekly_limit'] }]);
  expect(listCrewIds(await department.listShifts()).flat()).toHaveLength(7);
});

test('a rotation leaves the slot of a member with an overlapping shift vacant', async () => {
  const member = await department.addFullTimer();
  await addStaffedShift(department, member, { start: '2027-02-01T09:00', end: '2027-02-01T12:00' });
  await addTwentyFourHourRotation([member]);

  await department.generateShifts();

  expect((await department.listShifts())[0]).toMatchObject({ teamName: 'A', crew: [] });
});

test('undoing a generation deletes its drafts, except those edited by hand', async () => {
  const { admin } = department;
  await repeatOnMondays();
  await department.generateShifts();
  const [renamed, staffed] = await department.listShifts();
  await expectSuccess(admin.patch(`/shifts/${renamed.id}`, { name: 'Renfort' }));
  await addAssignment(department, staffed, admin);
  const { lastRun } = await department.getStatus();

  await expectSuccess(admin.post(`/planning/runs/${lastRun.id}/undo`));

  expect(await department.listShifts()).toMatchObject([{ id: renamed.id }, { id: staffed.id }]);
});

test('generation creates no shift in the past', async () => {
  await repeatOnMondays();

  const { shiftCount } = await department.generateShifts({ from: '2027-01-01', to: '2027-01-31' });

  expect(shiftCount).toBe(3);
});

test('a template in a rotation cannot be deleted', async () => {
  const template = await repeatOnMondays();

  const response = await department.admin.delete(`/shift-templates/${template.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'template_in_use' });
});

test('a team in a rotation cannot be deleted', async () => {
  const [team] = await addTwentyFourHourRotation();

  const response = await department.admin.delete(`/teams/${team.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'team_in_use' });
});

test('an officer cannot plan another station', async () => {
  const { period } = department;
  const template = await department.addTemplate();
  const otherStation = await department.addStation();
  const officer = await department.addMember({ role: 'officer', stationIds: [otherStation.id] });

  const responses = await Promise.all([
    officer.post('/teams', { stationId: period.stationId, name: 'A', memberIds: [] }),
    officer.post('/rotations', { pattern: 'weekly', templateIds: [template.id], weekdays: [1] }),
    officer.get(`/planning/roster?${new URLSearchParams(period)}`),
    officer.post('/planning/shifts', period),
    officer.post('/planning/publish', period),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
});
