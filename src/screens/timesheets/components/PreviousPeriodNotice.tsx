import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useTimesheet } from '../../../hooks/timesheets';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PayPeriod } from '../../../services/timesheets';
import { addDays, toCalendarDate } from '../../../utils/calendarDate';
import { formatDateRange } from '../../../utils/dateFormat';
import { needsConfirmation } from '../needsConfirmation';

interface PreviousPeriodNoticeProps {
  period: PayPeriod;
  task: 'confirm' | 'lock';
}

function PendingTaskNotice({ period, task }: PreviousPeriodNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, department } = useMembership();
  const date = addDays(period.from, -1);
  const { data: timesheet } = useTimesheet(member.id, date);
  if (!timesheet) return null;

  const { from, to, lockedAt } = timesheet.period;
  const isPending =
    task === 'confirm'
      ? needsConfirmation(timesheet)
      : lockedAt === null && toCalendarDate(department.createdAt) <= to;
  if (!isPending) return null;
  return (
    <Notice
      tone="info"
      message={t(`timesheets.previousPeriodTasks.${task}`, { dates: formatDateRange(from, to) })}
      action={{ label: t('timesheets.viewPeriod'), onPress: () => navigation.setParams({ date }) }}
    />
  );
}

/** The screen opens on the current period, although the previous one is the next to be paid. */
export function PreviousPeriodNotice(props: PreviousPeriodNoticeProps): ReactNode {
  const today = useToday();
  return props.period.to >= today && <PendingTaskNotice {...props} />;
}
