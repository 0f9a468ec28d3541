import { screen } from '@testing-library/react-native';
import { createAssetDevice } from '../../../dev/testing/fieldDevices';

let device;

beforeEach(() => {
  device = createAssetDevice();
});

test('a numeric item can be added to a checklist', async () => {
  await device.renderApp('/checklists');
  await device.pressControl(/^Autopompe/);
  await device.pressControl('Ajouter un point');
  await device.fillField('Libellé', 'Mousse');
  await device.fillField('Unité de mesure', 'L');
  await device.pressControl('Terminé');
  await device.pressControl('Enregistrer');
  expect(await screen.findByText('4 points')).toBeOnTheScreen();
});

test('a section without an item is refused', async () => {
  await device.renderApp('/checklists/asset/edit');
  await device.pressControl('Enregistrer');
  expect(await screen.findByText('Ajoutez au moins un point.')).toBeOnTheScreen();
});
