import { DESKTOP, expect, test } from './support/fixtures.ts';

function addShift({ admin, stationId }, date) {
  const requiredSkills = [{ skill: null, count: 1 }];
  const times = { start: `${date}T08:00`, end: `${date}T20:00` };
  return admin.api.post('/shifts', { stationId, requiredSkills, ...times });
}

test("a day in the phone's week strip scrolls the list to it", async ({ department, openApp }) => {
  await addShift(department, '2035-01-20');
  const page = await openApp(department.admin, '/calendar?view=week&date=2035-01-20');
  const sunday = page.getByRole('heading', { name: 'Dimanche 14 janvier' });
  await expect(page.getByText('0 sur 1')).toBeInViewport();
  await expect(sunday).not.toBeInViewport();

  await page.getByRole('button', { name: 'dimanche 14 janvier' }).click();

  await expect(sunday).toBeInViewport();
});

test('a shift dragged back onto its own day is not opened', async ({ department, openApp }) => {
  await addShift(department, '2035-01-15');
  const page = await openApp(department.admin, '/calendar?view=week&date=2035-01-15', DESKTOP);
  const shift = page.getByRole('button', { name: /0 sur 1/ });

  await shift.dragTo(page.getByTestId('day-2035-01-15'), { steps: 8 });
  await page.getByRole('tab', { name: 'Mois' }).click();

  await expect(page).toHaveURL(/calendar\?view=month/);
});

test("a click on a month's shift shows its crew in the panel", async ({ department, openApp }) => {
  await addShift(department, '2035-01-15');
  const page = await openApp(department.admin, '/calendar?date=2035-01-01', DESKTOP);

  await page.getByRole('button', { name: /0 sur 1/ }).click();

  await expect(page.getByRole('button', { name: /Affecter un membre/ })).toBeVisible();
  await expect(page).toHaveURL(/calendar\?date=2035-01-15/);
});
