import { writeCsv } from '../../../csv/writeCsv.ts';
import type { Column } from '../../../tables/table.ts';
import type { AnalysisRequest } from '../analysis/analyzeFile.ts';
import type { Field, FieldValues, References } from '../entities/definition.ts';
import { ENTITY_DEFINITIONS } from '../entities/index.ts';
import { ERROR_REPORT_HEADERS, GUIDE_SHEET_NAME, TABLE_NAMES } from '../messages.ts';
import type { EntityType, TableQuery } from '../schemas.ts';
import { getAnalysis } from './analysisCache.ts';
import { buildRecordTable } from './recordTable.ts';

const GUIDE_MESSAGES = {
  fr: { required: 'Requis', optional: 'Facultatif', date: 'AAAA-MM-JJ' },
  en: { required: 'Required', optional: 'Optional', date: 'YYYY-MM-DD' },
};
const MAX_GUIDE_CHOICE_COUNT = 30;

interface TableFileRequest {
  entityType: EntityType;
  format: TableQuery['format'];
  records: FieldValues[];
  references: References;
}

function describeExpectedValue(field: Field, references: References): string {
  const messages = GUIDE_MESSAGES[references.language];
  const choices = field.listChoices?.(references).filter(({ isArchived }) => !isArchived) ?? [];
  const sentences = [
    field.isRequired ? messages.required : messages.optional,
    (field.type === 'date' || field.type === 'pastDate') && messages.date,
    choices.length <= MAX_GUIDE_CHOICE_COUNT && choices.map(({ label }) => label).join('; '),
    field.hints?.[references.language],
  ];
  return sentences.filter(Boolean).join('. ');
}

/** A workbook's second sheet says what each column accepts. */
export async function writeTableFile({
  entityType,
  format,
  records,
  references,
}: TableFileRequest): Promise<Buffer> {
  const { language } = references;
  const { fields } = ENTITY_DEFINITIONS[entityType];
  const table = buildRecordTable(fields, records, references);
  if (format === 'csv') return writeCsv(table, language);

  // Loaded on demand, since its library is the slowest part of the start of the process.
  const { buildSummarySheet, buildTableSheet, writeWorkbook } =
    await import('../../../xlsx/workbook.ts');
  const guideEntries = fields
    .filter(({ type }) => type !== 'point')
    .map(field => ({
      label: field.labels[language],
      type: 'text' as const,
      value: describeExpectedValue(field, references),
    }));
  return writeWorkbook([
    buildTableSheet(TABLE_NAMES[entityType][language], table),
    buildSummarySheet(GUIDE_SHEET_NAME, guideEntries),
  ]);
}

export async function writeErrorReport(request: AnalysisRequest): Promise<Buffer> {
  const { language } = request.references;
  const { errors } = await getAnalysis(request);
  const columns = Object.entries(ERROR_REPORT_HEADERS).map(([key, labels]): Column => ({
    key,
    label: labels[language],
    type: 'text',
  }));
  return writeCsv({ columns, rows: errors }, language);
}
