import type { Page } from './apiTypes';

const MAX_PAGE_SIZE = 1000;

export async function fetchAllPages<Item>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Every record of the stations. One that belongs to several of them is listed once. */
export async function fetchForStations<Item extends { id: string }>(
  stationIds: string[],
  fetchPage: (query: { stationId: string; cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const itemsByStation = await Promise.all(
    stationIds.map(stationId => fetchAllPages(page => fetchPage({ ...page, stationId }))),
  );
  return [...new Map(itemsByStation.flat().map(item => [item.id, item])).values()];
}
