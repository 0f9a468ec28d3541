import type { MemberContext } from '../../context.ts';
import { CSV_CONTENT_TYPE, writeCsv } from '../../csv/writeCsv.ts';
import type { FileResponse } from '../../http/route.ts';
import { groupBy } from '../../tables/aggregates.ts';
import type { Column, TableRow } from '../../tables/table.ts';
import { buildTableSheet, writeWorkbook, XLSX_CONTENT_TYPE } from '../../xlsx/workbook.ts';
import { createTranslate, type Translate } from '../reports/request.ts';
import { getPayPeriod } from './periodService.ts';
import { selectEntries, type EntryRecord } from './queries.ts';
import type { ExportQuery, PayPeriod } from './schemas.ts';
import { sumHours } from './summary.ts';

function listColumns(translate: Translate): Column[] {
  return [
    { key: 'employeeNumber', type: 'text', label: translate('Matricule', 'Employee number') },
    { key: 'displayName', type: 'text', label: translate('Nom', 'Name') },
    { key: 'payCode', type: 'text', label: translate('Code de paie', 'Pay code') },
    { key: 'hours', type: 'hours', label: translate('Heures', 'Hours') },
    { key: 'from', type: 'date', label: translate('Du', 'From') },
    { key: 'to', type: 'date', label: translate('Au', 'To') },
  ];
}

function buildMemberRows(entries: EntryRecord[], { from, to }: PayPeriod): TableRow[] {
  return [...groupBy(entries, entry => entry.payCode)]
    .map(([payCode, codeEntries]) => {
      const [{ employeeNumber, displayName }] = codeEntries;
      return { employeeNumber, displayName, payCode, hours: sumHours(codeEntries), from, to };
    })
    .filter(row => row.hours > 0)
    .sort((first, second) => first.payCode.localeCompare(second.payCode));
}

/** One row per member and pay code. It has no total row, which a payroll system would import. */
export async function exportPayPeriod(
  context: MemberContext,
  { date, format, language = context.actor.language }: ExportQuery,
): Promise<FileResponse> {
  const translate = createTranslate(language);
  const period = await getPayPeriod(context, date);
  const entries = await selectEntries(context.db, { actor: context.actor }, period);
  const entriesByMember = groupBy(entries, entry => entry.memberId);
  const table = {
    columns: listColumns(translate),
    rows: [...entriesByMember.values()].flatMap(group => buildMemberRows(group, period)),
  };
  return {
    contentType: format === 'csv' ? CSV_CONTENT_TYPE : XLSX_CONTENT_TYPE,
    fileName: `${translate('paie', 'payroll')}-${period.from}-${period.to}.${format}`,
    createContent: async () =>
      format === 'csv'
        ? writeCsv(table, language)
        : writeWorkbook([buildTableSheet(translate('Heures', 'Hours'), table)]),
  };
}
