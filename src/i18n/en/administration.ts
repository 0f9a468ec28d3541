import type { administration as french } from '../fr/administration';

export const administration: typeof french = {};
