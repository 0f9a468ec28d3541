import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { StationFilter } from '../../components/StationFilter';
import { useLeaves } from '../../hooks/leaves';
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
import { LeaveRow } from './components/LeaveRow';

const TABS = ['upcoming', 'history'] as const;
type Tab = (typeof TABS)[number];

export default function LeavesScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const { stationId } = useStationFilter();
  const [tab, setTab] = useState<Tab>('upcoming');
  const query = useLeaves({ active: tab === 'upcoming' ? 'true' : 'false', stationId });
  const addAction = {
    label: t('leaves.form.title'),
    onPress: () => navigation.navigate('NewLeave'),
  };

  function getGroupTitle({ status, startsOn }: Leave): string {
    return status === 'pending' && tab === 'upcoming'
      ? t('leaves.pendingGroup')
      : capitalizeFirstLetter(formatMonth(startsOn));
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
          isFullWidth={isCompact}
          onChange={setTab}
        />
      }
    >
      <QueryList
        query={query}
        getGroupTitle={getGroupTitle}
        renderRow={leave => <LeaveRow leave={leave} />}
        emptyState={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t(`leaves.emptyTitles.${tab}`)}
            message={t(`leaves.emptyMessages.${tab}`)}
            action={tab === 'upcoming' ? addAction : undefined}
          />
        }
      />
    </Screen>
  );
}
