import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { i18n } from '../../i18n';
import type { MapMarker } from '../../platform/map';
import type { WaterPoint } from '../../services/waterPoints';
import { getVisibleBounds, type MapCamera, type MapSize } from '../../utils/mercator';
import { formatWaterPointName } from '../../utils/waterPointFormat';
import { buildClusterSvg, buildPointSvg, MARKER_SIZE, type StatusCounts } from './markerSvg';

const MAX_CLUSTER_ZOOM = 15;
/** Fewer points than this, such as those nearest to a building, are never clustered. */
const MIN_CLUSTERED_POINT_COUNT = 6;
/** Markers beyond the edges are already drawn when a pan reveals them. */
const VIEWPORT_FACTOR = 1.5;

export type MapPoint = Pick<WaterPoint, 'id' | 'number' | 'kind' | 'status' | 'lat' | 'lng'>;
export type ClusteredMarker = MapMarker & ({ pointId: string } | { expansionZoom: number });
type ClusterIndex = Supercluster<MapPoint, StatusCounts>;

function buildIndex(points: MapPoint[]): ClusterIndex {
  return new Supercluster<MapPoint, StatusCounts>({
    extent: 256,
    radius: 52,
    maxZoom: points.length < MIN_CLUSTERED_POINT_COUNT ? 0 : MAX_CLUSTER_ZOOM,
    map: ({ status }) => ({ usable: 0, restricted: 0, out_of_service: 0, [status]: 1 }),
    reduce: (total, counts) => {
      total.usable += counts.usable;
      total.restricted += counts.restricted;
      total.out_of_service += counts.out_of_service;
    },
  }).load(
    points.map(point => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
}

function listMarkers(index: ClusterIndex, camera: MapCamera, size: MapSize): ClusteredMarker[] {
  const { west, south, east, north } = getVisibleBounds(camera, {
    width: size.width * VIEWPORT_FACTOR,
    height: size.height * VIEWPORT_FACTOR,
  });
  const features = index.getClusters([west, south, east, north], Math.round(camera.zoom));
  return features.map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const marker = { id: JSON.stringify([lat, lng, properties]), lat, lng, size: MARKER_SIZE };
    if ('cluster' in properties) {
      const count = properties.point_count;
      return {
        ...marker,
        label: i18n.t('waterPoints.map.cluster', { count }),
        svg: buildClusterSvg(
          properties,
          count,
          count < 1000 ? `${count}` : `${Math.round(count / 1000)}k`,
        ),
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    }
    const status = i18n.t(`waterPoints.statuses.${properties.status}`);
    return {
      ...marker,
      label: `${formatWaterPointName(properties)}, ${status}`,
      svg: buildPointSvg(properties),
      pointId: properties.id,
    };
  });
}

export function useClusteredMarkers(
  points: MapPoint[],
  camera: MapCamera,
  size: MapSize,
): ClusteredMarker[] {
  const index = useMemo(() => buildIndex(points), [points]);
  return useMemo(() => listMarkers(index, camera, size), [index, camera, size]);
}
