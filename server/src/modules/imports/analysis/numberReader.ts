import { CellError } from '../cellError.ts';
import type { Question } from '../schemas.ts';
import { parseNumber } from '../values/numbers.ts';
import { findHeaderUnit, stripUnit, UNITS, type Unit } from '../values/units.ts';
import { getCell, type MappedField } from './mapping.ts';
import { parseColumn, type Notation } from './notation.ts';
import { buildQuestion, type Reader, type ReaderContext } from './reader.ts';
import { listSamples } from './sourceTable.ts';

function createNumberNotation(unit: Unit | undefined): Notation<'decimalSeparator', number> {
  return {
    key: 'decimalSeparator',
    formats: ['comma', 'point'],
    invalidCode: 'invalid_number',
    parseCell: (cell, separator) => parseNumber(unit ? stripUnit(cell, unit) : cell, separator),
    // Two decimals, since three would look like the ambiguous text itself.
    describeValue: (value, language) =>
      value.toLocaleString(`${language}-CA`, {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  };
}

/** `unit` is undefined until the header or an answer names it. */
function resolveUnit(
  field: MappedField,
  context: ReaderContext,
): { unit?: Unit; questions: Question[] } {
  const { unitKey: key, columnName: column } = field;
  if (!key) return { questions: [] };
  const headerUnit = findHeaderUnit(key, column);
  const [example] = listSamples(context.rows, row => getCell(field, row));
  if (headerUnit || example === undefined) return { unit: headerUnit, questions: [] };

  const { language } = context.references;
  const options = UNITS[key].map(({ value, labels }) => ({ value, label: labels[language] }));
  return {
    unit: UNITS[key].find(({ value }) => value === context.answers[key]),
    questions: [buildQuestion(context, { key, column, example, options })],
  };
}

export function createNumberReader(field: MappedField, context: ReaderContext): Reader {
  const { unit, questions } = resolveUnit(field, context);
  const column = parseColumn(field, createNumberNotation(unit), context);
  const factor = unit?.factor ?? 1;
  return {
    questions: [...column.questions, ...questions],
    readValues: row => {
      const value = column.getValue(row);
      if (value === undefined) return {};
      if (field.unitKey && !unit) throw new CellError(field.key, 'answer_required');
      return { [field.key]: factor === 1 ? value : Math.round(value * factor) };
    },
  };
}
