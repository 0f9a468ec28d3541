import { readFile } from 'node:fs/promises';
import { drawFloorPlanPdf } from '../server/dev/demo/floorPlan.ts';
import { buildRoadCollection } from '../server/dev/demo/roads.ts';
import { expect, test } from './support/fixtures.ts';
import { waitUntilStored } from './support/offline.ts';

const VILLAGE_CENTER = { lat: 46.33, lng: -74.93 };

function addWaterPoint({ api }) {
  return api.post('/water-points', { kind: 'dry_hydrant', number: 'BS-01', ...VILLAGE_CENTER });
}

async function uploadFile(server, { api }, path, file) {
  const body = new FormData();
  body.append('file', file);
  const headers = { Authorization: `Bearer ${api.accessToken}` };
  return (await fetch(`${server.url}/api${path}`, { method: 'POST', headers, body })).json();
}

function getPaintedTile(page) {
  return page.locator('.leaflet-tile[style*="data:image/png"]').first();
}

async function restartOffline(page, path) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.goto(path);
}

test('a water point inspection recorded offline reaches another device after reconnection', async ({
  department,
  openApp,
}) => {
  const path = `/water-points/${(await addWaterPoint(department.admin)).id}`;
  const inspector = await department.addMember({
    displayName: 'Karim Belkacem',
    role: 'prevention',
  });
  const page = await openApp(inspector, path);
  const otherPage = await openApp(department.admin, path);
  await expect(otherPage.getByText('Aucune inspection')).toBeVisible();
  await waitUntilStored(page, 'checklists');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Faire une inspection' }).click();
  await page.getByRole('button', { name: 'Tout conforme, Accès' }).click();
  await page.getByRole('button', { name: 'Tout conforme, Fonctionnement' }).click();
  await page.getByRole('button', { name: 'Enregistrer l’inspection' }).click();
  await expect(page.getByText('À envoyer')).toBeVisible();
  await page.context().setOffline(false);

  await expect(otherPage.getByRole('button', { name: /Karim Belkacem/ })).toContainText('Conforme');
  await expect(page.getByText('À envoyer')).toBeHidden();
});

test('a plan that was never opened shows its PDF after an offline restart', async ({
  server,
  department,
  openApp,
}) => {
  const { admin } = department;
  const building = await admin.api.post('/buildings', { address: '1, rue A', riskLevel: 'high' });
  const { key } = await uploadFile(
    server,
    admin,
    '/media',
    new File([drawFloorPlanPdf('Aréna')], 'Étage.pdf'),
  );
  const plan = await admin.api.post('/plans', {
    title: 'Aréna',
    buildingId: building.id,
    fileKeys: [key],
  });
  const page = await openApp(
    await department.addMember({ displayName: 'Léa Tremblay' }),
    '/prevention?tab=plans',
  );
  await expect(page.getByText('Disponible hors ligne')).toBeVisible();

  await restartOffline(page, `/plans/${plan.id}`);
  await page.getByRole('button', { name: /Étage\.pdf/ }).click();

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('the streets of an imported road file show after an offline restart', async ({
  department,
  openApp,
}) => {
  await addWaterPoint(department.admin);
  const page = await openApp(department.admin, '/street-map');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Importer un fichier de rues' }).click();
  const buffer = Buffer.from(JSON.stringify(buildRoadCollection()));
  await (
    await fileChooser
  ).setFiles({ name: 'rues.geojson', mimeType: 'application/geo+json', buffer });
  await expect(page.getByText('16 noms de rue')).toBeVisible();
  await page.goto('/prevention?tab=water-points&view=due');
  // The server renders about 80 tiles first.
  await expect(page.getByText('Disponible hors ligne')).toBeVisible({ timeout: 60_000 });

  await restartOffline(page, '/prevention?tab=water-points');

  await expect(page.getByRole('button', { name: 'Borne sèche BS-01, Utilisable' })).toBeVisible();
  await expect(getPaintedTile(page)).toBeVisible();
});

test("the wheel scrolls a water point's screen from over its map", async ({
  department,
  openApp,
}) => {
  const { id } = await addWaterPoint(department.admin);
  const page = await openApp(department.admin, `/water-points/${id}`);
  await page.setViewportSize({ width: 360, height: 640 });
  const lastSection = page.getByRole('heading', { name: 'Essais de débit' });
  await expect(page.getByRole('button', { name: 'Borne sèche BS-01, Utilisable' })).toBeVisible();
  await page.getByRole('region', { name: 'Carte' }).hover();
  await expect(lastSection).not.toBeInViewport();

  await page.mouse.wheel(0, 1000);

  await expect(lastSection).toBeInViewport();
});

test('the overview of Canada shows offline, although it was never opened', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin);
  await restartOffline(page, '/street-map');
  await expect(getPaintedTile(page)).toBeVisible();
});

test("the page of Android's WebView draws the app's tiles and reports a pressed marker", async ({
  page,
}) => {
  const readAsset = async name =>
    JSON.parse(
      await readFile(new URL(`../src/assets/map/${name}.generated.json`, import.meta.url)),
    );
  const [image] = Object.values(await readAsset('overviewTiles2'));
  const scene = {
    cameraRequest: { ...VILLAGE_CENTER, zoom: 10 },
    layers: [{ id: 'overview', minZoom: 2, maxNativeZoom: 7, maxZoom: 10 }],
    markers: [{ ...VILLAGE_CENTER, id: 'marker-1', label: 'Borne', svg: '', size: 44 }],
  };
  await page.evaluate(
    ([scene, image]) => {
      const reply = message =>
        document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
      window.ReactNativeWebView = {
        postMessage: text => {
          const { type, requestId, markerId } = JSON.parse(text);
          if (type === 'ready') reply({ type: 'scene', scene });
          if (type === 'tileRequest') reply({ type: 'tile', requestId, image });
          if (type === 'markerPress') document.title = markerId;
        },
      };
    },
    [scene, image],
  );

  await page.setContent((await readAsset('webViewPage')).html);
  await page.getByRole('button', { name: 'Borne' }).click();

  await expect(getPaintedTile(page)).toBeVisible();
  await expect(page).toHaveTitle('marker-1');
});
