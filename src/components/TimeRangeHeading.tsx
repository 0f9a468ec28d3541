import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatTimeRange, formatWeekday } from '../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails } from '../utils/text';
import { DetailsText } from './common/DetailsText';
import { Text } from './common/Text';

export function TimeRangeHeading({ start, end }: { start: string; end: string }): ReactNode {
  return (
    <View>
      <DetailsText>
        {joinDetails(capitalizeFirstLetter(formatWeekday(start)), formatDate(start))}
      </DetailsText>
      <Text variant="title">{formatTimeRange(start, end)}</Text>
    </View>
  );
}
