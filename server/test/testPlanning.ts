import { createTestDepartment, expectSuccess } from './testDepartment.ts';
import { addShiftTemplate } from './testShifts.ts';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

/** A department whose planning calls act as its administrator, by default on February 2027. */
export async function createPlanningDepartment(server) {
  const department = await createTestDepartment(server);
  const { admin, stationId } = department;
  const post = (path, body) => expectSuccess(admin.post(path, body));
  const getPeriod = (path, dates) =>
    expectSuccess(admin.get(`${path}?${new URLSearchParams({ stationId, ...dates })}`));

  const addFullTimer = (fields = {}) =>
    department.addMember({ employment: 'full_time', ...fields });
  const addTeam = (name, members = []) =>
    post('/teams', { stationId, name, memberIds: members.map(({ id }) => id) });

  return {
    ...department,
    period: { stationId, ...FEBRUARY },
    addFullTimer,
    addTeam,
    addEmptyTeams: (...names) => Promise.all(names.map(name => addTeam(name))),
    addTemplate: (fields = {}) =>
      addShiftTemplate(department, { requiredSkills: [{ skill: null, count: 1 }], ...fields }),
    addRotation: (pattern, templates, teams = [], fields = {}) =>
      post('/rotations', {
        pattern,
        anchorDate: '2027-02-01',
        templateIds: templates.map(({ id }) => id),
        teamIds: teams.map(({ id }) => id),
        ...fields,
      }),
    generateShifts: (dates = FEBRUARY) => post('/planning/shifts', { stationId, ...dates }),
    publish: () => post('/planning/publish', { stationId, ...FEBRUARY }),
    listShifts: async (dates = FEBRUARY) => (await getPeriod('/shifts', dates)).items,
    getStatus: () => getPeriod('/planning/status', FEBRUARY),
    previewRoster: () => getPeriod('/planning/roster', FEBRUARY),
  };
}

export async function listAlerts(member) {
  return (await expectSuccess(member.get('/alerts'))).items;
}

export function listCrewIds(shifts) {
  return shifts.map(({ crew }) => crew.map(({ memberId }) => memberId));
}
