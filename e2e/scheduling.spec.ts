import { DESKTOP, expect, test } from './support/fixtures.ts';

/** A Monday, far enough ahead for its shifts to be in the future. */
const MONDAY = '2035-01-15';

function addShift({ admin, stationId }, start, end) {
  const requiredSkills = [{ skill: null, count: 1 }];
  return admin.api.post('/shifts', { stationId, start, end, requiredSkills });
}

test('a shift made from a new template shows 0 of 4 in the month and the week', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/calendar?view=week');
  await page.getByRole('button', { name: 'Semaine suivante' }).click();
  await page.getByRole('button', { name: /^lundi/ }).click();

  await page.getByRole('button', { name: 'Ajouter un premier quart' }).click();
  await page.getByRole('button', { name: 'Ajouter un premier modèle' }).click();
  await page.getByLabel('Nom', { exact: true }).fill('Jour');
  await page.getByRole('button', { name: 'Créer le modèle' }).click();
  await page.getByRole('button', { name: /Jour.*4 postes/ }).click();

  await expect(page.getByRole('button', { name: /^lundi.*1 quart/ })).toBeVisible();
  await expect(page.getByText('0 sur 4')).toBeVisible();
  await page.getByRole('tab', { name: 'Mois' }).click();
  await expect(page).toHaveURL(/view=month/);
  await expect(page.getByText('0 sur 4')).toBeVisible();
});

test('an overlapping assignment shows an error and is not saved', async ({
  department,
  openApp,
}) => {
  const { admin } = department;
  const day = await addShift(department, `${MONDAY}T08:00`, `${MONDAY}T20:00`);
  const night = await addShift(department, `${MONDAY}T19:00`, '2035-01-16T07:00');
  await admin.api.post('/assignments', { shiftId: day.id, memberId: admin.id });
  const page = await openApp(admin, `/shifts/${night.id}`);

  await page.getByRole('button', { name: /Affecter un membre/ }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Affecter Hélène Bergeron' }).click();

  await expect(dialog.getByRole('alert')).toContainText('déjà un quart qui chevauche celui-ci');
  expect((await admin.api.get(`/shifts/${night.id}`)).assignments).toEqual([]);
});

test('a shift dragged with the mouse moves, and undo puts it back', async ({
  department,
  openApp,
}) => {
  const shift = await addShift(department, `${MONDAY}T08:00`, `${MONDAY}T20:00`);
  const readStart = async () => (await department.admin.api.get(`/shifts/${shift.id}`)).start;
  const page = await openApp(department.admin, `/calendar?view=week&date=${MONDAY}`, DESKTOP);

  await page
    .getByRole('button', { name: /0 sur 1/ })
    .dragTo(page.getByTestId('day-2035-01-18'), { steps: 8 });

  await expect.poll(readStart).toBe('2035-01-18T08:00:00-05:00');
  await expect(page).toHaveURL(/calendar/);
  await page.getByRole('button', { name: 'Annuler' }).click();
  await expect.poll(readStart).toBe(shift.start);
});
