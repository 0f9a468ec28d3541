import type { Field } from '../entities/definition.ts';
import { MAX_COLUMN_COUNT } from '../limits.ts';
import type { HeaderScorer } from '../readers/delimitedText.ts';
import { isFilled } from '../readers/sheet.ts';
import { splitWords } from '../values/text.ts';

export type HeaderTest = (headerKey: string) => boolean;

export const MAX_HEADER_LENGTH = 120;
const STOP_WORDS = new Set(['de', 'du', 'des', 'd', 'la', 'of', 'the']);
const NUMBER_WORDS = new Set(['numero', 'number', 'num', 'n']);

/** `N° de série`, `NUMERO_SERIE` and `noSerie` have the same key. */
function buildHeaderKey(header: string): string {
  return splitWords(header.replace('#', ' no ').replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '))
    .filter(word => !STOP_WORDS.has(word))
    .map(word => (NUMBER_WORDS.has(word) ? 'no' : word))
    .join('');
}

/** The keys of a header with and without its remark, such as `(facultatif)`. */
export function listHeaderKeys(header: string): string[] {
  const text = header.slice(0, MAX_HEADER_LENGTH);
  return [text, text.replace(/\(.*\)|\[.*\]/s, '')].map(buildHeaderKey);
}

export function createAliasTests(aliases: string): HeaderTest[] {
  const aliasKeys = aliases.split(',').map(buildHeaderKey).filter(Boolean);
  return aliasKeys.map(aliasKey => headerKey => headerKey === aliasKey);
}

/** The tests for a column that holds the whole field, most specific first. */
export function createFieldTests({
  key,
  labels,
  aliases = '',
  headerPattern,
}: Field): HeaderTest[] {
  const tests = createAliasTests([labels.fr, labels.en, key, aliases].join());
  return headerPattern ? [...tests, headerKey => headerPattern.test(headerKey)] : tests;
}

/** Scores a row by its known headers, and then by its filled cells. */
export function createHeaderScorer(fields: Field[]): HeaderScorer {
  const tests = fields.flatMap(field => [
    ...createFieldTests(field),
    ...(field.parts ?? []).flatMap(createAliasTests),
  ]);
  return cells => {
    const headers = cells.slice(0, MAX_COLUMN_COUNT).filter(isFilled).map(String);
    const knownHeaders = headers.filter(header =>
      listHeaderKeys(header).some(headerKey => tests.some(test => test(headerKey))),
    );
    return new Set(knownHeaders).size * MAX_COLUMN_COUNT + headers.length;
  };
}
