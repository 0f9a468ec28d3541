import { screen } from '@testing-library/react-native';
import { setIsOnline } from '../../../dev/testing/connection';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

async function openPersonnelTable() {
  const device = createTestDevice({ width: 1440 });
  await device.renderApp('/members');
  await screen.findByRole('button', { name: 'Trier par Grade' });
  return { ...device, getLastQuery: () => device.api.listRequests('get', '/members').at(-1).query };
}

test('a column header asks the server for its order', async () => {
  const { getLastQuery } = await openPersonnelTable();
  await pressButtons('Trier par Grade');
  expect(getLastQuery()).toMatchObject({ sort: 'rank', order: 'asc' });
});

test('the header of the sorted column reverses the order', async () => {
  const { getLastQuery } = await openPersonnelTable();
  await pressButtons('Nom complet, ordre croissant');
  expect(getLastQuery()).toMatchObject({ sort: 'displayName', order: 'desc' });
});

test('a sorted table returns to its stored rows offline', async () => {
  const device = await openPersonnelTable();
  await pressButtons('Trier par Grade');
  await setIsOnline(device, false);
  expect(screen.getByText('Temps partiel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Grade' })).toBeNull();
});
