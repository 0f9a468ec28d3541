import writeExcelFile, { type Cell, type FileContent, type Sheet } from 'write-excel-file/node';
import {
  buildTotalRow,
  findCellStatus,
  isNumericColumn,
  type CellValue,
  type Column,
  type Table,
  type TableRow,
  type ValueType,
} from '../tables/table.ts';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 50;
/** Leaves room for the filter button. */
const COLUMN_PADDING = 4;
const BOLD = { fontWeight: 'bold' } as const;
const NUMBER_FORMATS: Partial<Record<ValueType, string>> = {
  hours: '#,##0.00',
  percentage: '0.0%',
  currency: '#,##0.00',
};

type Worksheet = Sheet<FileContent>;

/** Text is typed explicitly, so a value that starts with `=` is never a formula. */
function buildCell(
  type: ValueType,
  value: CellValue,
  style?: typeof BOLD | { align: 'left' },
): Cell {
  if (value === null) return null;
  if (typeof value === 'number')
    return { type: Number, value, format: NUMBER_FORMATS[type], ...style };
  // A date-only string is parsed as UTC, which is also how the library converts it.
  if (type === 'date')
    return { type: Date, value: new Date(value), format: 'yyyy-mm-dd', align: 'left', ...style };
  return { type: String, value, ...style };
}

function getCellValue(column: Column, row: TableRow): CellValue {
  return findCellStatus(column, row)?.label ?? row[column.key] ?? null;
}

function calculateWidth(column: Column, rows: TableRow[]): number {
  const textLengths = isNumericColumn(column)
    ? []
    : rows.map(row => String(getCellValue(column, row)).length);
  const maxLength = textLengths.reduce((max, length) => Math.max(max, length), column.label.length);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, maxLength + COLUMN_PADDING));
}

/** A frozen header with filters, the rows, then the totals. `name` has at most 31 characters. */
export function buildTableSheet(name: string, table: Table): Worksheet {
  const { columns, rows } = table;
  const totalRow = buildTotalRow(table);
  const buildRow = (row: TableRow, style?: typeof BOLD): Cell[] =>
    columns.map(column => buildCell(column.type, getCellValue(column, row), style));

  return {
    sheet: name,
    orientation: 'landscape',
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    columns: columns.map(column => ({ width: calculateWidth(column, rows) })),
    data: [
      columns.map(({ label }) => ({ ...BOLD, value: label, backgroundColor: '#F1F1F2' })),
      ...rows.map(row => buildRow(row)),
      // The empty row keeps the totals out of sorting and filtering.
      ...(totalRow ? [[], buildRow(totalRow, BOLD)] : []),
    ],
  };
}

/** One label and one value per row. */
export function buildSummarySheet(
  name: string,
  entries: { label: string; type: ValueType; value: CellValue }[],
): Worksheet {
  return {
    sheet: name,
    orientation: 'landscape',
    columns: [{ width: 30 }, { width: MAX_COLUMN_WIDTH }],
    data: entries.map(({ label, type, value }) => [
      buildCell('text', label, BOLD),
      buildCell(type, value, { align: 'left' }),
    ]),
  };
}

export function writeWorkbook(sheets: Worksheet[]): Promise<Buffer> {
  return writeExcelFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}
