import { screen } from '@testing-library/react-native';
import { createAssetDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';

let device;

beforeEach(() => {
  device = createAssetDevice();
});

test('a numeric item can be added to a checklist', async () => {
  await device.renderApp('/checklists');
  await pressControl(/^Autopompe/);
  await pressControl('Ajouter un point');
  await device.fillField('Libellé', 'Mousse');
  await device.fillField('Unité de mesure', 'L');
  await pressControl('Terminé');
  await pressControl('Enregistrer');
  expect(await screen.findByText('4 points')).toBeOnTheScreen();
});

test('a section without an item is refused', async () => {
  await device.renderApp('/checklists/asset/edit');
  await pressControl('Enregistrer');
  expect(await screen.findByText('Ajoutez au moins un point.')).toBeOnTheScreen();
});
