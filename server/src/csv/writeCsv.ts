import Papa from 'papaparse';
import type { Language } from '../db/schema.generated.ts';
import { findCellStatus, type CellValue, type Table } from '../tables/table.ts';
import { escapeFormula } from './formulaEscape.ts';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const DIALECTS = {
  fr: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};

function formatField(value: CellValue, decimalSeparator: string): string {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return escapeFormula(value ?? '');
}

/** The header and the rows, without totals, as Excel writes them in `language`. */
export function writeCsv({ columns, rows }: Table, language: Language): Buffer {
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const records = [
    columns.map(({ label }) => label),
    ...rows.map(row =>
      columns.map(column => findCellStatus(column, row)?.label ?? row[column.key] ?? null),
    ),
  ].map(record => record.map(value => formatField(value, decimalSeparator)));
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(records, { delimiter })}\r\n`);
}
