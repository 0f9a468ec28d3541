import type { Field, References } from '../entities/definition.ts';
import { isFilled } from '../readers/sheet.ts';
import { createChoiceMatcher } from '../values/choices.ts';
import { parsePoint } from '../values/points.ts';
import { createAliasTests, createFieldTests, listHeaderKeys, type HeaderTest } from './headers.ts';
import type { SourceTable } from './sourceTable.ts';

const INSPECTED_ROW_COUNT = 200;

interface Candidate {
  index: number;
  headerKeys: string[];
  texts: string[];
}

/** `Type` and `Location` head many kinds of column, so there the values decide. */
function fitsValues(
  field: Field,
  { headerKeys, texts }: Candidate,
  references: References,
): boolean {
  if (field.type === 'point') return texts.some(parsePoint);
  if (!field.listChoices || field.isRequired || !headerKeys.includes('type')) return true;
  const matchChoice = createChoiceMatcher(field.listChoices(references));
  return texts.filter(text => matchChoice(text).length > 0).length >= texts.length / 4;
}

function findColumn(candidates: Candidate[], tests: HeaderTest[]): Candidate | undefined {
  return tests.flatMap(test => candidates.filter(({ headerKeys }) => headerKeys.some(test)))[0];
}

function findFieldColumns(field: Field, candidates: Candidate[]): Candidate[] {
  const parts = (field.parts ?? []).flatMap(
    aliases => findColumn(candidates, createAliasTests(aliases)) ?? [],
  );
  const whole = findColumn(candidates, createFieldTests(field));
  return whole && parts.length < 2 ? [whole] : parts;
}

/** Column indexes by field key. A column goes to one field at most, and an empty one to none. */
export function suggestColumns(
  fields: Field[],
  { columns, rows }: SourceTable,
  references: References,
): Map<string, number[]> {
  const inspectedRows = rows.slice(0, INSPECTED_ROW_COUNT);
  let candidates = columns
    .map(({ name, samples }, index): Candidate => {
      const cells = inspectedRows.map(row => row.cells[index]).filter(isFilled);
      return { index, headerKeys: listHeaderKeys(name), texts: [...samples, ...cells.map(String)] };
    })
    .filter(({ texts }) => texts.length > 0);

  const suggestions = new Map<string, number[]>();
  // A point goes first, since it shares headers with an address.
  const pointFields = fields.filter(({ type }) => type === 'point');
  for (const field of new Set([...pointFields, ...fields])) {
    const fitting = candidates.filter(candidate => fitsValues(field, candidate, references));
    const chosen = findFieldColumns(field, fitting);
    suggestions.set(
      field.key,
      chosen.map(({ index }) => index),
    );
    candidates = candidates.filter(candidate => !chosen.includes(candidate));
  }
  return suggestions;
}
