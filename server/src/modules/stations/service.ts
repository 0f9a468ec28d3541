import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { canManageStation } from '../auth/permissions.ts';
import { insertStation, selectStation, selectStations, updateStationRow } from './queries.ts';
import type { NewStation, Station, StationChanges } from './schemas.ts';

/** Sorts "Caserne 2" before "Caserne 10". */
const nameCollator = new Intl.Collator('fr-CA', { numeric: true });

export async function listStations({ db }: DepartmentContext): Promise<Station[]> {
  const stations = await selectStations(db);
  return stations.sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** The active stations that the actor manages, in name order. */
export async function listManagedStationIds(context: MemberContext): Promise<string[]> {
  return (await listStations(context))
    .filter(({ id, archived }) => !archived && canManageStation(context.actor, id))
    .map(({ id }) => id);
}

export async function getStation({ db }: DepartmentContext, id: string): Promise<Station> {
  return requireFound(await selectStation(db, id), 'station', id);
}

export function createStation({ db }: DepartmentContext, input: NewStation): Promise<Station> {
  return insertStation(db, input);
}

export async function updateStation(
  context: DepartmentContext,
  id: string,
  changes: StationChanges,
): Promise<Station> {
  const station = await getStation(context, id);
  if (changes.archived) {
    const stations = await selectStations(context.db);
    if (stations.every(other => other.id === id || other.archived)) {
      throw new ApiError(409, 'last_station', `Station ${id} is the only active station`);
    }
  }
  return updateStationRow(context.db, id, { ...station, ...changes });
}
