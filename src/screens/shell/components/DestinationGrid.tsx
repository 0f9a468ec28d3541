import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useAppNavigation } from '../../../navigation/hooks';
import { useNavigationItems } from '../../../navigation/useNavigationItems';

/** The share of the window's width that the longest label needs, at the default text size. */
const MIN_COLUMN_WIDTH = 118;
/** Just under a third, because Yoga can round three exact thirds above the row's width. */
const COLUMN_WIDTHS = ['100%', '50%', '33.3%'] as const;

/** The destinations that the bottom bar has no room for. */
export function DestinationGrid(): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const items = useNavigationItems().filter(item => !item.isTab);
  const columnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnWidth = COLUMN_WIDTHS[Math.min(columnCount, COLUMN_WIDTHS.length) - 1] ?? '100%';

  return (
    <View style={styles.grid}>
      {items.map(({ routeName, icon, label }) => (
        <View key={routeName} style={[styles.cell, { width: columnWidth }]}>
          <Touchable
            style={[
              styles.tile,
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
            onPress={() => navigation.dispatch(CommonActions.navigate(routeName))}
          >
            <IconTile icon={icon} />
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingVertical: 16,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { textAlign: 'center' },
});
