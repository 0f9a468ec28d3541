import type { MapServices } from '../../src/platform/map';

export const mapServices: MapServices = {};
