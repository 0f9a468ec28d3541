import type { MapServices } from '../../src/platform/map';

export type FakeMapServices = MapServices;

export function createFakeMapServices(): FakeMapServices {
  return {};
}
