import { DESKTOP, expect, test } from './support/fixtures.ts';

test('a sidebar link moves the focus into its screen', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/', DESKTOP);

  await page.getByRole('link', { name: 'Paramètres' }).press('Enter');
  await page.getByRole('button', { name: /Langue/ }).waitFor();

  await expect(page.getByRole('main')).toBeFocused();
});

test('going back returns the focus to the opened row', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members', DESKTOP);
  const row = page.getByRole('button', { name: /Hélène Bergeron.*Caserne 1/ });

  await row.press('Enter');
  await page.getByRole('button', { name: 'Retour' }).press('Enter');

  await expect(row).toBeFocused();
});

test('Tab visits the rows of a long list in order', async ({ department, openApp }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Pompier ${index + 10}`);
  const fields = {
    role: 'firefighter',
    employment: 'part_time',
    stationIds: [department.stationId],
    skills: [],
  };
  for (const displayName of names)
    await department.admin.api.post('/members', { ...fields, displayName });
  const page = await openApp(department.admin, '/members', DESKTOP);
  await page.getByRole('button', { name: /Hélène Bergeron.*Caserne 1/ }).focus();

  for (const name of names) {
    const row = page.getByRole('button', { name });
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});

test('a sheet keeps the focus inside it', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members', DESKTOP);
  await page.getByRole('button', { name: 'Filtres' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Fermer' })).toBeFocused();

  await page.keyboard.press('Shift+Tab');

  await expect(page.getByRole('button', { name: 'Terminé' })).toBeFocused();
});

test('Escape closes a menu and returns the focus to its button', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/assets', DESKTOP);
  const menuButton = page.getByRole('button', { name: 'Autres actions' });
  await menuButton.press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('Enter in a text field submits its form', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new', DESKTOP);
  await page.getByLabel('Nom complet').fill('Sofia Roy');

  await page.keyboard.press('Enter');

  await expect(page).not.toHaveURL(/\/new$/);
});
