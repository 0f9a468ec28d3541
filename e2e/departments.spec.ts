import { createEmail } from './support/apiClient.ts';
import { expect, test } from './support/fixtures.ts';

test('a new department has no widget data, and only its administrator as personnel', async ({
  openApp,
}) => {
  const page = await openApp({ email: createEmail() });
  await page.getByRole('button', { name: 'Créer un service' }).click();
  await page.getByLabel('Nom du service').fill('SSI du Lac');
  await page.getByLabel('Nom de la première caserne').fill('Caserne du Village');
  await page.getByLabel('Votre nom').fill('Hélène Bergeron');
  await page.getByRole('button', { name: 'Créer le service' }).click();

  await expect(page.getByText('Premiers pas')).toBeVisible();
  await expect(
    page.getByText(/^Aucune? (quart|remplacement|entretien|certification) /),
  ).toHaveCount(4);
  await page.getByRole('link', { name: 'Plus' }).click();
  await page.getByRole('button', { name: 'Personnel' }).click();
  await expect(page.getByRole('button', { name: /Caserne du Village/ })).toHaveText([
    /Hélène Bergeron/,
  ]);
});

test('a waiting account enters the department that invites it', async ({ department, openApp }) => {
  const email = createEmail();
  const memberPage = await openApp({ email });
  await expect(memberPage.getByText('En attente d’une invitation')).toBeVisible();

  const adminPage = await openApp(department.admin, '/members/new');
  await adminPage.getByLabel('Nom complet').fill('Noah Bouchard');
  await adminPage.getByLabel('Courriel').fill(email);
  await adminPage.getByRole('button', { name: 'Envoyer l’invitation' }).click();

  await expect(memberPage.getByRole('link', { name: 'Accueil' })).toBeVisible();
});

test('the session survives a reload', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/more');
  await department.addMember({ displayName: 'Noah Bouchard' });
  await page.goto('/members');
  await expect(page.getByRole('button', { name: /Noah Bouchard/ })).toBeVisible();
});
