import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAP_CONTROLS_SIZE, MAP_ZOOM } from '../../constants/map';
import type { MapCamera } from '../../utils/mercator';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { LegendSheet } from './LegendSheet';

interface MapControlsProps {
  camera: MapCamera;
  fittedCamera: MapCamera;
  mapHeight: number;
  /** Adds a lock button, which is the only one shown while `isLocked`. */
  lock?: { isLocked: boolean; onToggle(): void };
  onMove(camera: MapCamera): void;
}

export function MapControls({
  camera,
  fittedCamera,
  mapHeight,
  lock,
  onMove,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const zoom = Math.round(camera.zoom);
  return (
    <Card style={[styles.controls, mapHeight < MAP_CONTROLS_SIZE.height && styles.row]}>
      {lock && (
        <IconButton
          icon={lock.isLocked ? 'cursor-move' : 'lock-outline'}
          label={t(lock.isLocked ? 'waterPoints.map.unlock' : 'waterPoints.map.lock')}
          onPress={lock.onToggle}
        />
      )}
      {!lock?.isLocked && (
        <>
          <IconButton
            icon="plus"
            label={t('waterPoints.map.zoomIn')}
            disabled={zoom >= MAP_ZOOM.max}
            onPress={() => onMove({ ...camera, zoom: zoom + 1 })}
          />
          <IconButton
            icon="minus"
            label={t('waterPoints.map.zoomOut')}
            disabled={zoom <= MAP_ZOOM.min}
            onPress={() => onMove({ ...camera, zoom: zoom - 1 })}
          />
          <IconButton
            icon="image-filter-center-focus"
            label={t('waterPoints.map.recenter')}
            onPress={() => onMove(fittedCamera)}
          />
          <IconButton
            icon="information-outline"
            label={t('waterPoints.map.legend')}
            onPress={() => setIsLegendOpen(true)}
          />
        </>
      )}
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 8, right: 8, padding: 0, gap: 0 },
  row: { flexDirection: 'row' },
});
