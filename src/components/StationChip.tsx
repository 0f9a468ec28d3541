import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';
import type { Option } from '../utils/options';
import { removeStationPrefix } from '../utils/text';
import { SelectChip } from './common/SelectChip';

/** These leave room for the screen's title beside the chip. */
const MAX_WIDTH_RATIO = 0.335;
const MAX_WIDTH = 180;
/** How many characters fit on one line of the chip. */
const MAX_LINE_LENGTHS = { compact: 9, medium: 17, expanded: 17 };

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
  const maxLineLength = MAX_LINE_LENGTHS[useLayoutSize()];
  if (options.length < 2) return null;

  const name = options.find(({ value }) => value === stationId)?.label ?? t('common.stations');
  return (
    <SelectChip
      label={name.length > 2 * maxLineLength ? removeStationPrefix(name) : name}
      isDense={name.length > maxLineLength}
      maxWidth={Math.min(width * MAX_WIDTH_RATIO, MAX_WIDTH) * fontScale}
      title={t('common.station')}
      options={allowsAll ? [{ value: '', label: t('common.allStations') }, ...options] : options}
      value={stationId ?? ''}
      onSelect={value => onChange(value || undefined)}
    />
  );
}
