import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimesheet } from '../../hooks/timesheets';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { ConfirmButton } from './components/ConfirmButton';
import { PeriodSelector } from './components/PeriodSelector';
import { TimesheetEntries } from './components/TimesheetEntries';
import { needsConfirmation } from './needsConfirmation';

export default function MemberTimesheetScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { member: viewer } = useMembership();
  const { memberId, date = today } = useRouteParams<'MemberTimesheet'>();
  const query = useTimesheet(memberId, date);
  const timesheet = query.data;

  return (
    <Screen
      title={t('timesheets.timesheet')}
      subtitle={timesheet?.displayName}
      width="narrow"
      containsList
      toolbar={<PeriodSelector date={date} period={timesheet?.period} />}
      footer={
        timesheet?.id === viewer.id &&
        needsConfirmation(timesheet) && <ConfirmButton timesheet={timesheet} />
      }
    >
      <TimesheetEntries query={query} />
    </Screen>
  );
}
