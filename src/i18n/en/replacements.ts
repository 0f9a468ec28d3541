import type { replacements as french } from '../fr/replacements';

export const replacements: typeof french = {};
