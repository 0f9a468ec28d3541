import { createContext, useContext } from 'react';

/** Station names by id. */
export const StationLabelContext = createContext<Record<string, string>>({});

/** The station's name, unless the filter or a single-station department already implies it. */
export function useStationLabel(stationId: string): string | undefined {
  return useContext(StationLabelContext)[stationId];
}
