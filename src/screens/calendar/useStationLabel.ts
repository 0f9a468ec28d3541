import { useStationNameLookup, useStationOptions } from '../../hooks/stations';
import { useStationFilter } from '../../hooks/useStationFilter';

/** The station's name, unless the filter or a single-station department already implies it. */
export function useStationLabel(stationId: string): string | undefined {
  const hasSeveralStations = useStationOptions().length > 1;
  const isFiltered = useStationFilter().stationId === stationId;
  const getStationName = useStationNameLookup();
  return hasSeveralStations && !isFiltered ? getStationName(stationId) : undefined;
}
