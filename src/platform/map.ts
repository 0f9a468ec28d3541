import type { ComponentType } from 'react';
import type { Coordinates } from '../utils/coordinates';
import type { MapCamera, MapSize, Tile } from '../utils/mercator';

export interface MapMarker extends Coordinates {
  /** Changes whenever another field does. */
  id: string;
  label: string;
  svg: string;
  size: number;
}

export interface TileLayer {
  /** Changes whenever the layer's images do. */
  id: string;
  minZoom: number;
  /** The highest level that has images. They are enlarged up to `maxZoom`. */
  maxNativeZoom: number;
  maxZoom: number;
}

/** What a map shows. It is serializable, so that it can be sent to a WebView. */
export interface MapScene {
  /** The map moves there when this value changes, and otherwise follows the user. */
  cameraRequest: MapCamera & { sequenceNumber: number };
  /** From bottom to top. */
  layers: TileLayer[];
  markers: MapMarker[];
  isDark: boolean;
}

export interface MapHandlers {
  /** Resolves to a base64 PNG, or to undefined when the tile is unavailable. */
  loadTile(layerId: string, tile: Tile): Promise<string | undefined>;
  onCameraChange(camera: MapCamera): void;
  onMarkerPress(markerId: string): void;
}

export interface MapViewProps extends MapHandlers {
  scene: MapScene;
  size: MapSize;
}

/** Durable storage for tile images, as base64 PNG. */
export interface TileStorage {
  hasTile(layerId: string, tile: Tile): Promise<boolean>;
  readTile(layerId: string, tile: Tile): Promise<string | undefined>;
  writeTile(layerId: string, tile: Tile, image: string): Promise<void>;
  deleteLayers(shouldDelete: (layerId: string) => boolean): Promise<void>;
}

/** The messages between the Android app and the Leaflet page in its WebView. */
export type MessageToMapPage =
  { type: 'scene'; scene: MapScene } | { type: 'tile'; requestId: number; image?: string };

export type MessageFromMapPage =
  | { type: 'ready' }
  | { type: 'tileRequest'; requestId: number; layerId: string; tile: Tile }
  | { type: 'cameraChange'; camera: MapCamera }
  | { type: 'markerPress'; markerId: string };

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  tileStorage: TileStorage;
}
