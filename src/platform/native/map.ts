import type { MapServices } from '../map';

export const mapServices: MapServices = {};
