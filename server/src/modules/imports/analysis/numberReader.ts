import { CellError } from '../cellError.ts';
import type { Question } from '../schemas.ts';
import { parseNumber } from '../values/numbers.ts';
import { findHeaderUnit, UNITS } from '../values/units.ts';
import { getCell, type MappedField } from './mapping.ts';
import { parseColumn, type Notation } from './notation.ts';
import { buildQuestion, type Reader, type ReaderContext } from './reader.ts';
import { listSamples } from './sourceTable.ts';

const NUMBER_NOTATION: Notation<'decimalSeparator', number> = {
  key: 'decimalSeparator',
  formats: ['comma', 'point'],
  invalidCode: 'invalid_number',
  parseCell: parseNumber,
  // Two decimals, since three would look like the ambiguous text itself.
  describeValue: (value, language) =>
    value.toLocaleString(`${language}-CA`, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
};

/** `factor` is undefined until the header or an answer names the unit. */
function resolveUnit(
  field: MappedField,
  context: ReaderContext,
): { factor?: number; questions: Question[] } {
  const { unitKey: key, columnName: column } = field;
  if (!key) return { factor: 1, questions: [] };
  const headerUnit = findHeaderUnit(key, column);
  const [example] = listSamples(context.rows, row => getCell(field, row));
  if (headerUnit || example === undefined) return { factor: headerUnit?.factor, questions: [] };

  const { language } = context.references;
  const options = UNITS[key].map(({ value, labels }) => ({ value, label: labels[language] }));
  return {
    factor: UNITS[key].find(({ value }) => value === context.answers[key])?.factor,
    questions: [buildQuestion(context, { key, column, example, options })],
  };
}

export function createNumberReader(field: MappedField, context: ReaderContext): Reader {
  const column = parseColumn(field, NUMBER_NOTATION, context);
  const { factor, questions } = resolveUnit(field, context);
  return {
    questions: [...column.questions, ...questions],
    readValues: row => {
      const value = column.getValue(row);
      if (value === undefined) return {};
      if (factor === undefined) throw new CellError(field.key, 'answer_required');
      return { [field.key]: factor === 1 ? value : Math.round(value * factor) };
    },
  };
}
