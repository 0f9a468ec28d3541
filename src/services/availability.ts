import { v4 as createUuid } from 'uuid';
import { i18n } from '../i18n';
import { formatEntryStatus, formatRange } from '../utils/availabilityFormat';
import {
  isSameEntry,
  type AvailabilityDraft,
  type AvailabilityEntry,
} from '../utils/availabilityRanges';
import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';
import { enqueueWrite } from './offline/writeQueue';
import { fetchAllPages } from './pagination';

export type Availability = Schemas['Availability'];
export type AvailabilityGridRow = Schemas['AvailabilityGridRow'];
export type AvailabilityGridQuery = QueryParameters<'get', '/availability/grid'>;

export interface AvailabilityChanges {
  saved?: AvailabilityDraft[];
  deleted?: AvailabilityEntry[];
}

export function listOwnAvailability(from: string): Promise<Availability[]> {
  return fetchAllPages(page => callApi('get', '/availability', { query: { ...page, from } }));
}

export async function getAvailabilityGrid(
  query: AvailabilityGridQuery,
): Promise<AvailabilityGridRow[]> {
  return (await callApi('get', '/availability/grid', { query })).items;
}

function enqueueSave(entry: AvailabilityEntry): Promise<void> {
  const { id, start, end, available, weeklyRepeat, repeatUntil } = entry;
  return enqueueWrite('put', '/availability/{id}', {
    id,
    body: { start, end, available, weeklyRepeat, repeatUntil },
    summary: { title: formatRange(entry), details: [formatEntryStatus(entry)] },
  });
}

function enqueueDelete(entry: AvailabilityEntry): Promise<void> {
  return enqueueWrite('delete', '/availability/{id}', {
    id: entry.id,
    summary: { title: formatRange(entry), details: [i18n.t('availability.entryDeleted')] },
  });
}

/** Queues `changes` to the member's `entries`, and returns the changes that would undo them. */
export async function enqueueAvailabilityChanges(
  entries: AvailabilityEntry[],
  changes: AvailabilityChanges,
): Promise<AvailabilityChanges> {
  const saved = (changes.saved ?? []).map(draft => ({
    ...draft,
    id: draft.id ?? entries.find(entry => isSameEntry(entry, draft))?.id ?? createUuid(),
    isPending: true,
  }));
  const deleted = (changes.deleted ?? []).filter(({ id }) => !saved.some(entry => entry.id === id));
  await Promise.all([...deleted.map(enqueueDelete), ...saved.map(enqueueSave)]);

  const changedIds = new Set([...deleted, ...saved].map(({ id }) => id));
  return { saved: entries.filter(({ id }) => changedIds.has(id)), deleted: saved };
}
