import { z } from 'zod';

export const valueTypeSchema = z.enum([
  'text',
  'status',
  'date',
  'number',
  'hours',
  'percentage',
  'currency',
]);
export const cellValueSchema = z.union([z.string(), z.number(), z.null()]);

const statusSchema = z.object({
  value: z.string(),
  label: z.string(),
  tone: z.enum(['neutral', 'success', 'warning', 'error']),
});

export const columnSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: valueTypeSchema.describe('A percentage is from 0 to 1, and a date is YYYY-MM-DD'),
  statuses: z
    .array(statusSchema)
    .optional()
    .describe('The values of a status column, most urgent first'),
});

export type ValueType = z.infer<typeof valueTypeSchema>;
export type CellValue = z.infer<typeof cellValueSchema>;
export type ColumnStatus = z.infer<typeof statusSchema>;
export type Column = z.infer<typeof columnSchema>;
export type TableRow = Record<string, CellValue>;

/** Typed rows, which can be written to a PDF or a workbook. */
export interface Table {
  columns: Column[];
  rows: TableRow[];
  totals?: Record<string, number | null>;
}

export function isNumericColumn({ type }: Column): boolean {
  return !['text', 'status', 'date'].includes(type);
}

export function findCellStatus(column: Column, row: TableRow): ColumnStatus | undefined {
  return column.statuses?.find(status => status.value === row[column.key]);
}

/** Undefined when no column has a total. Its label is the same in French and English. */
export function buildTotalRow({ columns, totals = {} }: Table): TableRow | undefined {
  const [firstColumn] = columns;
  if (!firstColumn || !columns.some(({ key }) => key in totals)) return undefined;
  return { ...totals, [firstColumn.key]: 'Total' };
}
