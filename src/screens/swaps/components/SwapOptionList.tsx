import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { SearchBar } from '../../../components/common/SearchBar';
import { Section } from '../../../components/common/Section';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Duty, SwapOptions } from '../../../services/swaps';
import { formatDay, formatTimeRange } from '../../../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails, matchesSearch } from '../../../utils/text';
import { useDutyDetails } from '../../shifts/useDutyDetails';
import { DutyRow } from './DutyRow';
import { ProposalSheet } from './ProposalSheet';

function SwapOptionRow({ duty, onPress }: { duty: Duty; onPress(): void }): ReactNode {
  const details = useDutyDetails(duty);
  return (
    <ListRow
      leading={<Avatar name={duty.memberName} />}
      title={formatTimeRange(duty.start, duty.end)}
      subtitle={joinDetails(duty.memberName, details)}
      onPress={onPress}
    />
  );
}

function NoOptionState({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="calendar-sync-outline"
      title={t('swaps.propose.emptyTitle')}
      message={t('swaps.propose.emptyMessage')}
      action={{
        label: t('swaps.propose.backToShift'),
        onPress: () => navigation.popTo('Shift', { shiftId }),
      }}
      secondaryAction={{
        label: t('availability.ownTitle'),
        onPress: () => navigation.navigate('Availability'),
      }}
    />
  );
}

export function SwapOptionList({ offered, options }: SwapOptions): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const [search, setSearch] = useState('');
  const [selected, setSelected] = useState<Duty>();
  const hasOptions = options.length > 0;

  return (
    <>
      <VirtualList
        {...pullToRefresh}
        items={options.filter(duty =>
          matchesSearch(`${duty.memberName} ${formatDay(duty.start)}`, search),
        )}
        getKey={duty => duty.id}
        getGroupTitle={duty => capitalizeFirstLetter(formatDay(duty.start))}
        renderRow={duty => <SwapOptionRow duty={duty} onPress={() => setSelected(duty)} />}
        ListEmptyComponent={
          hasOptions ? <NoMatchState /> : <NoOptionState shiftId={offered.shiftId} />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <Section title={t('swaps.released')}>
              <CardList>
                <DutyRow duty={offered} />
              </CardList>
            </Section>
            {hasOptions && (
              <Section
                title={t('swaps.propose.options')}
                detail={t('swaps.propose.optionCount', { count: options.length })}
              >
                <SearchBar
                  defaultValue={search}
                  placeholder={t('swaps.propose.search')}
                  onChange={setSearch}
                />
              </Section>
            )}
          </View>
        }
      />
      {selected && (
        <ProposalSheet
          offered={offered}
          requested={selected}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 16, marginBottom: 16 } });
