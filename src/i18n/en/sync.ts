import type { sync as french } from '../fr/sync';

export const sync: typeof french = {};
