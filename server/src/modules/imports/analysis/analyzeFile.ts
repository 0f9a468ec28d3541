import type { Language } from '../../../db/schema.generated.ts';
import { CAUSE_MESSAGES } from '../causeMessages.ts';
import { CellError, toCellError } from '../cellError.ts';
import type { FieldValues, References, TableRows } from '../entities/definition.ts';
import { ENTITY_DEFINITIONS } from '../entities/index.ts';
import { isFilled, type SourceRow } from '../readers/sheet.ts';
import type { EntityType, ImportSettings, Preview, RowError } from '../schemas.ts';
import { getSourceCell, mapFields, type MappedField } from './mapping.ts';
import { createRecordIndex } from './recordIndex.ts';
import { createRowReader } from './rowReader.ts';
import { formatSample, readSourceTable, type SourceTable } from './sourceTable.ts';

const TOTAL_LABEL = /^(grand |sous-|sub)?tota(l|ls|ux)\s?:?$/i;

export interface AnalysisRequest {
  entityType: EntityType;
  content: Buffer;
  settings: ImportSettings;
  references: References;
  existingRecords: FieldValues[];
}

export interface Analysis extends Pick<
  Preview,
  'questions' | 'errors' | 'duplicateRowCount' | 'rejectedRowCount'
> {
  table: SourceTable;
  fields: MappedField[];
  newRecords: { rowNumber: number; input: FieldValues; tableRows: TableRows }[];
}

function assertDataRow({ cells }: SourceRow, { columns }: SourceTable): void {
  if (cells.slice(columns.length).some(isFilled)) throw new CellError(null, 'extra_cells');
  if (TOTAL_LABEL.test(String(cells.find(isFilled)))) throw new CellError(null, 'total_row');
}

function describeError(
  { fieldKey, code, detail }: CellError,
  row: SourceRow,
  fields: MappedField[],
  language: Language,
): RowError {
  const field = fields.find(({ key }) => key === fieldKey);
  return {
    row: row.number,
    column: field?.columnName ?? '',
    value: formatSample(field ? getSourceCell(field, row) : row.cells.filter(isFilled).join(' · ')),
    code,
    message: CAUSE_MESSAGES[code][language].replace('{detail}', () => detail),
  };
}

/** Classifies each row as a new record, a duplicate of an existing one, or rejected. */
export async function analyzeFile(request: AnalysisRequest): Promise<Analysis> {
  const { settings, references } = request;
  const { answers = {} } = settings;
  const definition = ENTITY_DEFINITIONS[request.entityType];
  const table = await readSourceTable(request.content, definition.fields, settings);
  const fields = mapFields(definition.fields, table, references, settings.mapping);
  const reader = createRowReader(definition, fields, { rows: table.rows, answers, references });

  const unmatchedRecords = createRecordIndex(definition, request.existingRecords);
  const acceptedRows = createRecordIndex(definition);
  const newRecords: Analysis['newRecords'] = [];

  function acceptInput(input: FieldValues, rowNumber: number): void {
    const entry = { input, rowNumber, identityKeys: definition.listIdentityKeys(input) };
    const existingRecord = unmatchedRecords.findMatch(entry);
    if (existingRecord) {
      unmatchedRecords.deleteEntry(existingRecord);
    } else {
      const earlierRow = acceptedRows.findMatch(entry);
      if (earlierRow) throw new CellError(null, 'repeated_row', earlierRow.rowNumber);
      newRecords.push({ rowNumber, input, tableRows: definition.buildRows(input, references) });
    }
    if (definition.isRepeatable?.(input)) return;
    acceptedRows.addEntry(entry);
    // The record may have identifiers that its row lacks, and that a later row must not take.
    if (existingRecord) acceptedRows.addEntry({ ...existingRecord, rowNumber });
  }

  function processRow(row: SourceRow): CellError[] {
    try {
      assertDataRow(row, table);
      const result = reader.readRow(row);
      if ('errors' in result) return result.errors;
      acceptInput(result.input, row.number);
      return [];
    } catch (error) {
      return [toCellError(error)];
    }
  }

  const errors = table.rows.flatMap(row =>
    processRow(row).map(error => describeError(error, row, fields, references.language)),
  );
  const rejectedRowCount = new Set(errors.map(({ row }) => row)).size;
  const duplicateRowCount = table.rows.length - newRecords.length - rejectedRowCount;
  const { questions } = reader;
  return { table, fields, questions, newRecords, errors, duplicateRowCount, rejectedRowCount };
}
