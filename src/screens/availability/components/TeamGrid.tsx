import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTile } from '../../../components/common/DateTile';
import { Text } from '../../../components/common/Text';
import { VirtualList } from '../../../components/common/VirtualList';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { formatRange } from '../../../utils/availabilityFormat';
import { buildRange, type LocalRange } from '../../../utils/availabilityRanges';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import type { Block } from '../blocks';
import type { TeamRow } from '../teamRows';
import { StatusLegend } from './StatusLegend';
import { StatusTile } from './StatusTile';
import { TeamGridRow } from './TeamGridRow';

interface TeamGridProps {
  dates: CalendarDate[];
  blocks: Block[];
  rows: TeamRow[];
}

export function TeamGrid({ dates, blocks, rows }: TeamGridProps): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();

  function renderTotal(block: Block, range: LocalRange): ReactNode {
    const count = rows.filter(row => row.getStatus(range) === 'available').length;
    return (
      <View key={block.key} style={styles.total}>
        {blocks.length > 1 && <Text variant="caption">{formatTime(block.startTime)}</Text>}
        <Text
          variant="caption"
          color={count > 0 ? 'success' : 'error'}
          maxFontSizeMultiplier={1.2}
          style={styles.count}
        >
          {t('availability.team.availableCount', { count })}
        </Text>
      </View>
    );
  }

  function renderCell({ member, getStatus }: TeamRow, block: Block, range: LocalRange): ReactNode {
    const status = getStatus(range);
    const label = joinDetails(
      member.displayName,
      formatRange(range),
      t(`availability.status.${status}`),
    );
    return (
      <View key={block.key} accessible role="img" aria-label={label} style={styles.cell}>
        <StatusTile status={status} style={styles.tile} />
      </View>
    );
  }

  function renderRow(row: TeamRow): ReactNode {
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
        ListFooterComponent={StatusLegend}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  total: { flex: 1, alignItems: 'center' },
  count: { textAlign: 'center' },
  cell: { flex: 1 },
  tile: { minHeight: 32, borderRadius: 8 },
});
