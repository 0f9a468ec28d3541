import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Option } from '../utils/options';
import { SelectChip } from './common/SelectChip';

/** These leave room for the screen's title beside the chip. */
const MAX_WIDTH_RATIO = 0.335;
const MAX_WIDTH = 180;

interface StationChipProps {
  options: Option[];
  /** Undefined means all stations. */
  stationId: string | undefined;
  allowsAll?: boolean;
  onChange(stationId: string | undefined): void;
}

/** Selects a station from a screen's header. Hidden when there is only one. */
export function StationChip({
  options,
  stationId,
  allowsAll,
  onChange,
}: StationChipProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  if (options.length < 2) return null;

  const selected = options.find(option => option.value === stationId);
  return (
    <SelectChip
      label={selected?.label ?? t('common.stations')}
      maxWidth={Math.min(width * MAX_WIDTH_RATIO, MAX_WIDTH) * fontScale}
      title={t('common.station')}
      options={allowsAll ? [{ value: '', label: t('common.allStations') }, ...options] : options}
      value={stationId ?? ''}
      onSelect={value => onChange(value || undefined)}
    />
  );
}
