import { ApiError } from '../../../http/errors.ts';
import type { Choice, Field, References } from '../entities/definition.ts';
import { isFilled, type Cell, type SourceRow } from '../readers/sheet.ts';
import type { FieldMapping, ImportSettings } from '../schemas.ts';
import type { SourceTable } from './sourceTable.ts';
import { suggestColumns } from './suggestColumns.ts';

export interface MappedField extends Field, FieldMapping {
  /** The headers of its columns, or its own label when it has none. */
  columnName: string;
  choices?: Choice[];
}

type MappingChanges = NonNullable<ImportSettings['mapping']>;

function assertValidChanges(changes: MappingChanges, fields: Field[], table: SourceTable): void {
  for (const { key, columnIndexes = [] } of changes) {
    if (!fields.some(field => field.key === key)) {
      throw new ApiError(400, 'invalid_request', `mapping names an unknown field ${key}`);
    }
    if (columnIndexes.some(index => index >= table.columns.length)) {
      const detail = `columnIndexes of ${key} must be below ${table.columns.length}`;
      throw new ApiError(400, 'invalid_request', detail);
    }
  }
}

/** The suggested mapping, with the member's `changes` applied. */
export function mapFields(
  fields: Field[],
  table: SourceTable,
  references: References,
  changes: MappingChanges = [],
): MappedField[] {
  assertValidChanges(changes, fields, table);
  const suggestions = suggestColumns(fields, table, references);
  return fields.map(field => {
    const change = changes.find(({ key }) => key === field.key);
    const columnIndexes = change?.columnIndexes ?? suggestions.get(field.key) ?? [];
    const suggestedValue = columnIndexes.length === 0 ? field.suggestValue?.(references) : '';
    const headers = columnIndexes.map(index => table.columns[index]?.name);
    return {
      ...field,
      columnIndexes,
      fixedValue: change?.fixedValue ?? suggestedValue ?? '',
      replacements: change?.replacements ?? [],
      columnName: headers.join(' + ') || field.labels[references.language],
      choices: field.listChoices?.(references),
    };
  });
}

/** The field's columns in `row`, joined. `Rue`, `de l'` and `Église` give `Rue de l'Église`. */
export function getSourceCell({ columnIndexes, type }: MappedField, row: SourceRow): Cell {
  if (columnIndexes.length === 0) return '';
  const cells = columnIndexes.map(index => row.cells[index]).filter(isFilled);
  if (cells.length <= 1) return cells[0] ?? '';
  if (type === 'list') return cells.join('; ');
  return cells
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\b[dl]['’]) /gi, '');
}

export function getCell(field: MappedField, row: SourceRow): Cell {
  const cell = getSourceCell(field, row);
  return cell === '' ? field.fixedValue : cell;
}
