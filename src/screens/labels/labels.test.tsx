import { fireEvent, screen } from '@testing-library/react-native';
import { ASSET } from '../../../dev/fixtures/assets';
import { buildPpeItem } from '../../../dev/fixtures/ppe';
import { createAssetDevice, createPpeDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';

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
    await pressControl(/Autopompe 201/, 'radio');
    expect(await findAssetScreen()).toBeOnTheScreen();
  });

  test('the serial number of a PPE item opens it offline', async () => {
    device = createPpeDevice({ items: [buildPpeItem({ serial: 'MA-1040' })] });
    await device.restartOffline('/scan');
    fireEvent(await screen.findByTestId('scanner'), 'code', 'ma1040');
    expect(await screen.findByRole('heading', { name: 'Manteau' })).toBeOnTheScreen();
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
    await pressControl('Rechercher');
    expect(await findAssetScreen()).toBeOnTheScreen();
  });
});

test('a label sheet starts at the chosen label', async () => {
  await device.renderApp('/labels/asset');
  await pressControl('4', 'radio');
  await pressControl('Créer le PDF');
  expect(device.api.listRequests('get', '/labels/sheet')).toMatchObject([
    { query: { stationId: 'station-1', skippedCount: 3 } },
  ]);
});
