import { useMemo, useState } from 'react';
import { MAP_CONTROLS_SIZE, MAP_ZOOM } from '../../constants/map';
import type { MapScene } from '../../platform/map';
import type { Coordinates } from '../../utils/coordinates';
import { fitCamera, getVisibleBounds, type MapCamera, type MapSize } from '../../utils/mercator';
import { MARKER_SIZE } from './markerSvg';

interface MapCameraState {
  /** Where the map is now. */
  camera: MapCamera;
  /** The camera that shows every point of `extent`. */
  fittedCamera: MapCamera;
  cameraRequest: MapScene['cameraRequest'];
  moveCamera(camera: MapCamera): void;
  onCameraChange(camera: MapCamera): void;
}

/** Shows each marker whole, and beside the controls if they cover most of the map's height. */
function fitMarkers(extent: Coordinates[], { width, height }: MapSize): MapCamera {
  const coveredWidth = height < 1.5 * MAP_CONTROLS_SIZE.height ? MAP_CONTROLS_SIZE.width : 0;
  const innerSize = {
    width: Math.max(1, width - coveredWidth - MARKER_SIZE),
    height: Math.max(1, height - MARKER_SIZE),
  };
  const camera = fitCamera(extent, innerSize, MAP_ZOOM.singlePoint);
  return { ...camera, lng: getVisibleBounds(camera, { width: coveredWidth, height }).east };
}

/** Fits the map to `extent`, and again whenever that takes another camera. */
export function useMapCamera(extent: Coordinates[], { width, height }: MapSize): MapCameraState {
  const fittedCamera = useMemo(
    () => fitMarkers(extent, { width, height }),
    [extent, width, height],
  );
  const fitKey = JSON.stringify(fittedCamera);
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  const [move, setMove] = useState({ fitKey, target: fittedCamera, sequenceNumber: 0 });
  if (move.fitKey !== fitKey) moveCamera(fittedCamera);

  function moveCamera({ lat, lng, zoom }: MapCamera): void {
    setMove({ fitKey, target: { lat, lng, zoom }, sequenceNumber: move.sequenceNumber + 1 });
  }

  return {
    camera: reportedCamera ?? move.target,
    fittedCamera,
    cameraRequest: { ...move.target, sequenceNumber: move.sequenceNumber },
    moveCamera,
    onCameraChange: setReportedCamera,
  };
}
