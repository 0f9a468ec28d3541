import type { reports as french } from '../fr/reports';

export const reports: typeof french = {};
