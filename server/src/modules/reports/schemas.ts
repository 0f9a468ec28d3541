import { z } from 'zod';
import { calendarDateSchema, idSchema, languageSchema } from '../../http/schemas.ts';
import { cellValueSchema, columnSchema, valueTypeSchema } from '../../tables/table.ts';

const reportKindSchema = z
  .enum(['compliance', 'hours', 'maintenance', 'training', 'ppe', 'prevention'])
  .meta({ id: 'ReportKind' });

const figureSchema = z.object({
  label: z.string(),
  type: valueTypeSchema,
  value: cellValueSchema,
  detail: z.string().optional(),
});

const chartSchema = z.object({
  title: z.string(),
  type: valueTypeSchema,
  series: z.array(
    z.object({
      label: z.string(),
      color: z.enum(['info', 'infoSecondary', 'success', 'warning', 'error']),
    }),
  ),
  bars: z.array(
    z.object({
      label: z.string(),
      values: z.array(z.number()).describe('One per series'),
      valueText: z.string().optional().describe('Shown instead of the sum of the values'),
    }),
  ),
});

const rowSchema = z
  .object({ id: z.string(), path: z.string().describe('The app path of the underlying record') })
  .catchall(cellValueSchema);

const reportContentSchema = z.object({
  title: z.string(),
  figures: z.array(figureSchema),
  chart: chartSchema.optional().describe('Omitted when every value is zero'),
  columns: z.array(columnSchema),
  highlightedKey: z.string().describe('The column that summarizes a row'),
  sort: z.object({ key: z.string(), isDescending: z.boolean() }),
  rows: z.array(rowSchema),
  totals: z.record(z.string(), z.number().nullable()),
});

export const reportSchema = reportContentSchema
  .extend({
    kind: reportKindSchema,
    from: calendarDateSchema,
    to: calendarDateSchema,
    scopeName: z.string().describe('The stations or the item that the report covers'),
    fileName: z.string().describe('The name of an export, without its extension'),
  })
  .meta({ id: 'Report' });

export const reportParamsSchema = z.object({ kind: reportKindSchema });

export const reportQuerySchema = z.object({
  from: calendarDateSchema.optional().describe('Defaults to the first day of the month of `to`'),
  to: calendarDateSchema.optional().describe('Defaults to today'),
  stationId: idSchema.optional(),
  memberId: idSchema.optional().describe("Makes the hours report one member's assignments"),
  itemId: idSchema.optional().describe("Makes the ppe report one item's full history"),
  format: z.enum(['json', 'pdf', 'xlsx']).optional(),
  language: languageSchema.optional().describe("Defaults to the member's language"),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportKind = z.infer<typeof reportKindSchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportFigure = z.infer<typeof figureSchema>;
export type ReportChart = z.infer<typeof chartSchema>;
export type ReportRow = z.infer<typeof rowSchema>;

/** What a report kind computes. It may replace the requested period and scope. */
export type ReportContent = z.infer<typeof reportContentSchema> &
  Partial<Pick<Report, 'from' | 'to' | 'scopeName'>>;
