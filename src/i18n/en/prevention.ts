import type { prevention as french } from '../fr/prevention';

export const prevention: typeof french = {};
