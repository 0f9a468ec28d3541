import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readPdfPages, readWorkbookTable } from '../../../test/exportReaders.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { downloadFile } from '../../../test/testDownloads.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';
import { addDays } from '../../time/calendarDate.ts';

const server = setUpTestServer();

function downloadReport({ admin }, pathAndQuery) {
  return downloadFile(server, admin, `/reports/${pathAndQuery}`);
}

describe('118 shifts of 12 hours and one of 3.5 hours', () => {
  let department, member;
  const downloadHours = query =>
    downloadReport(department, `hours?from=2026-01-01&to=2026-12-31&${query}`);

  beforeAll(async () => {
    department = await createTestDepartment(server);
    member = await department.addMember({ displayName: '=SOMME(A1:A9)' });
    for (let index = 0; index < 119; index += 1) {
      const date = addDays('2026-01-02', 3 * index);
      await addStaffedShift(department, member, {
        start: `${date}T08:00`,
        end: `${date}T${index === 0 ? '11:30' : '20:00'}`,
      });
    }
  });

  test('give numeric cells that sum to 1419.5', async () => {
    expect(await readWorkbookTable(await downloadHours('format=xlsx'))).toMatchObject({
      rows: [{ Total: 1419.5 }, { Total: 0 }],
      totals: { Total: 1419.5 },
    });
  });

  test('keep a name that starts with = as text', async () => {
    const { rows } = await readWorkbookTable(await downloadHours('format=xlsx'));
    expect(rows[0].Membre).toBe('=SOMME(A1:A9)');
  });

  test.each([
    ['fr', 'Total 1 419,5 h 0 h 1 419,5 h 119'],
    ['en', 'Total 1,419.5 h 0 h 1,419.5 h 119'],
  ])('give a PDF in %s with "%s"', async (language, expected) => {
    const pages = await readPdfPages(await downloadHours(`format=pdf&language=${language}`));
    expect(pages.at(-1)).toContain(expected);
  });

  test('repeat the table header on the later pages of the PDF', async () => {
    const pages = await readPdfPages(await downloadHours(`format=pdf&memberId=${member.id}`));
    expect(pages[2]).toMatch(/^Date Quart Caserne Type Présence Heures/);
  });
});

describe('a new department', () => {
  let department;

  beforeEach(async () => {
    department = await createTestDepartment(server);
  });

  test.each(['compliance', 'hours', 'maintenance', 'training', 'ppe', 'prevention'])(
    'exports its %s report as a workbook with totals',
    async kind => {
      const { totals } = await readWorkbookTable(
        await downloadReport(department, `${kind}?format=xlsx`),
      );
      expect(Object.values(totals)).toContain(0);
    },
  );

  test('exports a report without rows as a PDF with the department and period', async () => {
    const [page] = await readPdfPages(await downloadReport(department, 'training?format=pdf'));
    expect(page).toMatch(/^SSI de test .* Du 1er janvier 2027 au 9 janvier 2027/);
  });

  test('exports an inspection made at 21:30 as a date cell with its local date', async () => {
    const { admin } = department;
    await server.setClock('2027-01-15T21:30:00-05:00');
    const item = await expectSuccess(
      admin.post('/ppe', { type: 'coat', serial: 'M-1', manufactureDate: '2022-03-01' }),
    );
    await expectSuccess(
      admin.post('/inspections', {
        targetType: 'ppe',
        targetId: item.id,
        result: 'pass',
        date: '2027-01-15',
      }),
    );
    const { rows } = await readWorkbookTable(
      await downloadReport(department, `ppe?itemId=${item.id}&format=xlsx`),
    );
    expect(rows).toMatchObject([{ Date: new Date('2027-01-15') }]);
  });
});
