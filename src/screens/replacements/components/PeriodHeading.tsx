import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useToday } from '../../../hooks/useDepartmentTime';
import { formatDay, formatTimeRange } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { formatRelativeDay } from '../replacementText';

interface PeriodHeadingProps {
  period: { start: string; end: string };
  variant: 'display' | 'title';
  badge?: ReactNode;
}

export function PeriodHeading({ period, variant, badge }: PeriodHeadingProps): ReactNode {
  const { start, end } = period;
  const day = [formatRelativeDay(start, useToday()), formatDay(start)].filter(Boolean).join(', ');
  return (
    <View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      <Text color="onSurfaceVariant">{capitalizeFirstLetter(day)}</Text>
      <Text variant={variant}>{formatTimeRange(start, end)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4, marginBottom: 14 } });
