import type { training as french } from '../fr/training';

export const training: typeof french = {};
