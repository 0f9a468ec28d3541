import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { DEFICIENCY } from '../../../dev/fixtures/assets';
import { STREET_MAP, WATER_POINT } from '../../../dev/fixtures/prevention';
import { setIsOnline } from '../../../dev/testing/connection';
import { createPreventionDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';
import { advanceTime } from '../../../dev/testing/renderApp';

const WATER_POINT_PATH = `/water-points/${WATER_POINT.id}`;
const WATER_POINT_TILE = { z: 16, x: 19127, y: 23227 };
let device;

beforeEach(() => {
  device = createPreventionDevice();
});

async function layOutMap() {
  const layout = { width: 360, height: 500 };
  fireEvent(await screen.findByLabelText('Carte'), 'layout', { nativeEvent: { layout } });
}

describe('after an offline restart', () => {
  test('a water point inspection is recorded, then sent on reconnection', async () => {
    await device.restartOffline(WATER_POINT_PATH);
    await pressControl('Faire une inspection');
    await device.fillField('Débit mesuré en L/min', '3 850,5');
    await pressControl('Enregistrer l’inspection');
    expect(await screen.findByText('À envoyer')).toBeOnTheScreen();

    await setIsOnline(device, true);
    await advanceTime(1000);
    expect(device.listBodies('put', '/inspections/{id}')).toMatchObject([
      { targetId: WATER_POINT.id, details: { flowLpm: 3850.5 } },
    ]);
  });

  test('a failed inspection shows the new status before it is sent', async () => {
    await device.restartOffline(WATER_POINT_PATH);
    await pressControl('Faire une inspection');
    await pressControl(/^Non conforme/, 'radio');
    await pressControl('Restreint', 'checkbox');
    await pressControl('Enregistrer l’inspection');
    await screen.findByText('À envoyer');
    expect(screen.getByText('Restreint')).toBeOnTheScreen();
  });

  test('the map has the street tiles around a water point', async () => {
    device.api.seed('/street-maps', [STREET_MAP]);
    await device.restartOffline('/prevention?tab=water-points');
    await layOutMap();
    await advanceTime(100);
    const { scene, loadTile } = screen.UNSAFE_getByType(device.platform.MapView).props;
    expect(await loadTile(scene.layers[1].id, WATER_POINT_TILE)).toBe('AQID');
  });
});

test('a cluster expands into markers, and a marker opens its point', async () => {
  const neighbor = { ...WATER_POINT, id: 'neighbor', number: 'BS-02', lat: 46.3325 };
  const distantPoints = [47.3, 48.3, 49.3, 50.3].map(lat => ({
    ...neighbor,
    id: `at-${lat}`,
    lat,
  }));
  device.api.seed('/water-points', [WATER_POINT, neighbor, ...distantPoints]);
  await device.renderApp('/prevention?tab=water-points');
  await layOutMap();
  await pressControl(/^Groupe de/);
  await pressControl('Borne sèche BS-01, Utilisable');
  expect(await screen.findByText(WATER_POINT.accessNotes)).toBeOnTheScreen();
});

test("a water point's map shows its zoom buttons once it is unlocked", async () => {
  await device.renderApp(WATER_POINT_PATH);
  await layOutMap();
  expect(screen.queryByRole('button', { name: 'Zoom avant' })).toBeNull();
  await pressControl('Explorer la carte');
  expect(screen.getByRole('button', { name: 'Zoom avant' })).toBeOnTheScreen();
});

test('swapped coordinates are reported beside their field', async () => {
  await device.renderApp('/water-points/new');
  await device.fillField('Coordonnées', '-74.93, 46.33');
  await pressControl('Enregistrer');
  expect(await screen.findByText(/semblent inversées/)).toBeOnTheScreen();
});

test('coordinates with decimal commas are saved as numbers', async () => {
  await device.renderApp(`${WATER_POINT_PATH}/edit`);
  await device.fillField('Coordonnées', '45,500612;-75,738712');
  await pressControl('Enregistrer');
  expect(device.listBodies('patch', '/water-points/{id}')).toMatchObject([
    { lat: 45.500612, lng: -75.738712 },
  ]);
});

test('an added flow test appears in the history', async () => {
  await device.renderApp(WATER_POINT_PATH);
  await pressControl('Ajouter un essai');
  await device.fillField('Débit en L/min', '950');
  await pressControl('Enregistrer');
  expect(await screen.findByText('950 L/min')).toBeOnTheScreen();
});

test('a firefighter is not offered an inspection', async () => {
  device = createPreventionDevice({ role: 'firefighter' });
  await device.renderApp(WATER_POINT_PATH);
  await screen.findByText(WATER_POINT.accessNotes);
  expect(screen.queryByText('Faire une inspection')).toBeNull();
});

test('a search shows its results as a list', async () => {
  await device.renderApp('/prevention?tab=water-points');
  await device.fillField('Rechercher', 'BS-01');
  await advanceTime(500);
  expect(screen.getByText('Borne sèche BS-01')).toBeOnTheScreen();
});

test('a return to service sends the corrected deficiencies', async () => {
  device.api.seed('/water-points', [{ ...WATER_POINT, status: 'out_of_service' }]);
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp(WATER_POINT_PATH);
  await pressControl('Remettre en service');
  await pressControl(/Vannes/, 'checkbox');
  await device.user.press(screen.getAllByRole('button', { name: 'Remettre en service' }).at(-1));
  expect(device.listBodies('post', '/water-points/{id}/return-to-service')).toMatchObject([
    { resolvedDeficiencyIds: [DEFICIENCY.id] },
  ]);
});

test('a refused road file shows how to correct it', async () => {
  device = createPreventionDevice({ role: 'admin' });
  device.api.handle('post', '/street-maps', () =>
    Promise.reject(createRefusal(400, 'road_file_projected')),
  );
  await device.renderApp('/street-map');
  await pressControl('Importer un fichier de rues');
  expect(await screen.findByText(/Exportez-le en WGS 84/)).toBeOnTheScreen();
});
