import type { assets as french } from '../fr/assets';

export const assets: typeof french = {};
