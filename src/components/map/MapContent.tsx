import { Suspense, useCallback, useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStreetMap } from '../../hooks/streetMaps';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getPlatform } from '../../platform';
import type { MapMarker } from '../../platform/map';
import { getStreetLayerId, loadTile, OVERVIEW_LAYER, STREET_ZOOMS } from '../../services/mapTiles';
import type { Coordinates } from '../../utils/coordinates';
import type { Bounds, MapSize, Tile } from '../../utils/mercator';
import { MapControls } from './MapControls';
import { BUILDING_MARKER_SVG, MARKER_SIZE } from './markerSvg';
import { ScaleBar } from './ScaleBar';
import { useClusteredMarkers, type MapPoint } from './useClusteredMarkers';
import { useMapCamera } from './useMapCamera';

const SOUTHERN_CANADA: Bounds = { west: -130, south: 42, east: -55, north: 62 };

type MapBuilding = Coordinates & { label: string };

export interface MapContentProps {
  waterPoints: MapPoint[];
  building?: MapBuilding;
  onPressWaterPoint?(id: string): void;
}

function listCorners({ west, south, east, north }: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

function toBuildingMarker(building: MapBuilding): MapMarker {
  return { ...building, id: JSON.stringify(building), svg: BUILDING_MARKER_SVG, size: MARKER_SIZE };
}

export function MapContent({
  waterPoints,
  building,
  onPressWaterPoint,
  size,
  isInScrollView,
}: MapContentProps & { size: MapSize; isInScrollView: boolean }): ReactNode {
  const { MapView } = getPlatform();
  const { dark: isDark } = useAppTheme();
  const isOnline = useIsOnline();
  const [isLocked, setIsLocked] = useState(isInScrollView);
  const { data: streetMap } = useStreetMap();
  const layers = useMemo(
    () =>
      streetMap
        ? [OVERVIEW_LAYER, { ...STREET_ZOOMS, id: getStreetLayerId(streetMap.id) }]
        : [OVERVIEW_LAYER],
    [streetMap],
  );
  const extent = useMemo(() => {
    if (building) return [...waterPoints, building];
    if (waterPoints.length > 0) return waterPoints;
    return listCorners(streetMap ?? SOUTHERN_CANADA);
  }, [waterPoints, building, streetMap]);
  const { camera, fittedCamera, cameraRequest, moveCamera, onCameraChange } = useMapCamera(
    extent,
    size,
  );
  const pointMarkers = useClusteredMarkers(waterPoints, camera, size);
  const markers = building ? [...pointMarkers, toBuildingMarker(building)] : pointMarkers;
  const loadLayerTile = useCallback(
    (layerId: string, tile: Tile) => loadTile(layerId, tile, isOnline),
    [isOnline],
  );

  function handleMarkerPress(markerId: string): void {
    const marker = pointMarkers.find(({ id }) => id === markerId);
    if (!marker) return;
    if ('pointId' in marker) onPressWaterPoint?.(marker.pointId);
    else moveCamera({ ...marker, zoom: marker.expansionZoom });
  }

  return (
    <>
      <Suspense>
        <MapView
          scene={{ cameraRequest, layers, markers, isDark }}
          size={size}
          loadTile={loadLayerTile}
          onCameraChange={onCameraChange}
          onMarkerPress={handleMarkerPress}
        />
      </Suspense>
      <ScaleBar camera={camera} />
      {isLocked && (
        // Covers the map, so that drag and wheel events reach the scroll view.
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsLocked(false)}
        />
      )}
      <MapControls
        camera={camera}
        fittedCamera={fittedCamera}
        mapHeight={size.height}
        lock={isInScrollView ? { isLocked, onToggle: () => setIsLocked(!isLocked) } : undefined}
        onMove={moveCamera}
      />
    </>
  );
}
