import { i18n } from '../../i18n';
import type { Asset } from '../../services/assets';

/** Common practice, for each department to confirm. */
export const SUGGESTED_INTERVAL_DAYS = {
  preventive: 180,
  pumpTest: 365,
  ladderTest: 365,
  hoseTest: 365,
  flowTest: 365,
  hydrostaticTest: 1825,
};

const TEST_SCHEDULES_BY_CATEGORY = {
  pumper: ['pumpTest'],
  tanker: ['pumpTest'],
  aerial: ['ladderTest', 'pumpTest'],
  rescue: [],
  scba: ['flowTest'],
  cylinder: ['hydrostaticTest'],
  hose: ['hoseTest'],
  ladder: ['ladderTest'],
  power_tool: [],
} as const;

export type Suggestion = keyof typeof SUGGESTED_INTERVAL_DAYS;

export function getSuggestedName(suggestion: Suggestion): string {
  return i18n.t(`assets.schedules.suggestions.${suggestion}`);
}

/** The usual schedules of the asset's category that it does not have yet. */
export function listSuggestions({ category, schedules }: Asset): Suggestion[] {
  const suggestions: Suggestion[] = [
    'preventive',
    ...(category ? TEST_SCHEDULES_BY_CATEGORY[category] : []),
  ];
  return suggestions.filter(
    suggestion => !schedules.some(({ name }) => name === getSuggestedName(suggestion)),
  );
}
