import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { QueryView } from '../../components/QueryView';
import { StationFilter } from '../../components/StationFilter';
import { useTimesheet, useTimesheetOverview } from '../../hooks/timesheets';
import { useToday } from '../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen, type ScreenProps } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { HoursTab } from '../../navigation/routes/payroll';
import { buildOptions } from '../../utils/options';
import { OFFICER_ROLES } from '../../utils/permissions';
import { ActivityList } from '../activities/components/ActivityList';
import { useRecordActivityAction } from '../activities/useRecordActivityAction';
import { ConfirmButton } from './components/ConfirmButton';
import { Overview } from './components/Overview';
import { PeriodActions } from './components/PeriodActions';
import { PeriodSelector } from './components/PeriodSelector';
import { TimesheetEntries } from './components/TimesheetEntries';
import { needsConfirmation } from './needsConfirmation';

const OFFICER_TABS = ['team', 'activities', 'own'] as const;
const MEMBER_TABS = ['own', 'activities'] as const;

export default function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { member } = useMembership();
  const { stationId } = useStationFilter();
  const recordActivity = useRecordActivityAction();
  const isCompact = useLayoutSize() === 'compact';
  const { tab: requestedTab, date = today } = useRouteParams<'Hours'>() ?? {};
  const isOfficer = OFFICER_ROLES.includes(member.role);
  const tabs = isOfficer ? OFFICER_TABS : MEMBER_TABS;
  const tab = tabs.find(value => value === requestedTab) ?? tabs[0];

  const timesheetQuery = useTimesheet(member.id, date, { enabled: tab === 'own' });
  const overviewQuery = useTimesheetOverview({ date, stationId }, { enabled: tab === 'team' });
  const timesheet = timesheetQuery.data;
  const period = tab === 'team' ? overviewQuery.data?.period : timesheet?.period;

  const views: Record<HoursTab, Omit<ScreenProps, 'title'>> = {
    own: {
      children: <TimesheetEntries query={timesheetQuery} />,
      footer: timesheet && needsConfirmation(timesheet) && <ConfirmButton timesheet={timesheet} />,
    },
    team: {
      children: (
        <QueryView query={overviewQuery}>{overview => <Overview overview={overview} />}</QueryView>
      ),
      headerActions: <StationFilter />,
      footer: member.role === 'admin' && period && period.to < today && (
        <PeriodActions period={period} />
      ),
    },
    activities: { children: <ActivityList />, addAction: recordActivity },
  };

  return (
    <Screen
      {...views[tab]}
      title={t('timesheets.title')}
      containsList
      toolbar={
        <>
          <SegmentedControl<HoursTab>
            label={t('timesheets.title')}
            isFullWidth={isCompact}
            options={buildOptions(tabs, value => t(`timesheets.tabs.${value}`))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
          {tab !== 'activities' && <PeriodSelector date={date} period={period} />}
        </>
      }
    />
  );
}
