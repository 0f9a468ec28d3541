import type { Language } from '../../../db/schema.generated.ts';
import type { CauseCode } from '../causeMessages.ts';
import { CellError } from '../cellError.ts';
import { FORMAT_LABELS } from '../messages.ts';
import type { Cell, SourceRow } from '../readers/sheet.ts';
import type { Answers, Question } from '../schemas.ts';
import { isPlaceholder } from '../values/text.ts';
import { getCell, type MappedField } from './mapping.ts';
import { buildQuestion, type ReaderContext } from './reader.ts';

type NotationKey = 'dateOrder' | 'decimalSeparator';

/** A kind of value whose text can be read in several formats. */
export interface Notation<Key extends NotationKey, Value> {
  key: Key;
  formats: Answers[Key][];
  invalidCode: CauseCode;
  parseCell(cell: Cell, format: Answers[Key]): Value | undefined;
  describeValue(value: Value, language: Language): string;
}

interface ParsedColumn<Value> {
  questions: Question[];
  getValue(row: SourceRow): Value | undefined;
}

/** Each distinct cell's value by format. A format that fits every cell excludes the others. */
function listReadings<Key extends NotationKey, Value>(
  cells: Cell[],
  notation: Notation<Key, Value>,
): Map<Cell, Map<Answers[Key], Value>> {
  const readingsByCell = new Map<Cell, Map<Answers[Key], Value>>();
  for (const cell of new Set(cells)) {
    const readings = new Map<Answers[Key], Value>();
    for (const format of notation.formats) {
      const value = notation.parseCell(cell, format);
      if (value !== undefined) readings.set(format, value);
    }
    if (readings.size > 0) readingsByCell.set(cell, readings);
  }

  const allReadings = [...readingsByCell.values()];
  const excluded = notation.formats.filter(format =>
    allReadings.some(readings => !readings.has(format)),
  );
  if (excluded.length < notation.formats.length) {
    for (const format of excluded) allReadings.forEach(readings => readings.delete(format));
  }
  return readingsByCell;
}

function isAmbiguous(readings: Map<string, unknown>): boolean {
  return new Set(readings.values()).size > 1;
}

/** Parses a field's cells together, and asks for the format if they do not establish it. */
export function parseColumn<Key extends NotationKey, Value>(
  field: MappedField,
  notation: Notation<Key, Value>,
  context: ReaderContext,
): ParsedColumn<Value> {
  const { language } = context.references;
  const { key } = notation;
  const answer = notation.formats.find(format => format === context.answers[key]);
  const readingsByCell = listReadings(
    context.rows.map(row => getCell(field, row)),
    notation,
  );

  function getValue(row: SourceRow): Value | undefined {
    const cell = getCell(field, row);
    if (isPlaceholder(String(cell))) return undefined;
    const readings = readingsByCell.get(cell);
    if (!readings) throw new CellError(field.key, notation.invalidCode);
    if (!isAmbiguous(readings)) return [...readings.values()][0];
    if (!answer || !readings.has(answer)) throw new CellError(field.key, 'answer_required');
    return readings.get(answer);
  }

  const ambiguity = [...readingsByCell].find(([, readings]) => isAmbiguous(readings));
  if (!ambiguity) return { questions: [], getValue };
  const [cell, readings] = ambiguity;
  const options = [...readings].map(([format, value]) => ({
    value: format,
    label: FORMAT_LABELS[format][language],
    description: notation.describeValue(value, language),
  }));
  const question = { key, column: field.columnName, example: String(cell), options };
  return { questions: [buildQuestion(context, question)], getValue };
}
