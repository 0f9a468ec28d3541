import { pick } from '@react-native-documents/picker';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { MapServices } from '../map';
import { ignoreCancellation } from './media/filePicker';
import { tileStorage } from './tileStorage';

/** Any file can be picked: Android reports no consistent media type for GeoJSON. */
async function pickRoadFile(): Promise<FormData | undefined> {
  const [document] = await pick().catch(ignoreCancellation);
  if (!document) return undefined;
  const body = new FormData();
  if (document.name) body.append('fileName', document.name);
  body.append('file', { uri: document.uri, name: 'roads.geojson', type: 'application/geo+json' });
  return body;
}

export const mapServices: MapServices = {
  // react-native-maps is not linked on Android, where evaluating it would throw.
  MapView: lazy(() =>
    Platform.OS === 'ios' ? import('./IosMapView') : import('./AndroidMapView'),
  ),
  tileStorage,
  pickRoadFile,
};
