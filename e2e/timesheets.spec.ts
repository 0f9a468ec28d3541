import { readFile } from 'node:fs/promises';
import { readWorkbookTable } from '../server/test/exportReaders.ts';
import { expect, test } from './support/fixtures.ts';

test('a recorded incident reaches the payroll export with its minimum', async ({
  department,
  openApp,
}) => {
  await department.addMember({ displayName: 'Léa Tremblay', employeeNumber: '0042' });
  const page = await openApp(department.admin, '/activities/new');
  await page.getByRole('button', { name: 'Type, Choisir' }).click();
  await page.getByRole('radio', { name: /Incendie/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2025-06-10');
  await page.getByLabel('Début').fill('14:00');
  await page.getByLabel('Fin', { exact: true }).fill('14:45');
  await page.getByRole('checkbox', { name: /Léa Tremblay/ }).click();
  await page.getByRole('button', { name: /Enregistrer/ }).click();
  await expect(page.getByText(/3\sh·Minimum payé/)).toBeVisible();

  await page.goto('/hours?date=2025-06-10');
  await page.getByRole('button', { name: 'Verrouiller la période' }).click();
  await page.getByRole('button', { name: 'Verrouiller', exact: true }).click();
  await page.getByRole('button', { name: 'Exporter' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Excel/ }).click();
  const { rows } = await readWorkbookTable(await readFile(await (await download).path()));
  expect(rows).toMatchObject([{ Matricule: '0042', 'Code de paie': 'INT', Heures: 3 }]);
});
