import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseWallClock } from '../../utils/calendarDate';
import { formatShortWeekday } from '../../utils/dateFormat';
import { Text } from './Text';

/** The weekday over the day of the month. */
export function DateTile({ date }: { date: string }): ReactNode {
  return (
    <View style={styles.tile}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="figure" maxFontSizeMultiplier={1.5} style={styles.day}>
        {parseWallClock(date).date()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 40, alignItems: 'center' },
  day: { lineHeight: 24 },
});
