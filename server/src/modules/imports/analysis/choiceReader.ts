import { CellError } from '../cellError.ts';
import type { SourceRow } from '../readers/sheet.ts';
import { createChoiceMatcher, splitList, type ChoiceMatcher } from '../values/choices.ts';
import { isPlaceholder } from '../values/text.ts';
import { getCell, type MappedField } from './mapping.ts';
import type { Reader } from './reader.ts';
import { formatSample } from './sourceTable.ts';

function listTexts(field: MappedField, cellText: string, matchChoice: ChoiceMatcher): string[] {
  const texts = field.type === 'list' ? splitList(cellText, matchChoice) : [cellText];
  return texts
    .filter(text => !isPlaceholder(text) || matchChoice(text).length > 0)
    .map(formatSample);
}

/** The distinct texts that designate no choice, or several. */
export function listUnknownTexts(field: MappedField, rows: SourceRow[]): string[] {
  if (!field.choices) return [];
  const matchChoice = createChoiceMatcher(field.choices);
  const cellTexts = new Set(rows.map(row => String(getCell(field, row))));
  const texts = new Set([...cellTexts].flatMap(text => listTexts(field, text, matchChoice)));
  return [...texts].filter(text => matchChoice(text).length !== 1);
}

export function createChoiceReader(field: MappedField): Reader {
  const matchChoice = createChoiceMatcher(field.choices ?? []);
  const replacements = new Map(field.replacements.map(({ text, value }) => [text, value]));
  const valuesByCellText = new Map<string, string[]>();

  function resolveText(text: string): string {
    const [value, otherValue] = matchChoice(text);
    if (value === undefined) throw new CellError(field.key, 'unknown_option', text);
    if (otherValue !== undefined) throw new CellError(field.key, 'ambiguous_option', text);
    return value;
  }

  function resolveCell(cellText: string): string[] {
    const texts = listTexts(field, cellText, matchChoice).map(
      text => replacements.get(text) ?? text,
    );
    return [...new Set(texts.filter(Boolean).map(resolveText))];
  }

  return {
    questions: [],
    readValues: row => {
      const cellText = String(getCell(field, row));
      const values = valuesByCellText.get(cellText) ?? resolveCell(cellText);
      valuesByCellText.set(cellText, values);
      if (field.type === 'list') return { [field.key]: values };
      return values.length > 0 ? { [field.key]: values[0] } : {};
    },
  };
}
