import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/common/SearchBar';
import { FilterButton } from '../../../components/FilterButton';
import { RISK_LEVELS } from '../../../constants/prevention';
import { useStationOptions } from '../../../hooks/stations';
import type { BuildingQuery } from '../../../services/buildings';
import { buildOptions } from '../../../utils/options';
import { buildArchiveFilterGroup } from '../archiveFilter';
import { BuildingDeficiencyList } from './BuildingDeficiencyList';
import { BuildingList } from './BuildingList';
import { TabLayout } from './TabLayout';
import { usePreventionView, ViewChips } from './ViewChips';

const VIEWS = ['all', 'due', 'deficiencies'] as const;

type BuildingFilters = Pick<BuildingQuery, 'stationId' | 'riskLevel' | 'archived'>;

export function BuildingsTab(): ReactNode {
  const { t } = useTranslation();
  const view = usePreventionView(VIEWS);
  const stationOptions = useStationOptions();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<BuildingFilters>({});

  return (
    <TabLayout
      searchBar={
        <SearchBar
          defaultValue={search}
          placeholder={t('prevention.buildings.searchPlaceholder')}
          onChange={setSearch}
        >
          {view !== 'deficiencies' && (
            <FilterButton<BuildingFilters>
              filters={filters}
              onChange={setFilters}
              groups={[
                {
                  name: 'riskLevel',
                  label: t('prevention.fields.riskLevel'),
                  options: buildOptions(RISK_LEVELS, level => t(`prevention.riskLevels.${level}`)),
                },
                { name: 'stationId', label: t('common.station'), options: stationOptions },
                buildArchiveFilterGroup(),
              ]}
            />
          )}
        </SearchBar>
      }
      chips={
        <ViewChips
          view={view}
          options={buildOptions(VIEWS, name => t(`prevention.buildings.views.${name}`))}
        />
      }
    >
      {view === 'deficiencies' ? (
        <BuildingDeficiencyList search={search} />
      ) : (
        <BuildingList filters={{ ...filters, search }} showsDueOnly={view === 'due'} />
      )}
    </TabLayout>
  );
}
