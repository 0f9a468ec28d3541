import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStationOptions } from '../hooks/stations';
import { useStationFilter } from '../hooks/useStationFilter';
import { Chip } from './common/Chip';
import { SelectSheet } from './common/SelectSheet';

/** These leave room for the screen's title beside the chip. */
const MAX_WIDTH_RATIO = 0.335;
const MAX_WIDTH = 180;

/** Edits the shared station filter. Hidden in a department with one station. */
export function StationFilter(): ReactNode {
  const { t } = useTranslation();
  const { stationId, setStationId } = useStationFilter();
  const stationOptions = useStationOptions();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  if (stationOptions.length < 2) return null;

  const selected = stationOptions.find(option => option.value === stationId);
  return (
    <>
      <Chip
        label={selected?.label ?? t('common.stations')}
        maxWidth={Math.min(width * MAX_WIDTH_RATIO, MAX_WIDTH) * fontScale}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('common.station')}
          options={[{ value: '', label: t('common.allStations') }, ...stationOptions]}
          value={stationId ?? ''}
          onSelect={value => setStationId(value || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
