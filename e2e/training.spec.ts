import { readFile } from 'node:fs/promises';
import { addDays } from '../server/src/time/calendarDate.ts';
import { toCalendarDate } from '../server/src/time/zonedTime.ts';
import { readPdfPages, readWorkbookTable } from '../server/test/exportReaders.ts';
import { DESKTOP, expect, test } from './support/fixtures.ts';

function getDateFromToday(department, dayCount) {
  return addDays(toCalendarDate(new Date(), department.timeZone), dayCount);
}

async function downloadExport(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

test('a certification that expires in 29 days is flagged on the dashboard and the profile', async ({
  department,
  openApp,
}) => {
  const { api } = department.admin;
  const member = await department.addMember({ displayName: 'Léa Tremblay' });
  await api.post('/certifications', {
    memberId: member.id,
    name: 'Premier répondant',
    issuedOn: getDateFromToday(department, -700),
    expiresOn: getDateFromToday(department, 29),
  });
  await api.post('/daily-check');

  const page = await openApp(department.admin);
  await expect(
    page.getByRole('button', { name: /Premier répondant.*Léa Tremblay.*29 jours/ }),
  ).toBeVisible();
  await page.goto(`/members/${member.id}`);
  await expect(page.getByText('Premier répondant : à renouveler d’ici 30 jours')).toBeVisible();
});

test('an expiry date reads the same from St. John’s to Vancouver', async ({
  department,
  openApp,
}) => {
  const { admin } = department;
  const { id } = await admin.api.post('/certifications', {
    memberId: admin.id,
    name: 'Premiers soins',
    issuedOn: '2024-01-28',
    expiresOn: '2027-01-28',
  });
  for (const timezoneId of ['America/St_Johns', 'America/Vancouver']) {
    const page = await openApp(admin, `/certifications/${id}`, { timezoneId });
    await expect(page.getByText('28 janvier 2027', { exact: true })).toBeVisible();
  }
});

test('attendance recorded offline issues the certification after reconnecting', async ({
  department,
  openApp,
}) => {
  await department.admin.api.post('/courses', { name: 'Premiers soins', mandatory: true });
  const page = await openApp(department.admin, '/training', DESKTOP);
  await page.getByRole('button', { name: 'Hélène Bergeron · Premiers soins · Manquante' }).click();
  await page.getByLabel('Heures de formation').fill('7,5');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Enregistrer 1 présence' }).click();
  await expect(page.getByText('1 feuille de présence en attente d’envoi')).toBeVisible();
  await page.context().setOffline(false);

  await expect(
    page.getByRole('button', { name: 'Hélène Bergeron · Premiers soins · Valide' }),
  ).toBeVisible();
});

test('the PDF and the workbook of an hours report have the total of the preview', async ({
  department,
  openApp,
}) => {
  const { admin, stationId } = department;
  const member = await department.addMember({ displayName: 'Léa Tremblay' });
  for (const [memberId, start, end] of [
    [admin.id, '2025-12-02T08:00', '2025-12-02T20:00'],
    [member.id, '2025-12-09T19:00', '2025-12-10T07:00'],
    [member.id, '2025-12-31T21:30', '2026-01-01T01:00'],
  ]) {
    const shift = await admin.api.post('/shifts', {
      stationId,
      start,
      end,
      requiredSkills: [{ skill: null, count: 1 }],
    });
    await admin.api.post('/assignments', { shiftId: shift.id, memberId });
  }

  const page = await openApp(admin, '/reports?kind=hours&from=2025-12-01&to=2025-12-31');
  await expect(page.getByRole('group', { name: 'Total des heures' })).toContainText('27,5 h');
  const [pdfText] = await readPdfPages(await downloadExport(page, 'Exporter en PDF'));
  expect(pdfText).toContain('Total 27,5 h 0 h 27,5 h');
  expect(await readWorkbookTable(await downloadExport(page, 'Exporter vers Excel'))).toMatchObject({
    rows: [{ Total: 15.5 }, { Total: 12 }],
    totals: { Total: 27.5 },
  });
});
