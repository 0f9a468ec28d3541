import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
