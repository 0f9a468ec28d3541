import type { ReactNode } from 'react';
import { useStationOptions } from '../hooks/stations';
import { useStationFilter } from '../hooks/useStationFilter';
import { StationChip } from './StationChip';

/** Edits the shared station filter. */
export function StationFilter(): ReactNode {
  const { stationId, setStationId } = useStationFilter();
  const options = useStationOptions();
  return <StationChip allowsAll options={options} stationId={stationId} onChange={setStationId} />;
}
