import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useTimesheet, useTimesheetOverview } from '../../../hooks/timesheets';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PayPeriod } from '../../../services/timesheets';
import { addDays } from '../../../utils/calendarDate';
import { formatDateRange } from '../../../utils/dateFormat';
import { needsConfirmation } from '../needsConfirmation';

// The screens open on the current period, although the previous one is the next to be paid.

function TaskNotice({
  period: { from, to },
  task,
}: {
  period: PayPeriod;
  task: 'confirm' | 'lock';
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="info"
      message={t(`timesheets.previousPeriodTasks.${task}`, { dates: formatDateRange(from, to) })}
      action={{
        label: t('timesheets.viewPeriod'),
        onPress: () => navigation.setParams({ date: to }),
      }}
    />
  );
}

export function UnconfirmedPeriodNotice({
  currentPeriod,
}: {
  currentPeriod: PayPeriod;
}): ReactNode {
  const { member } = useMembership();
  const { data: timesheet } = useTimesheet(member.id, addDays(currentPeriod.from, -1));
  if (!timesheet || !needsConfirmation(timesheet)) return null;
  return <TaskNotice period={timesheet.period} task="confirm" />;
}

export function UnlockedPeriodNotice({ currentPeriod }: { currentPeriod: PayPeriod }): ReactNode {
  const { data: overview } = useTimesheetOverview({ date: addDays(currentPeriod.from, -1) });
  if (!overview?.items.length || overview.period.lockedAt !== null) return null;
  return <TaskNotice period={overview.period} task="lock" />;
}
