import { lazy } from 'react';
import type { MapServices } from '../../src/platform/map';
import { openFileDialog } from './fileDialog';
import { tileStorage } from './tileStorage';

async function pickRoadFile(): Promise<FormData | undefined> {
  const [file] = await openFileDialog({ accept: '.geojson,.json' });
  if (!file) return undefined;
  const body = new FormData();
  body.append('fileName', file.name);
  body.append('file', file);
  return body;
}

export const mapServices: MapServices = {
  MapView: lazy(() => import('../map/BrowserMapView')),
  tileStorage,
  pickRoadFile,
};
