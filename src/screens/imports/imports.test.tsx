import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildImport, buildImportField, DATE_ORDER_QUESTION } from '../../../dev/fixtures/imports';
import { createTestDevice } from '../../../dev/testing/renderApp';

const RESULT = {
  createdRowCount: 2,
  duplicateRowCount: 0,
  rejectedRowCount: 1,
  invitableMemberIds: ['member-2'],
};

async function openPath(path, role = 'admin') {
  const device = createTestDevice({ role });
  const pressText = async text => device.user.press(await screen.findByText(text));
  device.api.seed('/assets', []);
  await device.renderApp(path);
  return { ...device, pressText };
}

async function uploadFile(preview = buildImport()) {
  const device = await openPath('/imports/member');
  const { api, pressText } = device;
  api.handle('post', '/imports', () => preview);
  api.handle('patch', '/imports/{id}', () => buildImport());
  api.handle('post', '/imports/{id}/commit', () => RESULT);
  api.handle('get', '/imports/{id}/progress', () => ({ progress: 0.4 }));
  await pressText('Choisir un fichier');
  await screen.findByText('personnel.xlsx');
  return { ...device, getLastChange: () => api.listRequests('patch', '/imports/{id}').at(-1).body };
}

test('an empty list leads to its import', async () => {
  const { pressText } = await openPath('/assets', 'officer');
  await pressText('Importer un fichier Excel');
  expect(await screen.findByText('Importer le matériel')).toBeOnTheScreen();
});

test('a role is offered only the lists that it may import', async () => {
  await openPath('/imports', 'prevention');
  expect(await screen.findByText('Bornes, coordonnées et débits')).toBeOnTheScreen();
  expect(screen.queryByText('Noms et adresses')).not.toBeOnTheScreen();
});

test('a file that is too large shows the limits', async () => {
  const { api, pressText } = await openPath('/imports/member');
  api.handle('post', '/imports', () => Promise.reject(createRefusal(413, 'payload_too_large')));
  await pressText('Choisir un fichier');
  expect(await screen.findByText(/50\sMo et 200\s000 lignes/)).toBeOnTheScreen();
});

test('an open question blocks the preview', async () => {
  await uploadFile(buildImport({ questions: [DATE_ORDER_QUESTION] }));
  expect(screen.getByRole('button', { name: 'Voir l’aperçu' })).toBeDisabled();
});

test('columns are sent in the order in which they were chosen', async () => {
  const fields = [buildImportField({ columnIndexes: [], samples: [] })];
  const { pressText, getLastChange } = await uploadFile(buildImport({ fields }));
  for (const text of ['Requis', 'Prénom', 'Famille', 'Appliquer']) await pressText(text);
  expect(getLastChange().mapping).toMatchObject([{ key: 'displayName', columnIndexes: [1, 0] }]);
});

test('an unknown value is matched with an option', async () => {
  const options = [{ value: 'Lieutenant', label: 'Lieutenant' }];
  const fields = [buildImportField({ key: 'rank', options, unknownTexts: ['Lt'] })];
  const { pressText, getLastChange } = await uploadFile(buildImport({ fields }));
  for (const text of ['Associer', 'Lt', 'Lieutenant']) await pressText(text);
  expect(getLastChange().mapping[0].replacements).toEqual([{ text: 'Lt', value: 'Lieutenant' }]);
});

test('going back to the file asks before discarding the mapping', async () => {
  const { pressText } = await uploadFile();
  await pressText('Précédent');
  expect(await screen.findByText('Abandonner votre saisie?')).toBeOnTheScreen();
});

test('the preview locates each error', async () => {
  const { pressText } = await uploadFile();
  await pressText('Voir l’aperçu');
  expect(screen.getByText(/Ligne 4.*Famille/)).toBeOnTheScreen();
});

test('a running commit shows its progress', async () => {
  const { api, pressText } = await uploadFile();
  api.handle('post', '/imports/{id}/commit', () => new Promise(() => {}));
  for (const text of ['Voir l’aperçu', 'Importer 2 lignes']) await pressText(text);
  expect(await screen.findByText(/Importation en cours.*40/)).toBeOnTheScreen();
});

test('imported members are invited on request', async () => {
  const { api, pressText } = await uploadFile();
  api.handle('post', '/imports/{id}/invitations', () => undefined);
  for (const text of ['Voir l’aperçu', 'Importer 2 lignes', 'Inviter 1 membre'])
    await pressText(text);
  expect(await screen.findByText('1 invitation envoyée')).toBeOnTheScreen();
});
