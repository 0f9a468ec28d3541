import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import {
  BUILDING,
  PLAN_FILE,
  RESPONSE_PLAN,
  STREET_MAP,
  WATER_POINT,
} from '../../../dev/fixtures/prevention';
import { setIsOnline } from '../../../dev/testing/connection';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';

const WATER_POINT_PATH = `/water-points/${WATER_POINT.id}`;
const WATER_POINT_TILE = { z: 16, x: 19127, y: 23227 };
let device;

function setUpDevice(role) {
  device = createTestDevice({ role });
  device.api.seed('/buildings', [BUILDING]);
  device.api.seed('/water-points', [WATER_POINT]);
  device.api.seed('/plans', [RESPONSE_PLAN]);
  device.api.handle('get', '/media/{key}/metadata', () => PLAN_FILE);
  device.api.handle('get', '/media/{key}', () => '%PDF');
  device.api.handle('get', '/street-maps/{id}/tiles/{z}/{x}/{y}', () => Uint8Array.of(1, 2, 3));
}

async function pressControl(name, role = 'button') {
  await device.user.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function fillField(label, text) {
  await device.user.paste(await screen.findByLabelText(label), text);
}

async function layOutMap() {
  const layout = { width: 360, height: 500 };
  fireEvent(await screen.findByLabelText('Carte'), 'layout', { nativeEvent: { layout } });
}

function listBodies(method, path) {
  return device.api.listRequests(method, path).map(request => request.body);
}

async function restartOffline(path) {
  await device.renderApp();
  await advanceTime(5000);
  screen.unmount();
  await setIsOnline(device, false);
  await device.renderApp(path);
}

beforeEach(() => setUpDevice('prevention'));

test.each([
  ['buildings', 'Ajouter un premier bâtiment'],
  ['water-points', 'Ajouter un premier point d’eau'],
  ['plans', 'Ajouter un premier plan'],
])('the empty %s tab offers to add a first record', async (tab, name) => {
  device.api.seed(`/${tab}`, []);
  await device.renderApp(`/prevention?tab=${tab}`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  test('a water point inspection is recorded, then sent on reconnection', async () => {
    await restartOffline(WATER_POINT_PATH);
    await pressControl('Faire une inspection');
    await fillField('Débit mesuré en L/min', '3 850,5');
    await pressControl('Enregistrer l’inspection');
    expect(await screen.findByText('À envoyer')).toBeOnTheScreen();

    await setIsOnline(device, true);
    await advanceTime(1000);
    expect(listBodies('put', '/inspections/{id}')).toMatchObject([
      { targetId: WATER_POINT.id, details: { flowLpm: 3850.5 } },
    ]);
  });

  test('a failed inspection shows the new status before it is sent', async () => {
    await restartOffline(WATER_POINT_PATH);
    await pressControl('Faire une inspection');
    await pressControl(/^Non conforme/, 'radio');
    await pressControl('Restreint', 'checkbox');
    await pressControl('Enregistrer l’inspection');
    await screen.findByText('À envoyer');
    expect(screen.getByText('Restreint')).toBeOnTheScreen();
  });

  test('a plan that was never opened shows its PDF', async () => {
    setUpDevice('firefighter');
    await restartOffline(`/plans/${RESPONSE_PLAN.id}`);
    await pressControl(/Plan d’étage\.pdf/);
    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  test('the map has the street tiles around a water point', async () => {
    device.api.seed('/street-maps', [STREET_MAP]);
    await restartOffline('/prevention?tab=water-points');
    await layOutMap();
    await advanceTime(100);
    const { scene, loadTile } = screen.UNSAFE_getByType(device.platform.MapView).props;
    expect(await loadTile(scene.layers[1].id, WATER_POINT_TILE)).toBe('AQID');
  });

  test('buildings are searched on the device, ignoring accents', async () => {
    device.api.seed('/buildings', [BUILDING, { ...BUILDING, id: 'other', address: '5, rang A' }]);
    await restartOffline('/prevention');
    await fillField('Rechercher', 'eglise');
    await advanceTime(500);
    expect(screen.getByText(BUILDING.address)).toBeOnTheScreen();
    expect(screen.queryByText('5, rang A')).toBeNull();
  });
});

describe('water points', () => {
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

  test('swapped coordinates are reported beside their field', async () => {
    await device.renderApp('/water-points/new');
    await fillField('Coordonnées', '-74.93, 46.33');
    await pressControl('Enregistrer');
    expect(await screen.findByText(/semblent inversées/)).toBeOnTheScreen();
  });

  test('coordinates with decimal commas are saved as numbers', async () => {
    await device.renderApp(`${WATER_POINT_PATH}/edit`);
    await fillField('Coordonnées', '45,500612;-75,738712');
    await pressControl('Enregistrer');
    expect(listBodies('patch', '/water-points/{id}')).toMatchObject([
      { lat: 45.500612, lng: -75.738712 },
    ]);
  });

  test('an added flow test appears in the history', async () => {
    await device.renderApp(WATER_POINT_PATH);
    await pressControl('Ajouter un essai');
    await fillField('Débit en L/min', '950');
    await pressControl('Enregistrer');
    expect(await screen.findByText('950 L/min')).toBeOnTheScreen();
  });

  test('a firefighter is not offered an inspection', async () => {
    setUpDevice('firefighter');
    await device.renderApp(WATER_POINT_PATH);
    await screen.findByText(WATER_POINT.accessNotes);
    expect(screen.queryByText('Faire une inspection')).toBeNull();
  });
});

describe('buildings', () => {
  test('an address and a risk level are enough to add one', async () => {
    device.api.handle('post', '/buildings', () => BUILDING);
    await device.renderApp('/buildings/new');
    await fillField('Adresse', '8, rue du Moulin');
    await pressControl('Risque élevé', 'checkbox');
    await pressControl('Enregistrer');
    expect(listBodies('post', '/buildings')).toMatchObject([{ riskLevel: 'high', lat: null }]);
  });

  test('emptying the coordinates removes them', async () => {
    await device.renderApp(`/buildings/${BUILDING.id}/edit`);
    await device.user.clear(await screen.findByLabelText('Coordonnées'));
    await pressControl('Enregistrer');
    expect(listBodies('patch', '/buildings/{id}')).toMatchObject([{ lat: null, lng: null }]);
  });

  test('a visit with nobody present is saved without a result', async () => {
    await device.renderApp(`/buildings/${BUILDING.id}`);
    await pressControl('Faire une inspection');
    await pressControl('Occupant absent', 'checkbox');
    await pressControl('Enregistrer l’inspection');
    await advanceTime(1000);
    expect(listBodies('put', '/inspections/{id}')).toMatchObject([
      { result: null, details: { visitOutcome: 'absent' } },
    ]);
  });
});

describe('response plans', () => {
  test('the tab shows the size of the downloaded files', async () => {
    await device.renderApp('/prevention?tab=plans');
    expect(await screen.findByText('Disponible hors ligne · 1 fichier, 200 ko')).toBeOnTheScreen();
  });

  test('the tab reports a failed download', async () => {
    device.platform.fileStorage.isFull = true;
    await device.renderApp('/prevention?tab=plans');
    expect(await screen.findByText(/Téléchargement incomplet/)).toBeOnTheScreen();
  });

  test('the first linked building becomes the main one', async () => {
    device.api.handle('post', '/plans', () => RESPONSE_PLAN);
    await device.renderApp('/plans/new');
    await fillField('Titre', 'Aréna');
    await pressControl('Lier un bâtiment');
    await pressControl(/rue de l’Église/);
    await pressControl('Enregistrer');
    expect(listBodies('post', '/plans')).toMatchObject([
      { buildingId: BUILDING.id, linkedBuildingIds: [] },
    ]);
  });

  test('editing a section keeps the files', async () => {
    await device.renderApp(`/plans/${RESPONSE_PLAN.id}/edit`);
    await fillField('Tactique', 'Dos au vent');
    await pressControl('Enregistrer');
    expect(listBodies('patch', '/plans/{id}')).toMatchObject([
      { tactics: 'Dos au vent', fileKeys: [PLAN_FILE.key] },
    ]);
  });
});

test('a refused road file shows how to correct it', async () => {
  setUpDevice('admin');
  device.api.handle('post', '/street-maps', () =>
    Promise.reject(createRefusal(400, 'road_file_projected')),
  );
  await device.renderApp('/street-map');
  await pressControl('Importer un fichier de rues');
  expect(await screen.findByText(/Exportez-le en WGS 84/)).toBeOnTheScreen();
});
