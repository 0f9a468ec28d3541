import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStationOptions } from '../hooks/stations';
import { useStationFilter } from '../hooks/useStationFilter';
import { SelectChip } from './common/SelectChip';

/** These leave room for the screen's title beside the chip. */
const MAX_WIDTH_RATIO = 0.335;
const MAX_WIDTH = 180;

/** Edits the shared station filter. Hidden in a department with one station. */
export function StationFilter(): ReactNode {
  const { t } = useTranslation();
  const { stationId, setStationId } = useStationFilter();
  const stationOptions = useStationOptions();
  const { width, fontScale } = useWindowDimensions();
  if (stationOptions.length < 2) return null;

  const selected = stationOptions.find(option => option.value === stationId);
  return (
    <SelectChip
      label={selected?.label ?? t('common.stations')}
      maxWidth={Math.min(width * MAX_WIDTH_RATIO, MAX_WIDTH) * fontScale}
      title={t('common.station')}
      options={[{ value: '', label: t('common.allStations') }, ...stationOptions]}
      value={stationId ?? ''}
      onSelect={value => setStationId(value || undefined)}
    />
  );
}
