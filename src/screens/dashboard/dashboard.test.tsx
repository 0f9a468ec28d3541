import { screen, waitFor } from '@testing-library/react-native';
import { buildDashboard } from '../../../dev/fixtures/dashboard';
import { createNotificationDevice } from '../../../dev/testing/notificationDevice';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const EMPTY_SUMMARY = { totalCount: 0, items: [] };

async function openDashboard(deviceOptions = {}, dashboardFields = {}) {
  const device = createTestDevice(deviceOptions);
  const data = { upcomingShifts: EMPTY_SUMMARY, openReplacements: EMPTY_SUMMARY };
  device.api.handle('get', '/dashboard', () => buildDashboard({ data, ...dashboardFields }));
  await device.renderApp();
  await screen.findByText('Aucun quart à venir.');
  return device;
}

test("a new department's first step opens the invitation form", async () => {
  const setup = { hasMembers: false, hasTemplate: false, hasShift: false };
  const { user } = await openDashboard({ role: 'admin' }, { setup });
  await user.press(screen.getByRole('button', { name: 'Inviter votre équipe' }));
  expect(await screen.findByLabelText('Nom complet')).toBeOnTheScreen();
});

test('added, removed and reordered widgets are saved', async () => {
  const availableWidgets = ['upcomingShifts', 'openReplacements', 'hoursThisMonth'];
  const { api, user } = await openDashboard({}, { availableWidgets });
  await user.press(screen.getByRole('button', { name: 'Personnaliser l’accueil' }));
  await user.press(screen.getByRole('checkbox', { name: 'Remplacements en cours' }));
  await user.press(screen.getByRole('checkbox', { name: 'Mes heures du mois' }));
  await user.press(screen.getByRole('button', { name: 'Monter Mes heures du mois' }));
  await user.press(screen.getByRole('button', { name: 'Enregistrer' }));
  expect(api.listRequests('put', '/dashboard/config')).toMatchObject([
    { body: { widgets: ['hoursThisMonth', 'upcomingShifts'] } },
  ]);
});

test('choosing a station reloads the widgets for it', async () => {
  const { api, user } = await openDashboard();
  await user.press(await screen.findByRole('button', { name: 'Caserne 1' }));
  await user.press(screen.getByRole('radio', { name: 'Caserne 2' }));
  await waitFor(() =>
    expect(api.listRequests('get', '/dashboard').at(-1).query).toEqual({ stationId: 'station-2' }),
  );
});

test('a covered dashboard refetches an announced change only on its return', async () => {
  const { api, user, connectApp, announceChange } = createNotificationDevice();
  const countRequests = () => api.listRequests('get', '/dashboard').length;
  await connectApp('/');
  await user.press(screen.getByRole('link', { name: 'Plus' }));
  await announceChange('shifts');
  const coveredCount = countRequests();
  await user.press(screen.getByRole('link', { name: 'Accueil' }));
  expect([coveredCount, countRequests()]).toEqual([1, 2]);
});

test.each([
  ['firefighter', false],
  ['admin', true],
])('for a %s, "More" lists Administration: %s', async (role, isListed) => {
  const { user } = await openDashboard({ role });
  await user.press(screen.getByRole('link', { name: 'Plus' }));
  await screen.findByRole('button', { name: 'Personnel' });
  expect(screen.queryByText('Administration') !== null).toBe(isListed);
});

test.each([820, 1440])('at %i dp the navigation lists Personnel directly', async width => {
  await openDashboard({ width });
  expect(screen.getByRole('link', { name: 'Personnel' })).toBeOnTheScreen();
});

test('an unknown link shows the not-found state', async () => {
  await createTestDevice().renderApp('/unknown');
  expect(await screen.findByText('Introuvable')).toBeOnTheScreen();
});

test.each(['/', '/readiness'])('a readiness issue on %s opens its record', async path => {
  const { api, renderApp } = createTestDevice({ role: 'officer' });
  const issues = [
    { kind: 'vehicle', id: 'asset-1', stationId: 'station-1', name: 'Autopompe 201' },
  ];
  const readiness = { totalCount: 1, items: issues };
  api.handle('get', '/dashboard', () => buildDashboard({ data: { readiness } }));
  api.seed('/readiness', [{ id: 'station-1', issues }]);
  await renderApp(path);
  await pressButtons(/Autopompe 201/);
  await waitFor(() => expect(api.listRequests('get', '/assets/{id}')[0].path.id).toBe('asset-1'));
});
