import { expect, test } from './support/fixtures.ts';
import { waitUntilStored } from './support/offline.ts';

const WEEK_PATH = '/availability?date=2035-01-15';

function getMondayCell(page) {
  return page.getByRole('button', { name: /^Lundi 15 janvier/ });
}

test('the calendar opens after a reload without a network, although it was never opened', async ({
  department,
  openApp,
}) => {
  const { admin, stationId } = department;
  const date = department.createdAt.slice(0, 10);
  const requiredSkills = [{ skill: null, count: 3 }];
  await admin.api.post('/shifts', {
    stationId,
    start: `${date}T08:00`,
    end: `${date}T20:00`,
    requiredSkills,
  });
  const page = await openApp(await department.addMember({ displayName: 'Léa Tremblay' }));
  await waitUntilStored(page, 'availability');

  await page.context().setOffline(true);
  await page.goto(`/calendar?date=${date}`);

  await expect(page.getByText('8 h à 20 h')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: /données d/ })).toBeVisible();
});

test('availability, an inspection and a training record entered offline all reach a second device', async ({
  department,
  openApp,
}) => {
  const { admin, stationId } = department;
  const officer = await department.addMember({ displayName: 'Marc Gagnon', role: 'officer' });
  const asset = await admin.api.post('/assets', { stationId, kind: 'equipment', name: 'Scie 1' });
  const course = await admin.api.post('/courses', { name: 'Sauvetage sur glace' });
  const page = await openApp(officer);
  const secondPage = await openApp(officer, WEEK_PATH);
  await waitUntilStored(page, 'courses');
  await page.context().setOffline(true);

  await page.goto(WEEK_PATH);
  await getMondayCell(page).click();
  await expect(getMondayCell(page)).toHaveAccessibleName(/Disponible · À envoyer$/);

  await page.goto(`/inspect/asset/${asset.id}`);
  await page.getByRole('button', { name: 'Tout conforme' }).first().click();
  await page.getByRole('button', { name: /^Enregistrer/ }).click();
  await expect(page.getByText('Inspection enregistrée')).toBeVisible();

  await page.goto(`/training/attendance?courseId=${course.id}&memberId=${officer.id}`);
  await page.getByLabel(/heures/i).fill('3');
  await page.getByRole('button', { name: 'Enregistrer 1 présence' }).click();
  await expect(page.getByText('Présences enregistrées')).toBeVisible();

  await page.getByRole('button', { name: '3 en attente' }).click();
  await page.context().setOffline(false);

  await expect(page.getByText('Tout est envoyé')).toBeVisible();
  await expect(getMondayCell(secondPage)).toHaveAccessibleName(/· Disponible$/);
  await secondPage.goto(`/inspections/asset/${asset.id}`);
  await expect(secondPage.getByRole('button', { name: /Marc Gagnon/ })).toHaveCount(1);
  await secondPage.goto(`/members/${officer.id}/training`);
  await expect(secondPage.getByText('Sauvetage sur glace').first()).toBeVisible();
});

test('two tabs share one queue and send its write once', async ({ department, openApp }) => {
  const page = await openApp(department.admin, WEEK_PATH);
  const context = page.context();
  await expect(getMondayCell(page)).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(WEEK_PATH);
  await expect(getMondayCell(secondTab)).toBeVisible();
  const answeredMethods = [];
  context.on('response', response => answeredMethods.push(response.request().method()));

  await context.setOffline(true);
  await getMondayCell(page).click();
  await expect(getMondayCell(secondTab)).toHaveAccessibleName(/À envoyer$/);
  await context.setOffline(false);

  await expect(getMondayCell(page)).toHaveAccessibleName(/· Non disponible$/);
  await expect(getMondayCell(secondTab)).toHaveAccessibleName(/· Non disponible$/);
  expect(answeredMethods.filter(method => method === 'PUT')).toHaveLength(1);
});

test('a sign-out without a network revokes the session once the network returns', async ({
  department,
  openApp,
}) => {
  const { admin } = department;
  const countBrowserSessions = async () =>
    (await admin.api.get('/sessions')).items.filter(session => !session.isCurrent).length;
  const page = await openApp(admin, '/settings');
  await waitUntilStored(page, 'stations');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Déconnexion' }).click();
  await page.getByRole('button', { name: 'Me déconnecter' }).click();
  await expect(page.getByRole('button', { name: 'Recevoir un code' })).toBeVisible();
  await page.reload();
  expect(await countBrowserSessions()).toBe(1);
  await page.context().setOffline(false);

  await expect.poll(countBrowserSessions).toBe(0);
});
