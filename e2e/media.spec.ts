import { createImage } from '../server/test/testMedia.ts';
import { expect, test } from './support/fixtures.ts';
import { installSpeechEngine } from './support/speech.ts';

/** One page filled with blue. */
const PDF_SOURCE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R>> endobj
4 0 obj <</Length 25>> stream
0 0 1 rg 0 0 612 792 re f
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** The dominant channel of the pixel at the centre of an image or canvas. */
function readCenterColor(locator) {
  return locator.evaluate(async element => {
    await element.decode?.();
    const context = new OffscreenCanvas(301, 301).getContext('2d');
    context.drawImage(element, 0, 0, 301, 301);
    const channels = [...context.getImageData(150, 150, 1, 1).data.slice(0, 3)];
    return ['red', 'green', 'blue'][channels.findIndex(value => value > 160)];
  });
}

async function openNotesField(page, permissions) {
  // Chromium denies every permission that this call does not grant.
  await page.context().grantPermissions(permissions);
  await installSpeechEngine(page, 'couture à refaire');
  await page.goto('/ppe/new');
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.pressSequentially('Manche usée.');
  return notes;
}

test('with the microphone denied, notes are typed and there is no dictation button', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin);
  const notes = await openNotesField(page, []);
  await expect(notes).toHaveValue('Manche usée.');
  await expect(page.getByRole('button', { name: 'Dicter' })).toBeHidden();
});

test('with the microphone granted, dictated text follows the typed text', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin);
  const notes = await openNotesField(page, ['microphone']);
  await page.getByRole('button', { name: 'Dicter' }).click();
  await expect(notes).toHaveValue('Manche usée. Couture à refaire');
});

test('a PDF attached by a member opens on another device', async ({ department, openApp }) => {
  const member = await department.addMember({ displayName: 'Léa Tremblay' });
  const page = await openApp(member, `/members/${member.id}`);
  await page.getByRole('button', { name: 'Ajouter un premier document' }).click();
  await page.getByLabel('Titre').fill('Permis 4A');
  await page.getByRole('button', { name: 'Joindre un fichier' }).click();
  await chooseFile(page, 'Choisir un PDF', {
    name: 'permis.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(PDF_SOURCE),
  });
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  const adminPage = await openApp(department.admin, `/members/${member.id}`);
  await adminPage.getByRole('button', { name: /^Permis 4A/ }).click();
  await expect
    .poll(() => readCenterColor(adminPage.getByRole('img', { name: 'Page 1' })))
    .toBe('blue');
});

test('a drawing whose upload was cut off is sent after a reload', async ({
  department,
  openApp,
}) => {
  const { admin } = department;
  const manufactureDate = `${new Date().getFullYear() - 1}-01`;
  const item = await admin.api.post('/ppe', { type: 'hood', serial: 'CG-1', manufactureDate });
  const page = await openApp(admin, `/inspect/ppe/${item.id}`, { serviceWorkers: 'block' });
  // A handler that never answers leaves each upload in flight.
  await page.route('**/api/media', () => {});

  await page.getByRole('button', { name: 'Tout conforme, État général' }).click();
  await page.getByRole('button', { name: 'Tout conforme, Examen approfondi' }).click();
  await page.getByRole('button', { name: 'Ajouter une photo' }).click();
  const buffer = await createImage().png().toBuffer();
  await chooseFile(page, 'Choisir une photo', {
    name: 'cagoule.png',
    mimeType: 'image/png',
    buffer,
  });
  await page.getByRole('button', { name: 'Photo 1 sur 1' }).click();
  await page.getByRole('button', { name: 'Annoter', exact: true }).click();
  await page.getByRole('img', { name: 'Zone de dessin' }).click();
  await page.getByRole('button', { name: 'Terminé' }).click();
  await expect(page.getByRole('heading', { name: 'Photo 1 sur 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Fermer' }).click();
  const saved = page.waitForResponse('**/api/inspections/*');
  await page.getByRole('button', { name: 'Enregistrer l’inspection' }).click();
  const { entity } = await (await saved).json();

  const otherPage = await openApp(admin, `/inspections/${entity.id}`);
  await expect(otherPage.getByLabel('Photo non disponible')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');
  const photo = otherPage.getByRole('button', { name: 'Photo 1 sur 1' }).locator('img');
  await expect.poll(() => readCenterColor(photo)).toBe('red');
});
