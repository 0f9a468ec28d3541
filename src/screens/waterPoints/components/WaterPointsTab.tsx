import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { SearchBar } from '../../../components/common/SearchBar';
import { NoMatchState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useWaterPoints } from '../../../hooks/waterPoints';
import type { WaterPoint } from '../../../services/waterPoints';
import { formatNumber } from '../../../utils/numberFormat';
import { buildOptions } from '../../../utils/options';
import { joinDetails } from '../../../utils/text';
import { TabLayout } from '../../prevention/components/TabLayout';
import { usePreventionView, ViewChips } from '../../prevention/components/ViewChips';
import {
  filterWaterPoints,
  isInView,
  WATER_POINT_VIEWS,
  type WaterPointFilters,
  type WaterPointView,
} from '../waterPointFilter';
import { NoWaterPointState } from './NoWaterPointState';
import { WaterPointFilterButton } from './WaterPointFilterButton';
import { WaterPointResults } from './WaterPointResults';

export function WaterPointsTab(): ReactNode {
  const { t } = useTranslation();
  const view = usePreventionView(WATER_POINT_VIEWS);
  const isExpanded = useLayoutSize() === 'expanded';
  const [prefersMap, setPrefersMap] = useState<boolean>();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<WaterPointFilters>({});
  const showsMap = prefersMap ?? (view === 'all' && search === '');
  const query = useWaterPoints(filters.archived);
  const matchingPoints = useMemo(
    () => filterWaterPoints(query.data ?? [], { ...filters, search, view }),
    [query.data, filters, search, view],
  );

  function getViewLabel(name: WaterPointView): string {
    const count = name === 'all' ? 0 : query.data?.filter(point => isInView(point, name)).length;
    return joinDetails(t(`waterPoints.views.${name}`), count ? formatNumber(count) : '');
  }

  function renderResults(allPoints: WaterPoint[]): ReactNode {
    if (matchingPoints.length > 0) {
      return (
        <WaterPointResults
          waterPoints={matchingPoints}
          showsList={isExpanded || !showsMap}
          showsMap={isExpanded || showsMap}
        />
      );
    }
    const isFiltered = search !== '' || Object.values(filters).some(Boolean);
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {isFiltered ? (
          <NoMatchState />
        ) : (
          <NoWaterPointState view={allPoints.length === 0 ? 'all' : view} />
        )}
      </ScrollView>
    );
  }

  return (
    <TabLayout
      searchBar={
        <SearchBar
          defaultValue={search}
          placeholder={t('waterPoints.searchPlaceholder')}
          onChange={setSearch}
        >
          <WaterPointFilterButton filters={filters} onChange={setFilters} />
          {!isExpanded && (
            <IconButton
              isOutlined
              icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
              label={t(showsMap ? 'waterPoints.showList' : 'waterPoints.showMap')}
              onPress={() => setPrefersMap(!showsMap)}
            />
          )}
        </SearchBar>
      }
      chips={<ViewChips view={view} options={buildOptions(WATER_POINT_VIEWS, getViewLabel)} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {renderResults}
      </QueryView>
    </TabLayout>
  );
}
