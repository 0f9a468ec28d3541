import type { labels as french } from '../fr/labels';

export const labels: typeof french = {};
