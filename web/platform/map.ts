import { lazy } from 'react';
import type { MapServices } from '../../src/platform/map';
import { tileStorage } from './tileStorage';

export const mapServices: MapServices = {
  MapView: lazy(() => import('../map/BrowserMapView')),
  tileStorage,
};
