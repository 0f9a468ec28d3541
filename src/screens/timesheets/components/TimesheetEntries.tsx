import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView, type QueryState } from '../../../components/QueryView';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { Timesheet } from '../../../services/timesheets';
import { formatDay } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { EntryRow } from './EntryRow';
import { UnconfirmedPeriodNotice } from './PreviousPeriodNotices';
import { TotalsCard } from './TotalsCard';

export function NoHoursState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="clock-outline"
      title={t('timesheets.emptyTitle')}
      message={t('timesheets.emptyMessage')}
    />
  );
}

export function TimesheetEntries({ query }: { query: QueryState<Timesheet> }): ReactNode {
  const { member: viewer } = useMembership();
  const today = useToday();
  const pullToRefresh = usePullToRefresh();
  return (
    <QueryView query={query}>
      {timesheet => (
        <VirtualList
          {...pullToRefresh}
          items={timesheet.entries}
          getKey={entry => entry.id}
          getGroupTitle={entry => capitalizeFirstLetter(formatDay(entry.date))}
          renderRow={entry => <EntryRow entry={entry} />}
          ListHeaderComponent={
            <View style={styles.header}>
              {timesheet.id === viewer.id && timesheet.period.to >= today && (
                <UnconfirmedPeriodNotice currentPeriod={timesheet.period} />
              )}
              {timesheet.entries.length > 0 && <TotalsCard timesheet={timesheet} />}
            </View>
          }
          ListEmptyComponent={NoHoursState}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
});
