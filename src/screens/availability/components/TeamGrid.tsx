import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTile } from '../../../components/common/DateTile';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { VirtualList } from '../../../components/common/VirtualList';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { AvailabilityGridRow } from '../../../services/availability';
import { formatRange } from '../../../utils/availabilityFormat';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatTime } from '../../../utils/dateFormat';
import { buildRange, type LocalRange } from '../../../utils/localRange';
import { joinDetails } from '../../../utils/text';
import type { Block } from '../blocks';
import { getTeamCellStatus } from '../teamStatus';
import { StatusLegend } from './StatusLegend';
import { StatusTile } from './StatusTile';
import { TeamGridRow } from './TeamGridRow';

interface TeamGridProps {
  dates: CalendarDate[];
  blocks: Block[];
  rows: AvailabilityGridRow[];
  /** Shown after the legend. */
  footer: ReactNode;
}

export function TeamGrid({ dates, blocks, rows, footer }: TeamGridProps): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();

  function renderTotal(block: Block, range: LocalRange): ReactNode {
    const count = rows.filter(row => getTeamCellStatus(row, range) === 'available').length;
    const color = count > 0 ? 'success' : 'error';
    const label = joinDetails(formatRange(range), t('availability.team.availableCount', { count }));
    return (
      <View key={block.key} accessible role="img" aria-label={label} style={styles.total}>
        {blocks.length > 1 && <Text variant="caption">{formatTime(block.startTime)}</Text>}
        <View style={styles.count}>
          <Icon name={count > 0 ? 'check' : 'alert-outline'} size={14} color={color} />
          <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      </View>
    );
  }

  function renderCell(row: AvailabilityGridRow, block: Block, range: LocalRange): ReactNode {
    const status = getTeamCellStatus(row, range);
    const label = joinDetails(
      row.member.displayName,
      formatRange(range),
      t(`availability.status.${status}`),
    );
    return (
      <View key={block.key} accessible role="img" aria-label={label} style={styles.cell}>
        <StatusTile status={status} style={styles.tile} />
      </View>
    );
  }

  function renderRow(row: AvailabilityGridRow): ReactNode {
    const { displayName, rank, employment } = row.member;
    return (
      <TeamGridRow
        dates={dates}
        renderDay={date => blocks.map(block => renderCell(row, block, buildRange(date, block)))}
        heading={
          <>
            <Text variant="secondaryStrong">{displayName}</Text>
            <Text variant="caption">
              {joinDetails(rank, employment === 'full_time' && t('availability.team.fullTime'))}
            </Text>
          </>
        }
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <TeamGridRow isHeader dates={dates} renderDay={date => <DateTile date={date} />} />
        <TeamGridRow
          isHeader
          dates={dates}
          renderDay={date => blocks.map(block => renderTotal(block, buildRange(date, block)))}
        />
      </View>
      <VirtualList
        {...pullToRefresh}
        items={rows}
        getKey={row => row.member.id}
        renderRow={renderRow}
        ListFooterComponent={
          <View style={styles.footer}>
            <StatusLegend />
            {footer}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  footer: { gap: 16 },
  total: { flex: 1, alignItems: 'center' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  cell: { flex: 1 },
  tile: { minHeight: 32, borderRadius: 8 },
});
