import { CellError, convertSchemaIssue, toCellError } from '../cellError.ts';
import type { EntityDefinition, FieldValues } from '../entities/definition.ts';
import type { SourceRow } from '../readers/sheet.ts';
import type { Question } from '../schemas.ts';
import { createChoiceReader } from './choiceReader.ts';
import { createDateReader } from './dateReader.ts';
import { createLocationReader } from './locationReader.ts';
import { getCell, type MappedField } from './mapping.ts';
import { createNumberReader } from './numberReader.ts';
import type { Reader, ReaderContext } from './reader.ts';

interface RowReader {
  questions: Question[];
  /** The input of the entity's create route, or an error for each faulty field. */
  readRow(row: SourceRow): { input: FieldValues } | { errors: CellError[] };
}

function isDateField({ type }: MappedField): boolean {
  return type === 'date' || type === 'pastDate';
}

function createTextReader(field: MappedField): Reader {
  return {
    questions: [],
    readValues: row => {
      const text = String(getCell(field, row));
      return text === '' ? {} : { [field.key]: text };
    },
  };
}

function createReaders(fields: MappedField[], context: ReaderContext): Reader[] {
  const lat = fields.find(({ key }) => key === 'lat');
  const lng = fields.find(({ key }) => key === 'lng');
  return fields.flatMap(field => {
    if (field.choices) return createChoiceReader(field);
    if (isDateField(field)) return createDateReader(field, context);
    if (field.type === 'number') return createNumberReader(field, context);
    if (field.type === 'text') return createTextReader(field);
    const isLocation = field.type === 'point' && lat && lng;
    return isLocation ? createLocationReader({ lat, lng, point: field }, context) : [];
  });
}

export function createRowReader(
  definition: EntityDefinition,
  fields: MappedField[],
  context: ReaderContext,
): RowReader {
  const readers = createReaders(fields, context);
  // The location reader reports every fault of the coordinates.
  const schemaFields = fields.filter(({ type }) => type !== 'coordinate');

  const readRow: RowReader['readRow'] = row => {
    const values: FieldValues = {};
    const errors: CellError[] = [];
    for (const reader of readers) {
      try {
        Object.assign(values, reader.readValues(row));
      } catch (error) {
        errors.push(toCellError(error));
      }
    }

    const result = definition.schema.safeParse(definition.completeValues?.(values) ?? values);
    if (result.success) return errors.length > 0 ? { errors } : { input: result.data };
    for (const field of schemaFields) {
      const issue = result.error.issues.find(({ path }) => path[0] === field.key);
      if (!issue || errors.some(({ fieldKey }) => fieldKey === field.key)) continue;
      if (field.key in values) errors.push(convertSchemaIssue(issue, isDateField(field)));
      else errors.push(new CellError(field.key, 'required'));
    }
    return { errors };
  };

  const questions = readers
    .flatMap(reader => reader.questions)
    .filter((question, _, all) => question === all.find(({ key }) => key === question.key));
  return { questions, readRow };
}
