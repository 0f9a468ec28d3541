import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildReplacement } from '../../../dev/fixtures/replacements';
import { buildShift, buildStaffedShift, DAY_TEMPLATE } from '../../../dev/fixtures/shifts';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';

const PLANNING_PATH = '/calendar/planning?date=2027-02-01';
const BLOCK = { start: '2027-02-05T18:00:00-05:00', end: '2027-02-08T06:00:00-05:00' };
const SLOT = {
  slotId: 'slot-1',
  skill: 'officer',
  start: '2027-02-01T06:00:00-05:00',
  end: '2027-02-01T18:00:00-05:00',
};
const PREVIEW = {
  assignments: [{ ...SLOT, memberId: 'member-1' }],
  members: [
    { memberId: 'member-1', displayName: 'Léa Tremblay', stationHours: 12, onCallHours: 0 },
  ],
  vacancies: [
    { ...SLOT, shiftId: 'shift-1', reasons: [{ reason: 'unavailable', memberCount: 3 }] },
  ],
};
const TEAM = { id: 'team-1', stationId: 'station-1', name: 'Équipe A', memberIds: ['member-1'] };
const CUSTOM_CYCLE = {
  pattern: 'custom',
  anchorDate: '2027-02-06',
  cycleDays: 14,
  templates: [{ templateId: DAY_TEMPLATE.id, dayIndexes: [0] }],
  teams: [{ teamId: TEAM.id, offsetDays: 0 }],
};

async function openScreen(path, { status = {}, shifts = [] } = {}) {
  const device = createTestDevice({ role: 'officer' });
  const { api, user } = device;
  api.seed('/shifts', shifts);
  api.seed('/shift-templates', [DAY_TEMPLATE]);
  api.seed('/teams', [TEAM]);
  api.seed('/rotations', [{ ...CUSTOM_CYCLE, id: 'rotation-1', stationId: 'station-1' }]);
  api.handle('get', '/shifts/{id}/replacements', () => ({ requests: [], vacancies: [] }));
  api.handle('get', '/planning/roster', () => PREVIEW);
  api.handle('get', '/planning/status', () => ({
    missingShiftCount: 0,
    shiftCount: 1,
    draftCount: 1,
    vacancyCount: 2,
    ...status,
  }));
  await device.renderApp(path);

  async function pressControl(name, role = 'button') {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime(100);
  }
  const listBodies = (method, route) => api.listRequests(method, route).map(({ body }) => body);
  return { ...device, pressControl, listBodies };
}

test('the preview gives the reason for a remaining vacancy', async () => {
  const { pressControl } = await openScreen(PLANNING_PATH);

  await pressControl('Proposer des affectations');
  await pressControl('À combler', 'tab');

  expect(screen.getByText('Non disponible : 3 membres')).toBeOnTheScreen();
});

test('discarding the preview saves nothing', async () => {
  const { pressControl, listBodies } = await openScreen(PLANNING_PATH);

  await pressControl('Proposer des affectations');
  await pressControl('Abandonner');

  expect(screen.getByText('2 postes à combler')).toBeOnTheScreen();
  expect(listBodies('post', '/planning/roster')).toEqual([]);
});

test('an outdated preview is replaced by a new one', async () => {
  const { api, pressControl } = await openScreen(PLANNING_PATH);
  await pressControl('Proposer des affectations');
  await pressControl('Par jour', 'tab');
  api.handle('get', '/planning/roster', () => ({ ...PREVIEW, assignments: [] }));
  api.handle('post', '/planning/roster', () => {
    throw createRefusal(409, 'roster_outdated');
  });

  await pressControl('Appliquer');

  expect(await screen.findByText('Aucune affectation à proposer.')).toBeOnTheScreen();
});

test('the latest run can be undone', async () => {
  const status = { lastRun: { id: 'run-1', kind: 'assignments' } };
  const { api, pressControl } = await openScreen(PLANNING_PATH, { status });
  api.handle('post', '/planning/runs/{id}/undo', () => undefined);

  await pressControl('Annuler les affectations');

  expect(await screen.findByText('Affectations automatiques annulées')).toBeOnTheScreen();
});

test('a new team is listed with its members', async () => {
  const { user, pressControl } = await openScreen('/rotations');

  await pressControl('Équipes', 'tab');
  await pressControl('Ajouter une équipe');
  await user.type(screen.getByLabelText('Nom'), 'Équipe B');
  await pressControl(/Léa Tremblay/, 'checkbox');
  await pressControl('Enregistrer');

  expect(await screen.findByText('Équipe B')).toBeOnTheScreen();
  expect(screen.getAllByText('L. Tremblay')).toHaveLength(2);
});

test('the 24-hour preset asks for four teams', async () => {
  const { pressControl } = await openScreen('/rotations/new');

  await pressControl(/^24/, 'radio');
  await pressControl(/Équipe A/, 'checkbox');
  await pressControl('Enregistrer');

  expect(screen.getByText('Faites exactement 4 choix.')).toBeOnTheScreen();
});

test('a day added to a custom cycle is saved', async () => {
  const { pressControl, listBodies } = await openScreen('/rotations/rotation-1');

  await pressControl('2', 'checkbox');
  await pressControl('Enregistrer');

  expect(listBodies('put', '/rotations/{id}')).toEqual([
    { ...CUSTOM_CYCLE, templates: [{ templateId: DAY_TEMPLATE.id, dayIndexes: [0, 1] }] },
  ]);
});

test('on-call duty with an end date is created as a block', async () => {
  const { api, pressControl, listBodies } = await openScreen('/shifts/new?date=2027-02-05');
  api.handle('post', '/on-call-blocks', () => buildShift());

  await pressControl('Garde externe', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Date de fin'), '2027-02-08');
  await pressControl('Ajouter le quart');

  expect(listBodies('post', '/on-call-blocks')).toMatchObject([
    { start: '2027-02-05T06:00', end: '2027-02-08T18:00' },
  ]);
});

test('a request for part of a block can span several days', async () => {
  const shifts = [buildStaffedShift({ blockRange: BLOCK }, { type: 'on_call', block: BLOCK })];
  const { api, pressControl, listBodies } = await openScreen('/shifts/shift-1', { shifts });
  api.handle('post', '/replacements', () => buildReplacement());

  await pressControl('Demander un remplacement');
  await pressControl('Une partie', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Date de début'), '2027-02-06');
  await pressControl('Envoyer la demande');

  expect(listBodies('post', '/replacements')).toMatchObject([
    { start: '2027-02-06T18:00', end: '2027-02-08T06:00' },
  ]);
});
