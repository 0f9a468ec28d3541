import { beforeEach, expect, test } from 'vitest';
import { readPdfPages } from '../../../test/exportReaders.ts';
import { expectSuccess } from '../../../test/testDepartment.ts';
import { createPlanningDepartment, listAlerts, listCrewIds } from '../../../test/testPlanning.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift, addStaffedShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department;

beforeEach(async () => {
  department = await createPlanningDepartment(server);
});

async function generateMondays(templateFields = {}) {
  const template = await department.addTemplate(templateFields);
  await department.addRotation('weekly', [template], [], { weekdays: [1] });
  await department.generateShifts();
}

function applyRoster({ assignments }) {
  return department.admin.post('/planning/roster', { ...department.period, assignments });
}

async function fillMonth() {
  return expectSuccess(applyRoster(await department.previewRoster()));
}

test('a preview shares the hours equally', async () => {
  await department.addFullTimer();
  await department.addFullTimer({ employment: 'part_time' });
  await generateMondays();

  const { members } = await department.previewRoster();

  expect(members.map(({ stationHours }) => stationHours).sort()).toEqual([0, 24, 24]);
});

test('a preview saves nothing', async () => {
  await generateMondays();

  await department.previewRoster();

  expect(await department.getStatus()).toMatchObject({ vacancyCount: 4 });
});

test('a remaining vacancy counts the members who hold its skill, by reason', async () => {
  await department.addMember({ skills: ['hazmat'] });
  await generateMondays({ requiredSkills: [{ skill: 'hazmat', count: 1 }] });

  const { vacancies } = await department.previewRoster();

  expect(vacancies[0].reasons).toEqual([{ reason: 'unavailable', memberCount: 1 }]);
});

test('consecutive hours count a shift of the previous month', async () => {
  const previousShift = { start: '2027-01-31T06:00', end: '2027-02-01T06:00' };
  await addStaffedShift(department, department.admin, previousShift);
  await generateMondays();

  const { vacancies } = await department.previewRoster();

  expect(vacancies).toMatchObject([{ reasons: [{ reason: 'consecutive_hours' }] }]);
});

test('a preview with one outdated assignment is refused whole', async () => {
  await generateMondays();
  const preview = await department.previewRoster();
  const conflictingShift = { start: '2027-02-22T09:00', end: '2027-02-22T10:00' };
  await addStaffedShift(department, department.admin, conflictingShift);

  const response = await applyRoster(preview);

  expect(response.body).toMatchObject({ status: 409, code: 'roster_outdated' });
  expect(await department.getStatus()).toMatchObject({ vacancyCount: 4 });
});

test('undo removes the generated assignments and keeps a manual one', async () => {
  const member = await department.addFullTimer();
  await generateMondays();
  await addAssignment(department, (await department.listShifts())[0], member);
  const run = await fillMonth();

  await expectSuccess(department.admin.post(`/planning/runs/${run.id}/undo`));

  expect(listCrewIds(await department.listShifts())).toEqual([[member.id], [], [], []]);
});

test('a published roster cannot be undone', async () => {
  await generateMondays();
  const run = await fillMonth();
  await department.publish();

  const response = await department.admin.post(`/planning/runs/${run.id}/undo`);

  expect(response.body).toMatchObject({ status: 409, code: 'run_not_undoable' });
});

test('filling an offered slot closes its request', async () => {
  const { admin } = department;
  const shift = await addShift(department, { start: '2027-02-02T06:00', end: '2027-02-02T18:00' });
  const request = await expectSuccess(admin.post('/replacements', { slotId: shift.slots[0].id }));

  await fillMonth();

  expect((await admin.get(`/replacements/${request.id}`)).body.status).toBe('filled');
});

test('publishing confirms the drafts and notifies each member once', async () => {
  const member = await department.addFullTimer();
  await generateMondays();
  await fillMonth();

  await department.publish();

  expect(await department.getStatus()).toMatchObject({ shiftCount: 4, draftCount: 0 });
  expect(await listAlerts(member)).toMatchObject([{ kind: 'roster_published' }]);
});

test('a published shift completes when it ends', async () => {
  await generateMondays();
  await department.publish();

  await server.setClock('2027-02-01T18:00:00-05:00');

  expect((await department.listShifts())[0].status).toBe('completed');
});

test('a month of six shifts a day prints on one page', async () => {
  const templates = await Promise.all(
    ['00', '04', '08', '12', '16', '20'].map(hour =>
      department.addTemplate({ startTime: `${hour}:00`, durationHours: 4 }),
    ),
  );
  await department.addRotation('weekly', templates, [], { weekdays: [0, 1, 2, 3, 4, 5, 6] });
  await department.generateShifts();
  await fillMonth();

  const response = await department.admin.get(
    `/planning/month-pdf?stationId=${department.stationId}&date=2027-02-10`,
  );

  expect(await readPdfPages(response.body)).toEqual([
    expect.stringMatching(/février 2027 Caserne 1.*H\. Bergeron.*28 0 h–4 h/),
  ]);
});
