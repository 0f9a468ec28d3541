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
const FIRST_COLUMN_WEIGHT = 2.4;
const TEXT_COLUMN_WEIGHT = 1.6;

/** Fixed widths, since pdfmake lets one long word push an automatic column off the page. */
function calculateWidths(columns: Column[], tableWidth: number): number[] {
  const weights = columns.map(({ type }, index) => {
    if (index === 0) return FIRST_COLUMN_WEIGHT;
    return type === 'text' || type === 'status' ? TEXT_COLUMN_WEIGHT : 1.15;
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
      widths: calculateWidths(columns, width),
      body: [
        buildRow(columns, labels, language, true),
        ...rows.map(row => buildRow(columns, row, language)),
        ...(totalRow ? [buildRow(columns, totalRow, language, true)] : []),
      ],
    },
  };
}
