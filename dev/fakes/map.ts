import { createElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { MapServices, MapViewProps, TileStorage } from '../../src/platform/map';
import { getTileKey } from '../../src/utils/mercator';

export type FakeMapServices = MapServices;

/** Renders each marker as a button. */
function MapView({ scene, onMarkerPress }: MapViewProps): ReactNode {
  const buttons = scene.markers.map(({ id, label }) =>
    createElement(Pressable, {
      key: id,
      role: 'button',
      'aria-label': label,
      onPress: () => onMarkerPress(id),
    }),
  );
  return createElement(View, null, buttons);
}

function createFakeTileStorage(): TileStorage {
  const layers = new Map<string, Map<string, string>>();
  return {
    hasTile: async (layerId, tile) => layers.get(layerId)?.has(getTileKey(tile)) ?? false,
    readTile: async (layerId, tile) => layers.get(layerId)?.get(getTileKey(tile)),
    writeTile: async (layerId, tile, image) => {
      layers.set(layerId, (layers.get(layerId) ?? new Map()).set(getTileKey(tile), image));
    },
    deleteLayers: async shouldDelete => {
      for (const layerId of [...layers.keys()].filter(shouldDelete)) layers.delete(layerId);
    },
  };
}

export function createFakeMapServices(): FakeMapServices {
  return {
    MapView,
    tileStorage: createFakeTileStorage(),
  };
}
