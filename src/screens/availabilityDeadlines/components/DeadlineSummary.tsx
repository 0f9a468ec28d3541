import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useDeadlines } from '../../../hooks/availabilityDeadlines';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import { countUnanswered } from '../answers';

/** The state of the station's next deadline, with the link to all deadlines. */
export function DeadlineSummary({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: deadlines } = useDeadlines();
  const deadline = deadlines?.find(
    other => other.stationId === stationId && other.startsOn >= today,
  );
  const detail = deadline
    ? t('availabilityDeadlines.unansweredCount', { count: countUnanswered(deadline) })
    : t('availabilityDeadlines.emptyTitle');
  return (
    <Notice
      tone="neutral"
      icon="calendar-clock-outline"
      message={t('availabilityDeadlines.title')}
      detail={deadlines && detail}
      action={{
        label: t('availabilityDeadlines.manage'),
        onPress: () => navigation.navigate('AvailabilityDeadlines'),
      }}
    />
  );
}
