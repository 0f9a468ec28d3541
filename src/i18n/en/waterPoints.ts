import type { waterPoints as french } from '../fr/waterPoints';

export const waterPoints: typeof french = {};
