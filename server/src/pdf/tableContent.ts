import type { Content, TableCell } from 'pdfmake/interfaces.js';
import type { Language } from '../db/schema.generated.ts';
import { sumBy } from '../tables/aggregates.ts';
import { formatCellValue } from '../tables/formatCellValue.ts';
import {
  buildTotalRow,
  findCellStatus,
  isNumericColumn,
  type Column,
  type Table,
  type TableRow,
} from '../tables/table.ts';
import { PDF_COLORS, ROW_TABLE_LAYOUT } from './document.ts';

const CELL_PADDING = 10;
const CHARACTER_COUNTS = { minimum: 12, status: 15, maximum: 36 };

/** Fixed widths, since pdfmake lets one long word push an automatic column off the page. */
function calculateWidths({ columns, rows }: Table, tableWidth: number): number[] {
  const weights = columns.map(({ key, type }) => {
    if (type === 'status') return CHARACTER_COUNTS.status;
    const texts = type === 'text' ? rows.map(row => String(row[key])) : [];
    const maxLength = texts.reduce(
      (max, text) => Math.max(max, text.length),
      CHARACTER_COUNTS.minimum,
    );
    return Math.min(maxLength, CHARACTER_COUNTS.maximum);
  });
  const unitWidth = (tableWidth - CELL_PADDING * columns.length) / sumBy(weights, weight => weight);
  return weights.map(weight => weight * unitWidth);
}

function buildRow(columns: Column[], row: TableRow, language: Language, bold = false): TableCell[] {
  return columns.map(column => {
    const value = row[column.key];
    const status = findCellStatus(column, row);
    if (status) {
      return {
        text: status.label,
        color: PDF_COLORS[status.tone === 'neutral' ? 'secondaryText' : status.tone],
      };
    }
    return {
      text: value === undefined ? '' : formatCellValue(column.type, value, language),
      alignment: isNumericColumn(column) ? 'right' : 'left',
      bold,
    };
  });
}

/** A table `width` points wide, with its header on every page and its totals at the end. */
export function buildTableContent(table: Table, language: Language, width: number): Content {
  const { columns, rows } = table;
  const labels = Object.fromEntries(columns.map(({ key, label }) => [key, label]));
  const totalRow = buildTotalRow(table);
  return {
    layout: ROW_TABLE_LAYOUT,
    fontSize: 8,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      widths: calculateWidths(table, width),
      body: [
        buildRow(columns, labels, language, true),
        ...rows.map(row => buildRow(columns, row, language)),
        ...(totalRow ? [buildRow(columns, totalRow, language, true)] : []),
      ],
    },
  };
}
