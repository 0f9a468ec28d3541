import { useMemo, useState } from 'react';
import { MAP_ZOOM } from '../../constants/map';
import type { MapScene } from '../../platform/map';
import type { Coordinates } from '../../utils/coordinates';
import { fitCamera, getVisibleBounds, type MapCamera, type MapSize } from '../../utils/mercator';
import { MARKER_SIZE } from './markerSvg';

/** The buttons that cover the map's right edge, with their margin. */
const CONTROLS_WIDTH = 60;

interface MapCameraState {
  /** Where the map is now. */
  camera: MapCamera;
  /** The camera that shows every point of `extent`. */
  fittedCamera: MapCamera;
  cameraRequest: MapScene['cameraRequest'];
  moveCamera(camera: MapCamera): void;
  onCameraChange(camera: MapCamera): void;
}

/** Shows each marker whole, and clear of the controls. */
function fitMarkers(extent: Coordinates[], { width, height }: MapSize): MapCamera {
  const innerSize = {
    width: Math.max(1, width - CONTROLS_WIDTH - MARKER_SIZE),
    height: Math.max(1, height - MARKER_SIZE),
  };
  const camera = fitCamera(extent, innerSize, MAP_ZOOM.singlePoint);
  return { ...camera, lng: getVisibleBounds(camera, { width: CONTROLS_WIDTH, height }).east };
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
