import { createRequire } from 'node:module';
import { ALL_ROLES } from '../server/src/modules/auth/permissions.ts';
import { ROLES_BY_ENTITY_TYPE } from '../server/src/modules/imports/permissions.ts';
import { expect, test } from './support/fixtures.ts';

const LINES = ['Nom;Prénom;Embauche', 'Côté;Zoé;03/04/2020', 'Roy;Luc;hier'];

test('a Windows-1252 file of members is imported after one question', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/members');
  await page.getByRole('button', { name: 'Importer et exporter' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choisir un fichier' }).click();
  const buffer = Buffer.from(LINES.join('\r\n'), 'latin1');
  await (await fileChooser).setFiles({ name: 'personnel.csv', mimeType: 'text/csv', buffer });

  await page.getByRole('radio', { name: '3 avril 2020' }).click();
  await page.getByRole('button', { name: 'Voir l’aperçu' }).click();
  await expect(page.getByText(/Ligne 3.*Embauche/)).toBeVisible();
  await page.getByRole('button', { name: 'Importer 1 ligne' }).click();
  await page.getByRole('button', { name: 'Terminé' }).click();

  await expect(page.getByText('Zoé Côté')).toBeVisible();
  const { items } = await department.admin.api.get('/members?search=zoe');
  expect(items).toMatchObject([{ hireDate: '2020-04-03' }]);
});

test('the app offers each import to the roles that the server accepts', () => {
  // Playwright compiles the app's files to CommonJS.
  const { canImport } = createRequire(import.meta.url)('../src/utils/importPermissions.ts');
  for (const [entityType, acceptedRoles] of Object.entries(ROLES_BY_ENTITY_TYPE)) {
    const offeredRoles = ALL_ROLES.filter(role => canImport({ role }, entityType));
    expect(new Set(offeredRoles), entityType).toEqual(new Set(acceptedRoles));
  }
});
