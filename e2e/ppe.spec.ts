import { addDays, addMonths } from '../server/src/time/calendarDate.ts';
import { toCalendarDate } from '../server/src/time/zonedTime.ts';
import { expect, test } from './support/fixtures.ts';

test('an item made ten years and one day ago is retired and cannot be issued', async ({
  department,
  openApp,
}) => {
  const { admin, timeZone } = department;
  const manufactureDate = addMonths(addDays(toCalendarDate(new Date(), timeZone), -1), -120);
  const { id } = await admin.api.post('/ppe', { type: 'coat', serial: 'MA-1', manufactureDate });

  const page = await openApp(admin, `/ppe/${id}`);
  await page.getByRole('button', { name: 'Attribuer à un membre' }).click();

  await expect(page.getByText('il ne peut plus être attribué')).toBeVisible();
  await expect(page.getByText('Retiré', { exact: true })).toBeVisible();
  await expect(admin.api.patch(`/ppe/${id}`, { memberId: admin.id })).rejects.toThrow(
    'ppe_retired',
  );
});

test('a new item is issued, then made current by an advanced inspection', async ({
  department,
  openApp,
}) => {
  await department.addMember({ displayName: 'Léa Tremblay' });
  const page = await openApp(department.admin, '/ppe');
  await page.getByRole('button', { name: 'Ajouter un premier article' }).click();
  await page.getByLabel('No de série ou de lot').fill('MA-2');
  await page.getByLabel('Date de fabrication').fill(`${new Date().getFullYear() - 3}-05-01`);
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await page.getByRole('button', { name: 'Attribuer à un membre' }).click();
  await page.getByRole('button', { name: 'Membre, Choisir' }).click();
  await page.getByRole('radio', { name: 'Léa Tremblay' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByRole('button', { name: /Léa Tremblay Attribution/ }).click();
  const coatRow = page.getByRole('button', { name: /Manteau/ });
  await expect(coatRow).toContainText('À inspecter');

  await page.getByRole('button', { name: 'Inspecter l’ensemble' }).click();
  await page.getByRole('checkbox', { name: 'Avancée' }).click();
  await expect(page.getByText('Examen approfondi')).toBeVisible();
  await page.getByRole('button', { name: 'Tout conforme' }).last().click();
  await page.getByRole('button', { name: 'Tout conforme' }).first().click();
  await page.getByRole('button', { name: 'Enregistrer l’inspection' }).click();
  await expect(coatRow).toContainText('En service');
});
