import type { inspections as french } from '../fr/inspections';

export const inspections: typeof french = {};
