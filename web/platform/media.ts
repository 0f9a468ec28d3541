import type { MediaServices } from '../../src/platform/media';

export const mediaServices: MediaServices = {};
