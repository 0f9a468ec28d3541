import type { MediaServices } from '../../src/platform/media';

export type FakeMediaServices = MediaServices;

export function createFakeMediaServices(): FakeMediaServices {
  return {};
}
