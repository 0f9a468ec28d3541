import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/common/SearchBar';
import { EmptyState } from '../../../components/EmptyState';
import { FilterButton } from '../../../components/FilterButton';
import { QueryList } from '../../../components/QueryList';
import { useResponsePlans } from '../../../hooks/responsePlans';
import { useStationOptions } from '../../../hooks/stations';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ResponsePlan } from '../../../services/responsePlans';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { joinDetails, matchesSearch } from '../../../utils/text';
import { buildArchiveFilterGroup } from '../../prevention/archiveFilter';
import { TabLayout } from '../../prevention/components/TabLayout';
import { PlanDownloadStatus } from './PlanDownloadStatus';
import { PlanRow } from './PlanRow';

function getSearchText({ title, building, linkedBuildings }: ResponsePlan): string {
  const buildings = [building, ...linkedBuildings];
  return joinDetails(
    title,
    ...buildings.flatMap(({ address, municipality, name }) => [address, municipality, name]),
  );
}

export function PlansTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const stationOptions = useStationOptions();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<{ stationId?: string; archived?: 'true' }>({});
  const { stationId, archived } = filters;
  const query = useResponsePlans(
    plan =>
      (!stationId || plan.building.stationId === stationId) &&
      matchesSearch(getSearchText(plan), search),
    archived,
  );
  const addAction = {
    label: t('prevention.plans.addFirst'),
    onPress: () => navigation.navigate('NewResponsePlan'),
  };

  return (
    <TabLayout
      searchBar={
        <SearchBar
          defaultValue={search}
          placeholder={t('prevention.plans.searchPlaceholder')}
          onChange={setSearch}
        >
          <FilterButton<typeof filters>
            filters={filters}
            onChange={setFilters}
            groups={[
              { name: 'stationId', label: t('common.station'), options: stationOptions },
              buildArchiveFilterGroup(),
            ]}
          />
        </SearchBar>
      }
    >
      <QueryList
        query={query}
        isFiltered={Boolean(search || stationId || archived)}
        ListHeaderComponent={PlanDownloadStatus}
        renderRow={plan => <PlanRow plan={plan} />}
        emptyState={
          <EmptyState
            icon="floor-plan"
            title={t('prevention.plans.emptyTitle')}
            message={t('prevention.plans.emptyMessage')}
            action={canEdit ? addAction : undefined}
          />
        }
      />
    </TabLayout>
  );
}
