import type { CellValue, Table, ValueType } from '../../../tables/table.ts';
import type { Field, FieldValues, References } from '../entities/definition.ts';

const VALUE_TYPES: Partial<Record<Field['type'], ValueType>> = {
  number: 'number',
  coordinate: 'number',
  date: 'date',
  pastDate: 'date',
};

function createFormatter(field: Field, references: References): (value: unknown) => CellValue {
  const labels = new Map(field.listChoices?.(references).map(({ value, label }) => [value, label]));
  const getLabel = (value: string): string => labels.get(value) ?? value;
  return value => {
    if (typeof value === 'number') return value;
    if (typeof value === 'string') return getLabel(value) || null;
    return Array.isArray(value) ? value.map(getLabel).sort().join('; ') || null : null;
  };
}

/** One column per field, with the headers and labels that an import recognizes. */
export function buildRecordTable(
  fields: Field[],
  records: FieldValues[],
  references: References,
): Table {
  const columns = fields
    .filter(({ type }) => type !== 'point')
    .map(field => ({
      key: field.key,
      label: field.labels[references.language],
      type: VALUE_TYPES[field.type] ?? 'text',
      formatValue: createFormatter(field, references),
    }));
  const rows = records.map(record =>
    Object.fromEntries(columns.map(({ key, formatValue }) => [key, formatValue(record[key])])),
  );
  return { columns, rows };
}
