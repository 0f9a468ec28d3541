import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { VirtualList } from '../../../components/common/VirtualList';
import { DataTable } from '../../../components/table/DataTable';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TimesheetOverview } from '../../../services/timesheets';
import { formatHours } from '../../../utils/numberFormat';
import { buildOverviewColumns, type OverviewRow } from './overviewColumns';
import { OverviewHeader } from './OverviewHeader';
import { NoHoursState } from './TimesheetEntries';
import { TimesheetStatusBadge } from './TimesheetStatusBadge';

/** A table on desktops, and a list of totals on smaller screens. */
export function Overview({ overview }: { overview: TimesheetOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pullToRefresh = usePullToRefresh();
  const isExpanded = useLayoutSize() === 'expanded';
  const { period, items, totals } = overview;
  const header = <OverviewHeader overview={overview} />;

  function openTimesheet({ id }: OverviewRow): void {
    navigation.navigate('MemberTimesheet', { memberId: id, date: period.from });
  }

  if (isExpanded) {
    const totalLabel = t('timesheets.categories.totalHours');
    return (
      <DataTable<OverviewRow>
        columns={buildOverviewColumns()}
        rows={items}
        totalRow={{ id: 'total', displayName: totalLabel, totals }}
        highlightedKey="totalHours"
        initialSort={{ key: 'displayName', isDescending: false }}
        onPressRow={openTimesheet}
        header={header}
        emptyState={<NoHoursState />}
      />
    );
  }
  return (
    <VirtualList
      {...pullToRefresh}
      items={items}
      getKey={item => item.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={NoHoursState}
      renderRow={item => (
        <ListRow
          title={item.displayName}
          subtitle={formatHours(item.totals.totalHours)}
          trailing={<TimesheetStatusBadge status={item.status} />}
          onPress={() => openTimesheet(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
});
