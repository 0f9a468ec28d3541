import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, UrlTile, type Region } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import {
  getVisibleBounds,
  getZoomForLongitudeSpan,
  type MapCamera,
  type MapSize,
} from '../../utils/mercator';
import type { MapViewProps } from '../map';
import { getLayerDirectory } from './tileStorage';
import { useStoredTiles } from './useStoredTiles';

const TILE_IMAGE_SIZE = 512;
const MAPKIT_MAX_ZOOM = 22;
/** One pixel of MAP_COLORS.land. */
const LAND_TILE_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP49PEtAAWpAtHZm6r5AAAAAElFTkSuQmCC';

function toRegion(camera: MapCamera, size: MapSize): Region {
  const { west, south, east, north } = getVisibleBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 360),
  };
}

export default function IosMapView(props: MapViewProps): ReactNode {
  const { scene, size, onCameraChange, onMarkerPress } = props;
  const { cameraRequest, layers, markers } = scene;
  const mapRef = useRef<NativeMapView>(null);
  const [camera, setCamera] = useState<MapCamera>(cameraRequest);
  const tileRevision = useStoredTiles(props, camera);

  const appliedRequestRef = useRef(JSON.stringify(cameraRequest));
  useEffect(() => {
    const request = JSON.stringify(cameraRequest);
    if (request === appliedRequestRef.current) return;
    appliedRequestRef.current = request;
    mapRef.current?.animateToRegion(toRegion(cameraRequest, size));
  }, [cameraRequest, size]);

  function handleRegionChange({ latitude, longitude, longitudeDelta }: Region): void {
    const zoom = getZoomForLongitudeSpan(longitudeDelta, size.width);
    const newCamera = { lat: latitude, lng: longitude, zoom };
    setCamera(newCamera);
    onCameraChange(newCamera);
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(cameraRequest, size)}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={handleRegionChange}
    >
      <UrlTile
        shouldReplaceMapContent
        urlTemplate={LAND_TILE_URL}
        maximumNativeZ={MAPKIT_MAX_ZOOM}
      />
      {layers.map(layer => (
        // It reads files only: it cannot send a Bearer header, and would cache an error as a tile.
        // It has no reload command either, so a new key makes it read the added tiles.
        <UrlTile
          key={`${layer.id}:${tileRevision}`}
          offlineMode
          tileCachePath={getLayerDirectory(layer.id)}
          urlTemplate={`file://${getLayerDirectory(layer.id)}/{z}/{x}/{y}`}
          tileSize={TILE_IMAGE_SIZE}
          minimumZ={layer.minZoom}
          maximumNativeZ={layer.maxNativeZoom}
          maximumZ={layer.maxZoom}
        />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          onPress={() => onMarkerPress(marker.id)}
        >
          <View accessible role="button" aria-label={marker.label}>
            <SvgXml xml={marker.svg} width={marker.size} height={marker.size} />
          </View>
        </Marker>
      ))}
    </NativeMapView>
  );
}
