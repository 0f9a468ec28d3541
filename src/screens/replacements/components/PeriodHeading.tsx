import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useToday } from '../../../hooks/useDepartmentTime';
import { isMultiDay } from '../../../utils/calendarDate';
import { formatDay, formatTimeRange, formatWeekdayTimeRange } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { formatRelativeDay } from '../replacementText';

interface PeriodHeadingProps {
  period: { start: string; end: string };
  variant: 'display' | 'title';
  badge?: ReactNode;
}

export function PeriodHeading({ period, variant, badge }: PeriodHeadingProps): ReactNode {
  const { start, end } = period;
  const startDay = [formatRelativeDay(start, useToday()), formatDay(start)]
    .filter(Boolean)
    .join(', ');
  const day = isMultiDay(start, end) ? formatWeekdayTimeRange(start, end) : startDay;
  return (
    <View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      <Text color="onSurfaceVariant">{capitalizeFirstLetter(day)}</Text>
      <Text variant={variant}>{formatTimeRange(start, end)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4, marginBottom: 14 } });
