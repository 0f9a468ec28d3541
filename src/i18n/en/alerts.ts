import type { alerts as french } from '../fr/alerts';

export const alerts: typeof french = {};
