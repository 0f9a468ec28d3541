import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getMetresPerPixel, type MapCamera } from '../../utils/mercator';
import { formatDistance } from '../../utils/waterPointFormat';
import { Text } from '../common/Text';

const MAX_BAR_WIDTH = 90;

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDistance(metres: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(metres));
  return magnitude * ([5, 2].find(step => step * magnitude <= metres) ?? 1);
}

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { colors } = useAppTheme();
  const metresPerPixel = getMetresPerPixel(camera);
  const metres = roundDistance(MAX_BAR_WIDTH * metresPerPixel);
  return (
    <View style={[styles.scale, { backgroundColor: colors.surface }]}>
      <View
        style={[styles.bar, { width: metres / metresPerPixel, borderColor: colors.onSurface }]}
      />
      <Text variant="caption" color="onSurface">
        {formatDistance(metres)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: 8,
    top: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
