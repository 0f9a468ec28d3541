import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { MapSize } from '../../utils/mercator';
import { Card } from '../common/Card';
import { MapContent, type MapContentProps } from './MapContent';

/**
 * A view-only map. It fills its parent if `isFullHeight`. Otherwise it has a fixed height, and
 * ignores gestures until it is pressed, so that its screen scrolls.
 */
export function WaterPointMap({
  isFullHeight,
  ...contentProps
}: MapContentProps & { isFullHeight?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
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
        style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}
        onLayout={handleLayout}
      >
        {size && <MapContent {...contentProps} size={size} isInScrollView={!isFullHeight} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  fixedHeight: { height: 260 },
});
