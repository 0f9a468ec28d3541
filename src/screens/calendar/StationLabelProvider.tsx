import { useMemo, type ReactNode } from 'react';
import { useStationOptions, useStations } from '../../hooks/stations';
import { useStationFilter } from '../../hooks/useStationFilter';
import { StationLabelContext } from './useStationLabel';

/** Subscribes to the stations for the whole calendar, so that its shifts need no query observers. */
export function StationLabelProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: stations } = useStations();
  const { stationId: filteredStationId } = useStationFilter();
  const hasSeveralStations = useStationOptions().length > 1;
  const labels = useMemo(
    () =>
      Object.fromEntries(
        (stations ?? [])
          .filter(({ id }) => hasSeveralStations && id !== filteredStationId)
          .map(({ id, name }) => [id, name]),
      ),
    [stations, hasSeveralStations, filteredStationId],
  );
  return <StationLabelContext value={labels}>{children}</StationLabelContext>;
}
