import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema } from '../../http/schemas.ts';
import { MAX_COLUMN_COUNT } from './limits.ts';

export const entityTypeSchema = z
  .enum(['station', 'member', 'asset', 'ppe', 'certification', 'building', 'water_point'])
  .meta({ id: 'ImportEntityType' });

export const fileNameSchema = createTextSchema(255);

export const newImportSchema = z.object({
  entityType: entityTypeSchema,
  fileName: fileNameSchema.optional().describe("Defaults to the file part's name"),
  language: languageSchema.optional().describe("Defaults to the member's language"),
});

const answersSchema = z.object({
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
  decimalSeparator: z.enum(['comma', 'point']),
  flowUnit: z.enum(['lpm', 'lps', 'us_gpm', 'imperial_gpm']),
  volumeUnit: z.enum(['litre', 'cubic_metre', 'us_gallon', 'imperial_gallon']),
  projection: z.string().regex(/^(mtm-([1-9]|1[0-7])|utm-([7-9]|1\d|2[0-2]))$/),
});

const fieldMappingSchema = z.object({
  key: z.string().regex(/^\w{1,40}$/),
  columnIndexes: z
    .array(z.int().min(0).max(MAX_COLUMN_COUNT))
    .max(20)
    .describe('Several columns are joined in this order'),
  fixedValue: createTextSchema(200).describe('Applies to each row that has no value'),
  replacements: z
    .array(z.object({ text: createTextSchema(200), value: createTextSchema(200) }))
    .max(200)
    .describe('The option that an unknown text stands for. An empty value ignores the text'),
});

const mappingChangeSchema = fieldMappingSchema
  .partial()
  .required({ key: true })
  .meta({ id: 'ImportMappingChange' });

export const importSettingsSchema = z
  .object({
    sheetIndex: z.int().min(0).max(1000),
    hasHeader: z.boolean(),
    mapping: z.array(mappingChangeSchema).max(40),
    answers: answersSchema.partial(),
  })
  .partial()
  .meta({ id: 'ImportSettings' });

const optionSchema = z.object({
  value: z.string(),
  label: z.string(),
  description: z.string().optional(),
});

const fieldPreviewSchema = fieldMappingSchema
  .extend({
    label: z.string(),
    hint: z.string().optional(),
    isRequired: z.boolean(),
    acceptsSeveralColumns: z.boolean(),
    samples: z.array(z.string()),
    options: z.array(optionSchema).optional(),
    unknownTexts: z.array(z.string()).describe('The first texts that match no option'),
  })
  .meta({ id: 'ImportField' });

const questionSchema = z
  .object({
    key: answersSchema.keyof(),
    prompt: z.string(),
    column: z.string(),
    example: z.string(),
    options: z.array(optionSchema),
    answer: z.string().nullable(),
  })
  .meta({ id: 'ImportQuestion' });

const rowErrorSchema = z
  .object({
    row: z.int().describe('As a spreadsheet numbers it, or the position of a feature'),
    column: z.string(),
    value: z.string(),
    code: z.string(),
    message: z.string(),
  })
  .meta({ id: 'ImportRowError' });

const previewSchema = z.object({
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  hasHeader: z.boolean(),
  columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
  fields: z.array(fieldPreviewSchema),
  questions: z.array(questionSchema),
  rowCount: z.int(),
  validRowCount: z.int().describe('Rows that a commit would create'),
  duplicateRowCount: z.int().describe('Rows that match an existing record'),
  rejectedRowCount: z.int(),
  errors: z.array(rowErrorSchema).describe('The first 1,000'),
  sampleRecords: z.array(
    z.object({ row: z.int(), values: z.array(z.object({ label: z.string(), text: z.string() })) }),
  ),
});

export const importSchema = previewSchema
  .extend({ id: idSchema, entityType: entityTypeSchema, fileName: z.string() })
  .meta({ id: 'Import' });

export const importResultSchema = previewSchema
  .pick({ duplicateRowCount: true, rejectedRowCount: true })
  .extend({
    createdRowCount: z.int(),
    invitableMemberIds: z.array(idSchema).describe('The created members who have an email'),
  })
  .meta({ id: 'ImportResult' });

export const importProgressSchema = z.object({ progress: z.number().describe('From 0 to 1') });

export const tableParamsSchema = z.object({ entityType: entityTypeSchema });
export const tableQuerySchema = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  language: languageSchema.optional(),
});

export type EntityType = z.infer<typeof entityTypeSchema>;
export type NewImport = z.infer<typeof newImportSchema>;
export type Answers = z.infer<typeof answersSchema>;
export type FieldMapping = z.infer<typeof fieldMappingSchema>;
export type ImportSettings = z.infer<typeof importSettingsSchema>;
export type FieldPreview = z.infer<typeof fieldPreviewSchema>;
export type Question = z.infer<typeof questionSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type Preview = z.infer<typeof previewSchema>;
export type Import = z.infer<typeof importSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type TableQuery = z.infer<typeof tableQuerySchema>;
