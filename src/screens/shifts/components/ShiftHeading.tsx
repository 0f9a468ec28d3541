import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailsText } from '../../../components/common/DetailsText';
import { Text } from '../../../components/common/Text';
import { useStationNameLookup } from '../../../hooks/stations';
import type { Shift } from '../../../services/shifts';
import { toCalendarDate } from '../../../utils/calendarDate';
import {
  formatDay,
  formatTimeRange,
  formatWeekday,
  formatWeekdayTimeRange,
} from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { capitalizeFirstLetter, joinDetails } from '../../../utils/text';

export function ShiftHeading({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const { start, end } = shift.block ?? shift;
  const duration = formatHours(shift.durationHours);
  const endsSameDay = toCalendarDate(start) === toCalendarDate(end);
  const durationLabel = endsSameDay
    ? duration
    : t('shifts.endsOn', { duration, weekday: formatWeekday(end) });
  const day = shift.block ? formatWeekdayTimeRange(start, end) : formatDay(start);
  return (
    <View>
      <Text variant="secondary">{capitalizeFirstLetter(day)}</Text>
      <Text variant="display" maxFontSizeMultiplier={1.5}>
        {formatTimeRange(start, end)}
      </Text>
      <DetailsText>
        {joinDetails(
          !shift.block && durationLabel,
          getStationName(shift.stationId),
          shift.type === 'on_call' && t('shifts.types.on_call'),
        )}
      </DetailsText>
    </View>
  );
}
