import type { availability as french } from '../fr/availability';

export const availability: typeof french = {};
