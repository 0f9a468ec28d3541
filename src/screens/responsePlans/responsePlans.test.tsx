import { screen } from '@testing-library/react-native';
import { BUILDING, PLAN_FILE, RESPONSE_PLAN } from '../../../dev/fixtures/prevention';
import { createPreventionDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';

let device;

beforeEach(() => {
  device = createPreventionDevice();
});

test('a plan that was never opened shows its PDF offline', async () => {
  device = createPreventionDevice({ role: 'firefighter' });
  await device.restartOffline(`/plans/${RESPONSE_PLAN.id}`);
  await pressControl(/Plan d’étage\.pdf/);
  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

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
  await device.fillField('Titre', 'Aréna');
  await pressControl('Lier un bâtiment');
  await pressControl(/rue de l’Église/);
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/plans')).toMatchObject([
    { buildingId: BUILDING.id, linkedBuildingIds: [] },
  ]);
});

test('editing a section keeps the files', async () => {
  await device.renderApp(`/plans/${RESPONSE_PLAN.id}/edit`);
  await device.fillField('Tactique', 'Dos au vent');
  await pressControl('Enregistrer');
  expect(device.listBodies('patch', '/plans/{id}')).toMatchObject([
    { tactics: 'Dos au vent', fileKeys: [PLAN_FILE.key] },
  ]);
});

test('the main building proposes the title', async () => {
  device.api.seed('/buildings', [{ ...BUILDING, name: 'Aréna municipal' }]);
  await device.renderApp('/plans/new');
  await pressControl('Lier un bâtiment');
  await pressControl(/rue de l’Église/);
  expect(screen.getByLabelText('Titre')).toHaveDisplayValue('Aréna municipal');
});
