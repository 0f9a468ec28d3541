import { addDays } from '../server/src/time/calendarDate.ts';
import { toCalendarDate } from '../server/src/time/zonedTime.ts';
import { expect, test } from './support/fixtures.ts';

let asset;

test.beforeEach(async ({ department: { admin, stationId } }) => {
  asset = await admin.api.post('/assets', {
    stationId,
    kind: 'vehicle',
    category: 'pumper',
    name: 'Autopompe 201',
    serial: 'SP-2019',
  });
});

async function clickButtons(page, names) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function recordFailureWithPhoto(page) {
  await clickButtons(page, ['Faire une inspection']);
  await page
    .getByRole('radiogroup', { name: 'Vannes de refoulement' })
    .getByRole('radio', { name: 'Défaut' })
    .click();
  await page.getByRole('tab', { name: 'Majeur' }).click();
  await page.getByRole('button', { name: 'Ajouter une photo' }).first().click();
  const photo = { name: 'vanne.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, ['Choisir une photo']);
  await (await fileChooser).setFiles(photo);
  await page.getByRole('button', { name: 'Photo 1 sur 1' }).waitFor();
  await clickButtons(page, ['Enregistrer sans terminer']);
}

test('an asset 80 days into a 90-day interval is due soon on the dashboard', async ({
  department,
  openApp,
}) => {
  await department.admin.api.patch(`/assets/${asset.id}`, {
    lastMaintenance: addDays(toCalendarDate(new Date(), department.timeZone), -80),
    maintenanceIntervalDays: 90,
  });
  const page = await openApp(department.admin);
  await expect(page.getByRole('button', { name: /Autopompe 201.*Bientôt dû/ })).toBeVisible();
});

test('a failed inspection takes the asset out of service, and a colleague sees its photo', async ({
  department,
  openApp,
}) => {
  await recordFailureWithPhoto(await openApp(department.admin, `/assets/${asset.id}`));

  const page = await openApp(
    await department.addMember({ displayName: 'Léa Tremblay' }),
    `/assets/${asset.id}`,
  );
  await expect(page.getByText('Hors service', { exact: true })).toBeVisible();
  await clickButtons(page, ['Non conforme']);
  const image = page.getByRole('button', { name: 'Photo 1 sur 1' }).locator('img');
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
});

test('a defect reported at two inspections is one deficiency, with both photos', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, `/assets/${asset.id}`);
  await recordFailureWithPhoto(page);
  await recordFailureWithPhoto(page);

  await expect
    .poll(async () => (await department.admin.api.get('/deficiencies')).items)
    .toMatchObject([{ item: 'Vannes de refoulement', photoKeys: { length: 2 } }]);
});

test('three lost responses give one inspection, one photo and an empty queue', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, `/assets/${asset.id}`);
  let lostCount = 0;
  const loseResponse = async route => {
    await route.fetch();
    await route.abort();
    lostCount += 1;
  };
  await page.route('**/api/inspections/*', loseResponse, { times: 3 });
  await recordFailureWithPhoto(page);

  await expect.poll(() => lostCount).toBe(3);
  await page.goto('/sync');
  await expect(page.getByText('Tout est envoyé')).toBeVisible();
  expect((await department.admin.api.get('/inspections')).items).toMatchObject([
    { checklist: [{ photoKeys: [expect.any(String)] }] },
  ]);
});

test('offline, a 20-item check of an asset that was never opened takes six taps', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/more');
  await page.waitForResponse(/\/api\/assets\?/);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await clickButtons(page, ['Véhicules', 'Autopompe 201']);

  await clickButtons(page, [
    'Faire une inspection',
    'Tout conforme, Extérieur',
    'Tout conforme, Cabine',
    'Tout conforme, Pompe et réservoir',
    'Tout conforme, Matériel à bord',
    'Enregistrer l’inspection',
  ]);
  await expect(page.getByRole('button', { name: /Conforme.*À envoyer/ })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await department.admin.api.get('/inspections')).items[0]?.checklist.length)
    .toBe(20);
});

for (const timezoneId of ['America/St_Johns', 'America/Vancouver']) {
  test(`an evening inspection keeps its date on a device in ${timezoneId}`, async ({
    department,
    openApp,
  }) => {
    await department.admin.api.post('/inspections', {
      targetType: 'asset',
      targetId: asset.id,
      result: 'pass',
      date: '2026-01-15',
      editedAt: '2026-01-15T21:30',
    });
    const page = await openApp(department.admin, `/assets/${asset.id}`, { timezoneId });
    await expect(page.getByRole('button', { name: /15 janvier 2026/ })).toBeVisible();
  });
}

test('a keyboard scanner opens an asset, also after an unknown code', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/scan');
  await expect(page.getByLabel('Code ou numéro de série')).toBeFocused();
  await page.keyboard.type('X-1\n');
  await expect(page.getByText(/Aucune fiche/)).toBeVisible();
  await page.keyboard.type('sp2019\n');
  await expect(page.getByRole('heading', { name: 'Autopompe 201' })).toBeVisible();
});
