import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { DetailsText } from '../../../components/common/DetailsText';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PayPeriod } from '../../../services/timesheets';
import { addDays, type CalendarDate } from '../../../utils/calendarDate';
import { formatDateRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

function getPeriodStage(
  { to, lockedAt }: PayPeriod,
  today: CalendarDate,
): 'current' | 'ended' | 'locked' {
  if (lockedAt) return 'locked';
  return to < today ? 'ended' : 'current';
}

/** Sets the screen's `date` parameter. `period` is undefined until it loads, or if it fails to. */
export function PeriodSelector({
  date,
  period,
}: {
  date: CalendarDate;
  period: PayPeriod | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const currentPeriodAction = {
    icon: 'calendar-today-outline',
    label: t('timesheets.currentPeriod'),
    onPress: () => navigation.setParams({ date: today }),
  } as const;
  if (!period) return date !== today && <Button variant="outlined" {...currentPeriodAction} />;

  const isCurrent = period.to >= today;
  return (
    <View style={styles.selector}>
      <View aria-live="polite" style={styles.dates}>
        <Text role="heading" aria-level={2} variant="heading">
          {formatDateRange(period.from, period.to)}
        </Text>
        <DetailsText>
          {joinDetails(
            period.to.slice(0, 4),
            t(`timesheets.stages.${getPeriodStage(period, today)}`),
          )}
        </DetailsText>
      </View>
      {!isCurrent && <IconButton {...currentPeriodAction} />}
      <IconButton
        icon="chevron-left"
        label={t('timesheets.previousPeriod')}
        onPress={() => navigation.setParams({ date: addDays(period.from, -1) })}
      />
      <IconButton
        icon="chevron-right"
        label={t('timesheets.nextPeriod')}
        disabled={isCurrent}
        onPress={() => navigation.setParams({ date: addDays(period.to, 1) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
});
