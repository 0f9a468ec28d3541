import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { convertRoadFileInChildProcess } from './mapProcessClient.ts';
import { deleteStreetMapRow, insertRoads, insertStreetMap, selectStreetMaps } from './queries.ts';
import type { StreetMap } from './schemas.ts';

export const DELETE_TILE_CACHE_JOB = defineJobType(
  'delete_tile_cache',
  z.object({ streetMapId: z.uuid() }),
);

export function getTileDirectory({ department }: DepartmentContext, streetMapId: string): string {
  return `${department.id}/tiles/${streetMapId}`;
}

export function deleteTileCache(
  context: DepartmentContext,
  { streetMapId }: { streetMapId: string },
): Promise<void> {
  return context.services.mediaStorage.deletePath(getTileDirectory(context, streetMapId));
}

export function listStreetMaps({ db }: DepartmentContext): Promise<StreetMap[]> {
  return selectStreetMaps(db);
}

export async function deleteStreetMap(context: DepartmentContext, id: string): Promise<void> {
  requireFound(await deleteStreetMapRow(context.db, id), 'street map', id);
  await enqueueJob(context, DELETE_TILE_CACHE_JOB, { streetMapId: id });
}

/** Replaces the department's street map. A refused file leaves the current one in place. */
export async function replaceStreetMap(
  context: DepartmentContext,
  { fileName, content }: { fileName: string; content?: Buffer },
): Promise<StreetMap> {
  if (!content) throw new ApiError(400, 'invalid_request', 'The request has no file part');
  const { summary, roadsJson } = await convertRoadFileInChildProcess(content);
  for (const { id } of await listStreetMaps(context)) await deleteStreetMap(context, id);
  const streetMap = await insertStreetMap(context.db, { ...summary, fileName });
  await insertRoads(context.db, streetMap.id, roadsJson);
  return streetMap;
}
