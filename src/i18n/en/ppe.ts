import type { ppe as french } from '../fr/ppe';

export const ppe: typeof french = {};
