import type { dashboard as french } from '../fr/dashboard';

export const dashboard: typeof french = {};
