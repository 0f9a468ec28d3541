import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { SearchBar } from '../../../components/common/SearchBar';
import { FilterButton } from '../../../components/FilterButton';
import { StationFilter } from '../../../components/StationFilter';
import { ASSET_KINDS, ASSET_STATUSES } from '../../../constants/assets';
import type { AssetQuery } from '../../../services/assets';
import { buildOptions } from '../../../utils/options';

export type AssetFilters = Pick<AssetQuery, 'kind' | 'status' | 'maintenanceDue' | 'archived'>;

interface AssetToolbarProps {
  search: string;
  filters: AssetFilters;
  onSearch(search: string): void;
  onFilter(filters: AssetFilters): void;
}

export function AssetToolbar({
  search,
  filters,
  onSearch,
  onFilter,
}: AssetToolbarProps): ReactNode {
  const { t } = useTranslation();
  const dueOption = { value: 'true', label: t('assets.filters.maintenanceDue') };
  const shortcuts = [
    { name: 'maintenanceDue', ...dueOption },
    { name: 'status', value: 'out_of_service', label: t('assets.statuses.out_of_service') },
  ] as const;

  return (
    <>
      <SearchBar
        defaultValue={search}
        placeholder={t('assets.searchPlaceholder')}
        onChange={onSearch}
      >
        <FilterButton<AssetFilters>
          filters={filters}
          onChange={onFilter}
          groups={[
            {
              name: 'kind',
              label: t('assets.fields.kind'),
              options: buildOptions(ASSET_KINDS, kind => t(`assets.groups.${kind}`)),
            },
            {
              name: 'status',
              label: t('assets.fields.status'),
              options: buildOptions(ASSET_STATUSES, status => t(`assets.statuses.${status}`)),
            },
            { name: 'maintenanceDue', label: t('assets.schedules.title'), options: [dueOption] },
            {
              name: 'archived',
              label: t('assets.filters.archives'),
              options: [{ value: 'true', label: t('assets.filters.archived') }],
            },
          ]}
        />
      </SearchBar>
      <ChipScroller>
        <StationFilter />
        {shortcuts.map(({ name, value, label }) => (
          <Chip
            key={name}
            label={label}
            isSelected={filters[name] === value}
            onPress={() =>
              onFilter({ ...filters, [name]: filters[name] === value ? undefined : value })
            }
          />
        ))}
      </ChipScroller>
    </>
  );
}
