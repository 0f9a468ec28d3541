import { fireEvent, screen } from '@testing-library/react-native';
import { ASSET, DEFICIENCY, DUE_SOON_SCHEDULE } from '../../../dev/fixtures/assets';
import { buildDashboard } from '../../../dev/fixtures/dashboard';
import { createAssetDevice } from '../../../dev/testing/assetDevice';
import { setIsOnline } from '../../../dev/testing/connection';
import { advanceTime } from '../../../dev/testing/renderApp';

const ASSET_PATH = `/assets/${ASSET.id}`;
const LABEL = {
  id: ASSET.id,
  targetType: 'asset',
  name: ASSET.name,
  serial: ASSET.serial,
  holderName: null,
  path: ASSET_PATH,
};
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
  await device.pressControl('Ajouter un premier véhicule');
  await device.fillField('Nom', 'Autopompe 201');
  await device.pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets')).toMatchObject([
    { name: 'Autopompe 201', kind: 'vehicle', stationId: 'station-1' },
  ]);
});

test('an edit shows on the asset', async () => {
  await device.renderApp(ASSET_PATH);
  await device.pressControl('Autres actions');
  await device.pressControl('Modifier la fiche');
  await device.fillField('Marque et modèle', 'Pierce Saber');
  await device.pressControl('Enregistrer');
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
  await device.pressControl('Consigner un entretien');
  await device.fillField('Coût, en dollars', '1 240,50');
  await device.pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets/{id}/maintenance-records')).toMatchObject([
    { scheduleId: DUE_SOON_SCHEDULE.id, date: '2027-01-12', cost: 1240.5 },
  ]);
});

test('a suggested schedule fills its name and interval', async () => {
  await device.renderApp(ASSET_PATH);
  await device.pressControl('Planifier');
  await device.pressControl('Essai de pompe', 'checkbox');
  await device.pressControl('Enregistrer');
  expect(device.listBodies('post', '/assets/{id}/maintenance-schedules')).toEqual([
    { name: 'Essai de pompe', intervalDays: 365, lastMaintenance: null },
  ]);
});

test('a return to service sends the repaired deficiencies', async () => {
  device.api.seed('/assets', [{ ...ASSET, status: 'out_of_service' }]);
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp(ASSET_PATH);
  await device.pressControl('Remettre en service');
  await device.pressControl(/Vannes/, 'checkbox');
  await device.user.press(screen.getAllByRole('button', { name: 'Remettre en service' }).at(-1));
  expect(device.listBodies('patch', '/assets/{id}')).toMatchObject([
    { status: 'in_service', resolvedDeficiencyIds: [DEFICIENCY.id] },
  ]);
});

test('a corrected deficiency leaves the open list', async () => {
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp(ASSET_PATH);
  await device.pressControl(/Fuite à la vanne/);
  await device.pressControl('Corrigée', 'checkbox');
  await device.pressControl('Enregistrer');
  expect(await screen.findByText('Rien à corriger')).toBeOnTheScreen();
});

test('an asset that was never opened is found offline after a restart', async () => {
  await device.renderApp('/more');
  await advanceTime(10_000);
  await setIsOnline(device, false);
  screen.unmount();
  await device.renderApp('/assets');
  await device.pressControl(/Autopompe 201/);
  expect(await findAssetScreen()).toBeOnTheScreen();
});

describe('scanning', () => {
  async function scanCode(code) {
    await device.renderApp('/scan');
    fireEvent(await screen.findByTestId('scanner'), 'code', code);
  }

  test('a label opens its asset', async () => {
    await scanCode(`https://tocsin.test${ASSET_PATH}`);
    expect(await findAssetScreen()).toBeOnTheScreen();
  });

  test('a shared serial number asks which record to open', async () => {
    device.api.seed('/labels', [{ ...LABEL, name: 'Gants', path: '/ppe/ppe-1' }, LABEL]);
    await scanCode(ASSET.serial);
    await device.pressControl(/Autopompe 201/, 'radio');
    expect(await findAssetScreen()).toBeOnTheScreen();
  });

  test('an unknown code is reported', async () => {
    await scanCode('X-1');
    expect(await screen.findByText('Aucune fiche pour « X-1 »')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Accès à l’appareil photo refusé'],
    ['unavailable', /L’appareil photo n’est pas disponible/],
  ])('a typed serial number works when the camera is %s', async (access, explanation) => {
    device.platform.scanner.access = access;
    device.api.seed('/labels', [LABEL]);
    await device.renderApp('/scan');
    await screen.findByText(explanation);
    await device.fillField('Code ou numéro de série', ASSET.serial);
    await device.pressControl('Rechercher');
    expect(await findAssetScreen()).toBeOnTheScreen();
  });
});

test('a label sheet starts at the chosen label', async () => {
  await device.renderApp('/labels/asset');
  await device.pressControl('4', 'radio');
  await device.pressControl('Créer le PDF');
  expect(device.api.listRequests('get', '/labels/sheet')).toMatchObject([
    { query: { stationId: 'station-1', skippedCount: 3 } },
  ]);
});
