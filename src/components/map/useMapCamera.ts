import { useMemo, useState } from 'react';
import { MAP_ZOOM } from '../../constants/map';
import type { MapScene } from '../../platform/map';
import type { Coordinates } from '../../utils/coordinates';
import { fitCamera, type MapCamera, type MapSize } from '../../utils/mercator';

/** Leaves room for the markers at the edges. */
const FITTED_FRACTION = 0.84;

interface MapCameraState {
  /** Where the map is now. */
  camera: MapCamera;
  /** The camera that shows every point of `extent`. */
  fittedCamera: MapCamera;
  cameraRequest: MapScene['cameraRequest'];
  moveCamera(camera: MapCamera): void;
  onCameraChange(camera: MapCamera): void;
}

/** Fits the map to `extent`, and again whenever that takes another camera. */
export function useMapCamera(extent: Coordinates[], { width, height }: MapSize): MapCameraState {
  const fittedCamera = useMemo(() => {
    const innerSize = { width: width * FITTED_FRACTION, height: height * FITTED_FRACTION };
    return fitCamera(extent, innerSize, MAP_ZOOM.singlePoint);
  }, [extent, width, height]);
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
