import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { StationFilter } from '../../components/StationFilter';
import { useLeaves } from '../../hooks/leaves';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { Leave } from '../../services/leaves';
import { formatMonth } from '../../utils/dateFormat';
import { buildOptions } from '../../utils/options';
import { OFFICER_ROLES } from '../../utils/permissions';
import { capitalizeFirstLetter } from '../../utils/text';
import { LeavePane } from './components/LeavePane';
import { LeaveRow } from './components/LeaveRow';

const TABS = ['upcoming', 'history'] as const;
type Tab = (typeof TABS)[number];

export default function LeavesScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const layoutSize = useLayoutSize();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const { stationId } = useStationFilter();
  const [tab, setTab] = useState<Tab>('upcoming');
  const query = useLeaves({ active: tab === 'upcoming' ? 'true' : 'false', stationId });
  const [selectedId, setSelectedId] = useState<string>();
  const paneLeave =
    layoutSize === 'expanded'
      ? (query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0])
      : undefined;
  // Stores the default selection, so that a decision that reorders the list keeps its leave in the pane.
  if (paneLeave && paneLeave.id !== selectedId) setSelectedId(paneLeave.id);
  const addAction = {
    label: t('leaves.form.title'),
    onPress: () => navigation.navigate('NewLeave'),
  };

  function getGroupTitle({ status, startsOn }: Leave): string {
    return status === 'pending' && tab === 'upcoming'
      ? t('leaves.pendingGroup')
      : capitalizeFirstLetter(formatMonth(startsOn));
  }

  function renderRow(leave: Leave): ReactNode {
    return (
      <View style={leave.id === paneLeave?.id && { backgroundColor: colors.surfaceVariant }}>
        <LeaveRow leave={leave} onPress={paneLeave && (() => setSelectedId(leave.id))} />
      </View>
    );
  }

  return (
    <Screen
      title={t('leaves.title')}
      headerActions={OFFICER_ROLES.includes(member.role) && <StationFilter />}
      addAction={addAction}
      containsList
      toolbar={
        <SegmentedControl<Tab>
          label={t('leaves.title')}
          options={buildOptions(TABS, value => t(`leaves.tabs.${value}`))}
          value={tab}
          isFullWidth={layoutSize === 'compact'}
          onChange={setTab}
        />
      }
    >
      <View style={styles.columns}>
        <View style={styles.list}>
          <QueryList
            query={query}
            getGroupTitle={getGroupTitle}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon="bag-suitcase-outline"
                title={t(`leaves.emptyTitles.${tab}`)}
                message={t(`leaves.emptyMessages.${tab}`)}
                action={tab === 'upcoming' ? addAction : undefined}
              />
            }
          />
        </View>
        {paneLeave && <LeavePane key={paneLeave.id} leaveId={paneLeave.id} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 24 },
  list: { flex: 1 },
});
