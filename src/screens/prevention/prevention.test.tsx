import { screen } from '@testing-library/react-native';
import { BUILDING } from '../../../dev/fixtures/prevention';
import { createPreventionDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';
import { advanceTime } from '../../../dev/testing/renderApp';

let device;

beforeEach(() => {
  device = createPreventionDevice();
});

test.each([
  ['buildings', 'Ajouter un premier bâtiment'],
  ['water-points', 'Ajouter un premier point d’eau'],
  ['plans', 'Ajouter un premier plan'],
])('the empty %s tab offers to add a first record', async (tab, name) => {
  device.api.seed(`/${tab}`, []);
  await device.renderApp(`/prevention?tab=${tab}`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an address and a risk level are enough to add a building', async () => {
  device.api.handle('post', '/buildings', () => BUILDING);
  await device.renderApp('/buildings/new');
  await device.fillField('Adresse', '8, rue du Moulin');
  await pressControl('Risque élevé', 'checkbox');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/buildings')).toMatchObject([{ riskLevel: 'high', lat: null }]);
});

test('emptying the coordinates removes them', async () => {
  await device.renderApp(`/buildings/${BUILDING.id}/edit`);
  await device.user.clear(await screen.findByLabelText('Coordonnées'));
  await pressControl('Enregistrer');
  expect(device.listBodies('patch', '/buildings/{id}')).toMatchObject([{ lat: null, lng: null }]);
});

test('a visit with nobody present is saved without a result', async () => {
  await device.renderApp(`/buildings/${BUILDING.id}`);
  await pressControl('Faire une inspection');
  await pressControl('Occupant absent', 'checkbox');
  await pressControl('Enregistrer l’inspection');
  await advanceTime(1000);
  expect(device.listBodies('put', '/inspections/{id}')).toMatchObject([
    { result: null, details: { visitOutcome: 'absent' } },
  ]);
});

test('buildings are searched offline, ignoring accents', async () => {
  device.api.seed('/buildings', [BUILDING, { ...BUILDING, id: 'other', address: '5, rang A' }]);
  await device.restartOffline('/prevention');
  await device.fillField('Rechercher', 'eglise');
  await advanceTime(500);
  expect(screen.getByText(BUILDING.address)).toBeOnTheScreen();
  expect(screen.queryByText('5, rang A')).toBeNull();
});

test('a building visited offline is labelled in the list', async () => {
  await device.restartOffline('/prevention');
  await pressControl(/rue de l’Église/);
  await pressControl('Faire une inspection');
  await pressControl('Enregistrer l’inspection');
  await screen.findByText('À envoyer');
  await pressControl('Retour');
  expect(await screen.findByRole('button', { name: /rue de l’Église/ })).toHaveTextContent(
    /À envoyer/,
  );
});
