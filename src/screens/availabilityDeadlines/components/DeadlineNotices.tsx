import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useConfirmAvailability, useDeadlines } from '../../../hooks/availabilityDeadlines';
import { useToday } from '../../../hooks/useDepartmentTime';
import type { Deadline } from '../../../services/availabilityDeadlines';
import { addDays } from '../../../utils/calendarDate';
import { formatDateRange, formatDayAndMonth } from '../../../utils/dateFormat';
import { preventLineBreaks } from '../../../utils/text';
import { useSelectedWeek } from '../../availability/useSelectedWeek';

function DeadlineNotice({
  deadline: { id, startsOn, endsOn, dueOn },
}: {
  deadline: Deadline;
}): ReactNode {
  const { t } = useTranslation();
  const { weekStart, selectWeek } = useSelectedWeek();
  const confirmAvailability = useConfirmAvailability();
  const isOverdue = dueOn < useToday();
  const hasReachedPeriod = startsOn <= addDays(weekStart, 6);
  return (
    <Notice
      tone={isOverdue ? 'warning' : 'info'}
      icon="calendar-clock-outline"
      message={t('availabilityDeadlines.notice.title', {
        period: preventLineBreaks(formatDateRange(startsOn, endsOn)),
      })}
      detail={t(`availabilityDeadlines.${isOverdue ? 'overdue' : 'due'}`, {
        date: formatDayAndMonth(dueOn),
      })}
      action={
        hasReachedPeriod
          ? {
              label: t('availabilityDeadlines.notice.confirm'),
              onPress: () => confirmAvailability.mutate(id),
            }
          : { label: t('availabilityDeadlines.notice.open'), onPress: () => selectWeek(startsOn) }
      }
    />
  );
}

/** A notice stays until the member confirms, or until its due date if they have made an entry. */
export function DeadlineNotices(): ReactNode {
  const today = useToday();
  const { data: deadlines = [] } = useDeadlines();
  return deadlines
    .filter(
      ({ ownAnswer, dueOn }) => ownAnswer === 'none' || (ownAnswer === 'entered' && today <= dueOn),
    )
    .map(deadline => <DeadlineNotice key={deadline.id} deadline={deadline} />);
}
