import { screen } from '@testing-library/react-native';
import { ASSET, DEFICIENCY, DUE_SOON_SCHEDULE } from '../../../dev/fixtures/assets';
import { buildDashboard } from '../../../dev/fixtures/dashboard';
import { setIsOnline } from '../../../dev/testing/connection';
import { createAssetDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';

const ASSET_PATH = `/assets/${ASSET.id}`;
let device;

beforeEach(() => {
  device = createAssetDevice();
});

const findAssetScreen = () => screen.findByText('No de série : SP-2019');

test('the dashboard lists maintenance that is due soon', async () => {
  const items = [{ ...DUE_SOON_SCHEDULE, assetName: ASSET.name, stationId: ASSET.stationId }];
  const dueMaintenance = { totalCount: 1, overdueCount: 0, items };
  device.api.handle('get', '/dashboard', () => buildDashboard({ data: { dueMaintenance } }));
  await device.renderApp('/');
  expect(await screen.findByRole('button', { name: /Autopompe 201/ })).toHaveTextContent(
    /dans 10\sjours.*Bientôt dû/,
  );
});

test('a first vehicle is added from the empty list', async () => {
  device.api.seed('/assets', []);
  device.api.handle('post', '/assets', () => ASSET);
  await device.renderApp('/assets');
  await pressControl('Ajouter un premier véhicule');
  await device.fillField('Nom', 'Autopompe 201');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets')).toMatchObject([
    { name: 'Autopompe 201', kind: 'vehicle', stationId: 'station-1' },
  ]);
});

test('an edit shows on the asset', async () => {
  await device.renderApp(ASSET_PATH);
  await pressControl('Autres actions');
  await pressControl('Modifier la fiche');
  await device.fillField('Marque et modèle', 'Pierce Saber');
  await pressControl('Enregistrer');
  expect(await screen.findByText('Pierce Saber')).toBeOnTheScreen();
});

test('a firefighter sees an asset without its actions', async () => {
  await createAssetDevice({ role: 'firefighter' }).renderApp(ASSET_PATH);
  await findAssetScreen();
  expect(
    screen.queryByRole('button', { name: /Faire une inspection|Consigner|Autres actions/ }),
  ).toBeNull();
});

test('maintenance is recorded against the schedule that is due', async () => {
  await device.renderApp(ASSET_PATH);
  device.api.handle('post', '/assets/{id}/maintenance-records', ({ body }) => body);
  await pressControl('Consigner un entretien');
  await device.fillField('Coût, en dollars', '1 240,50');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets/{id}/maintenance-records')).toMatchObject([
    { scheduleId: DUE_SOON_SCHEDULE.id, date: '2027-01-12', cost: 1240.5 },
  ]);
});

test('a suggested schedule fills its name and interval', async () => {
  await device.renderApp(ASSET_PATH);
  await pressControl('Planifier');
  await pressControl('Essai de pompe', 'checkbox');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets/{id}/maintenance-schedules')).toEqual([
    { name: 'Essai de pompe', intervalDays: 365, lastMaintenance: null },
  ]);
});

test('a return to service sends the repaired deficiencies', async () => {
  device.api.seed('/assets', [{ ...ASSET, status: 'out_of_service' }]);
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp(ASSET_PATH);
  await pressControl('Remettre en service');
  await pressControl(/Vannes/, 'checkbox');
  await device.user.press(screen.getAllByRole('button', { name: 'Remettre en service' }).at(-1));
  expect(device.listBodies('patch', '/assets/{id}')).toMatchObject([
    { status: 'in_service', resolvedDeficiencyIds: [DEFICIENCY.id] },
  ]);
});

test('a corrected deficiency leaves the open list', async () => {
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp(ASSET_PATH);
  await pressControl(/Fuite à la vanne/);
  await pressControl('Corrigée', 'checkbox');
  await pressControl('Enregistrer');
  expect(await screen.findByText('Rien à corriger')).toBeOnTheScreen();
});

test('an asset that was never opened is found offline after a restart', async () => {
  await device.restartOffline('/assets');
  await pressControl(/Autopompe 201/);
  expect(await findAssetScreen()).toBeOnTheScreen();
});

test("an asset opened from the list offline shows the list's age", async () => {
  await device.renderApp('/assets');
  await screen.findByText(ASSET.name);
  await setIsOnline(device, false);
  await pressControl(/Autopompe 201/);
  await findAssetScreen();
  expect(screen.getByText(/données de \d+\sh/)).toBeOnTheScreen();
});
