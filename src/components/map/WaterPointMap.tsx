import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapSize } from '../../utils/mercator';
import { Card } from '../common/Card';
import { MapContent, type MapContentProps } from './MapContent';

/** A view-only map. It fills its parent if `isFullHeight`, and otherwise has a fixed height. */
export function WaterPointMap({
  isFullHeight,
  ...contentProps
}: MapContentProps & { isFullHeight?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState<MapSize>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that another one covers has no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <Card style={[styles.card, isFullHeight ? styles.fill : styles.fixedHeight]}>
      <View
        role="region"
        aria-label={t('waterPoints.map.title')}
        style={styles.fill}
        onLayout={handleLayout}
      >
        {size && <MapContent {...contentProps} size={size} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  fixedHeight: { height: 260 },
});
