import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useAvailabilityGrid } from '../../../hooks/availability';
import { useShiftTemplates } from '../../../hooks/shiftTemplates';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { addDays, listDates } from '../../../utils/calendarDate';
import { listBlocks } from '../blocks';
import { useSelectedWeek } from '../useSelectedWeek';
import { TeamGrid } from './TeamGrid';

const MAX_SIDE_BY_SIDE_BLOCK_COUNT = 2;

interface StationAvailabilityProps {
  stationId: string;
  footer: ReactNode;
}

export function StationAvailability({ stationId, footer }: StationAvailabilityProps): ReactNode {
  const { t } = useTranslation();
  const isExpanded = useLayoutSize() === 'expanded';
  const { weekStart } = useSelectedWeek();
  // The last night block ends on the eighth day.
  const query = useAvailabilityGrid({ stationId, from: weekStart, to: addDays(weekStart, 7) });
  const { data: templates = [] } = useShiftTemplates();
  const [blockKey, setBlockKey] = useState<string>();

  const blocks = listBlocks(templates, [stationId]);
  const showsAllBlocks = blocks.length <= (isExpanded ? MAX_SIDE_BY_SIDE_BLOCK_COUNT : 1);
  const selectedBlock = showsAllBlocks
    ? undefined
    : (blocks.find(({ key }) => key === blockKey) ?? blocks[0]);

  return (
    <>
      {selectedBlock && (
        <View style={styles.blockSelector}>
          <SegmentedControl
            label={t('availability.team.block')}
            options={blocks.map(({ key, label }) => ({ value: key, label }))}
            value={selectedBlock.key}
            onChange={setBlockKey}
            isFullWidth
          />
        </View>
      )}
      <QueryView query={query} skeleton={<ListSkeleton rowCount={7} />}>
        {rows =>
          rows.length === 0 ? (
            <EmptyState
              icon="account-group-outline"
              title={t('availability.team.emptyTitle')}
              message={t('availability.team.emptyMessage')}
            />
          ) : (
            <TeamGrid
              dates={listDates(weekStart, 7)}
              blocks={selectedBlock ? [selectedBlock] : blocks}
              rows={rows}
              footer={footer}
            />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ blockSelector: { paddingBottom: 8 } });
