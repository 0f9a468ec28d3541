import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { StatusAppearance } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { CellStatus } from '../weekCells';

const STATUS_APPEARANCES: Record<CellStatus, StatusAppearance> = {
  available: { tone: 'success', icon: 'check' },
  unavailable: { tone: 'neutral', icon: 'close' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  assigned: { tone: 'info', icon: 'account' },
  on_leave: { tone: 'neutral', icon: 'bag-suitcase-outline' },
  unset: { tone: 'neutral', icon: 'minus' },
};

interface StatusTileProps {
  status: CellStatus;
  /** Replaces the icon of `status`. */
  icon?: IconName;
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function StatusTile({ status, icon, label, style }: StatusTileProps): ReactNode {
  const { colors } = useAppTheme();
  const appearance = STATUS_APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[appearance.tone];
  return (
    <View
      style={[styles.tile, status !== 'unset' && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? appearance.icon} size={18} color={foreground} />
      {label ? (
        <Text variant="secondaryStrong" color={foreground} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
