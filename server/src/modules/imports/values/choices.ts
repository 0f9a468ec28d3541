import { groupBy } from '../../../tables/aggregates.ts';
import type { Choice } from '../entities/definition.ts';
import { buildLooseKey } from './text.ts';

/** Returns the value of each choice that `text` may designate. */
export type ChoiceMatcher = (text: string) => string[];

const LIST_SEPARATORS = [/[\n;|]/, /[,/+]/, / (?:et|and|&) /];

/** An exact value or label prevails over a similar label, which prevails over an alias. */
export function createChoiceMatcher(choices: Choice[]): ChoiceMatcher {
  const buildIndex = (listKeys: (choice: Choice) => string[]): Map<string, { value: string }[]> =>
    groupBy(
      choices.flatMap(choice =>
        [...new Set(listKeys(choice))].filter(Boolean).map(key => ({ key, value: choice.value })),
      ),
      ({ key }) => key,
    );
  const exactIndex = buildIndex(({ value, label }) => [value, label]);
  const labelIndex = buildIndex(({ label }) => [buildLooseKey(label)]);
  const aliasIndex = buildIndex(({ aliases }) => aliases.map(buildLooseKey));

  return text => {
    const matches =
      exactIndex.get(text) ??
      labelIndex.get(buildLooseKey(text)) ??
      aliasIndex.get(buildLooseKey(text));
    return matches?.map(({ value }) => value) ?? [];
  };
}

/** Splits a cell into items, but keeps whole a known name that contains a separator. */
export function splitList(text: string, matchChoice: ChoiceMatcher): string[] {
  let items = [text];
  for (const separator of LIST_SEPARATORS) {
    items = items.flatMap(item => (matchChoice(item).length > 0 ? item : item.split(separator)));
  }
  return items.map(item => item.trim()).filter(Boolean);
}
