import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';

export function StationTabs({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const options = useManagedStationOptions();
  if (options.length < 2) return null;
  return (
    <SegmentedControl
      isFullWidth
      label={t('common.station')}
      options={options}
      value={stationId}
      onChange={value => navigation.setParams({ stationId: value })}
    />
  );
}
