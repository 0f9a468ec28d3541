import { DESKTOP, expect, test } from './support/fixtures.ts';

test('a refused form scrolls to its first error', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new');
  await page.getByLabel('Date d’embauche').fill('2020-05-01');
  await expect(page.getByLabel('Nom complet')).not.toBeInViewport();

  await page.getByRole('button', { name: 'Ajouter sans invitation' }).click();

  await expect(page.getByLabel('Nom complet')).toBeInViewport();
});

test('a typed time is shown on 24 hours in an American browser', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/shifts/new', { locale: 'en-US' });

  await page.getByLabel('Début').fill('1830');
  await page.keyboard.press('Tab');

  await expect(page.getByLabel('Début')).toHaveValue(/^18\sh\s30$/);
});

test('an unreadable date keeps its text, with an error', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new');

  await page.getByLabel('Date d’embauche').fill('01/02/2020');
  await page.keyboard.press('Tab');

  await expect(page.getByText(/^Entrez une date comme/)).toBeVisible();
  await expect(page.getByLabel('Date d’embauche')).toHaveValue('01/02/2020');
});

test('an unreadable optional date blocks the submission', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new');
  await page.getByLabel('Nom complet').fill('Sofia Roy');
  await page.getByLabel('Date d’embauche').fill('01/02/2020');

  await page.getByRole('button', { name: 'Ajouter sans invitation' }).click();

  await expect(page.getByText('Corrigez les champs signalés.')).toBeVisible();
});

test('the space bar selects a choice', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new');

  await page.getByRole('checkbox', { name: 'English' }).press('Space');

  await expect(page.getByRole('checkbox', { name: 'English' })).toBeChecked();
});

test('the sidebar leaves a changed form only after a confirmation', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/members/new', DESKTOP);
  await page.getByLabel('Nom complet').fill('Sofia Roy');

  await page.getByRole('link', { name: 'Horaire' }).click();
  await expect(page.getByLabel('Nom complet')).toHaveValue('Sofia Roy');
  await page.getByRole('button', { name: 'Abandonner' }).click();

  await expect(page).toHaveURL(/\/calendar/);
});

test('closing the tab of a changed form asks first', async ({ department, openApp }) => {
  const page = await openApp(department.admin, '/members/new');
  await page.getByLabel('Nom complet').fill('Sofia Roy');

  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});
