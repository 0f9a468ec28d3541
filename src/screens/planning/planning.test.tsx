import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const PLANNING_PATH = '/calendar/planning?date=2027-02-01';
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

async function openScreen(path, { status = {} } = {}) {
  const device = createTestDevice({ role: 'officer' });
  const { api } = device;
  api.handle('get', '/planning/roster', () => PREVIEW);
  api.handle('get', '/planning/status', () => ({
    missingShiftCount: 0,
    shiftCount: 1,
    draftCount: 1,
    vacancyCount: 2,
    ...status,
  }));
  await device.renderApp(path);

  const listBodies = (method, route) => api.listRequests(method, route).map(({ body }) => body);
  return { ...device, listBodies };
}

test('the preview gives the reason for a remaining vacancy', async () => {
  await openScreen(PLANNING_PATH);

  await pressControl('Proposer des affectations');
  await pressControl('À combler', 'tab');

  expect(screen.getByText('Non disponible : 3 membres')).toBeOnTheScreen();
});

test('discarding the preview saves nothing', async () => {
  const { listBodies } = await openScreen(PLANNING_PATH);

  await pressControl('Proposer des affectations');
  await pressControl('Abandonner');

  expect(screen.getByText('2 postes à combler')).toBeOnTheScreen();
  expect(listBodies('post', '/planning/roster')).toEqual([]);
});

test('an outdated preview is replaced by a new one', async () => {
  const { api } = await openScreen(PLANNING_PATH);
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
  const { api } = await openScreen(PLANNING_PATH, { status });
  api.handle('post', '/planning/runs/{id}/undo', () => undefined);

  await pressControl('Annuler les affectations');

  expect(await screen.findByText('Affectations automatiques annulées')).toBeOnTheScreen();
});

test('the next month is planned without leaving the screen', async () => {
  const { listBodies } = await openScreen(PLANNING_PATH, {
    status: { missingShiftCount: 31 },
  });

  await pressControl('Mois suivant');
  await pressControl('Créer 31 quarts');

  expect(listBodies('post', '/planning/shifts')).toMatchObject([
    { from: '2027-03-01', to: '2027-03-31' },
  ]);
});

test('the question before publishing counts the vacant slots', async () => {
  await openScreen(PLANNING_PATH);

  await pressControl(/Publier l’horaire/);

  expect(screen.getByText(/les 2 postes qui restent à combler/)).toBeOnTheScreen();
});

test("a month's publication is not announced on another month", async () => {
  const { api } = await openScreen(PLANNING_PATH);
  api.handle('post', '/planning/publish', () => ({ shiftCount: 1, notifiedCount: 1 }));
  await pressControl(/Publier l’horaire/);
  await pressControl('Publier');
  await screen.findByText('Horaire publié');

  await pressControl('Mois suivant');

  expect(screen.queryByText('Horaire publié')).toBeNull();
});
