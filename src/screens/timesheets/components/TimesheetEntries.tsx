import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView, type QueryState } from '../../../components/QueryView';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { Timesheet } from '../../../services/timesheets';
import { formatDay } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { EntryRow } from './EntryRow';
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
            timesheet.entries.length > 0 ? <TotalsCard timesheet={timesheet} /> : null
          }
          ListEmptyComponent={NoHoursState}
        />
      )}
    </QueryView>
  );
}
