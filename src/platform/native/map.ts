import { lazy } from 'react';
import { Platform } from 'react-native';
import type { MapServices } from '../map';
import { tileStorage } from './tileStorage';

export const mapServices: MapServices = {
  // react-native-maps is not linked on Android, where evaluating it would throw.
  MapView: lazy(() =>
    Platform.OS === 'ios' ? import('./IosMapView') : import('./AndroidMapView'),
  ),
  tileStorage,
};
