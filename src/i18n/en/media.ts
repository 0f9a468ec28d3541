import type { media as french } from '../fr/media';

export const media: typeof french = {};
