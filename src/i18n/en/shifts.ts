import type { shifts as french } from '../fr/shifts';

export const shifts: typeof french = {};
