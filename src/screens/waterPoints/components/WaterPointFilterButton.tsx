import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../../components/FilterButton';
import { useStationOptions } from '../../../hooks/stations';
import { buildArchiveFilterGroup } from '../../prevention/archiveFilter';
import type { WaterPointFilters } from '../waterPointFilter';
import { listKindOptions, listStatusOptions } from '../waterPointOptions';

interface WaterPointFilterButtonProps {
  filters: WaterPointFilters;
  onChange(filters: WaterPointFilters): void;
}

export function WaterPointFilterButton(props: WaterPointFilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const stationOptions = useStationOptions();
  return (
    <FilterButton<WaterPointFilters>
      {...props}
      groups={[
        { name: 'kind', label: t('waterPoints.fields.kind'), options: listKindOptions() },
        { name: 'status', label: t('waterPoints.fields.status'), options: listStatusOptions() },
        { name: 'stationId', label: t('common.station'), options: stationOptions },
        buildArchiveFilterGroup(),
      ]}
    />
  );
}
