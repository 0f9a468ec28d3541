import type { Analysis, AnalysisRequest } from '../analysis/analyzeFile.ts';
import { listUnknownTexts } from '../analysis/choiceReader.ts';
import { getSourceCell, type MappedField } from '../analysis/mapping.ts';
import { listSamples } from '../analysis/sourceTable.ts';
import type { References } from '../entities/definition.ts';
import type { FieldPreview, Preview } from '../schemas.ts';
import { getAnalysis } from './analysisCache.ts';
import { buildRecordTable } from './recordTable.ts';

const MAX_ERROR_COUNT = 1000;
const MAX_UNKNOWN_TEXT_COUNT = 100;
const SAMPLE_RECORD_COUNT = 3;
const SAMPLE_NUMBER_FORMAT = { useGrouping: false, maximumFractionDigits: 6 };

function describeField(
  field: MappedField,
  { fields, table }: Analysis,
  { language }: References,
): FieldPreview {
  const { key, type, columnIndexes, fixedValue, replacements } = field;
  const hasPointColumn = fields.some(
    other => other.type === 'point' && other.columnIndexes.length > 0,
  );
  return {
    key,
    columnIndexes,
    fixedValue,
    replacements,
    label: field.labels[language],
    hint: field.hints?.[language],
    isRequired: Boolean(field.isRequired) && !(type === 'coordinate' && hasPointColumn),
    acceptsSeveralColumns: type === 'text' || type === 'list' || field.parts !== undefined,
    samples: listSamples(table.rows, row => getSourceCell(field, row)),
    options: field.choices
      ?.filter(({ isArchived }) => !isArchived)
      .map(({ value, label }) => ({ value, label })),
    unknownTexts: listUnknownTexts(field, table.rows).slice(0, MAX_UNKNOWN_TEXT_COUNT),
  };
}

function listSampleRecords(
  { fields, newRecords }: Analysis,
  references: References,
): Preview['sampleRecords'] {
  const records = newRecords.slice(0, SAMPLE_RECORD_COUNT);
  const { columns, rows } = buildRecordTable(
    fields,
    records.map(({ input }) => input),
    references,
  );
  const numberFormat = new Intl.NumberFormat(`${references.language}-CA`, SAMPLE_NUMBER_FORMAT);
  return records.map(({ rowNumber }, index) => ({
    row: rowNumber,
    values: columns.flatMap(({ key, label }) => {
      const value = rows[index]?.[key] ?? null;
      if (value === null) return [];
      return { label, text: typeof value === 'number' ? numberFormat.format(value) : value };
    }),
  }));
}

export async function buildPreview(request: AnalysisRequest): Promise<Preview> {
  const analysis = await getAnalysis(request);
  const { rows, ...layout } = analysis.table;
  return {
    ...layout,
    fields: analysis.fields.map(field => describeField(field, analysis, request.references)),
    questions: analysis.questions,
    rowCount: rows.length,
    validRowCount: analysis.newRecords.length,
    duplicateRowCount: analysis.duplicateRowCount,
    rejectedRowCount: analysis.rejectedRowCount,
    errors: analysis.errors.slice(0, MAX_ERROR_COUNT),
    sampleRecords: listSampleRecords(analysis, request.references),
  };
}
