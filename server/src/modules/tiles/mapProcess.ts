// The entry point of the child process that parses road files and renders tiles.
import type { Tile } from '../../geo/mercator.ts';
import { ApiError } from '../../http/errors.ts';
import { convertRoadFile, type Road } from './roadImport.ts';
import { renderStreetTile } from './streetTile.ts';

export type MapTask =
  { type: 'convert'; content: Uint8Array } | { type: 'render'; roadsJson: string; tile: Tile };

export type MapTaskReply<Result> =
  { result: Result } | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'parameters'> };

/** Any error but a refusal ends the process, which fails the task in the parent. */
async function runTask(task: MapTask): Promise<MapTaskReply<unknown>> {
  if (task.type === 'render') {
    return { result: await renderStreetTile(JSON.parse(task.roadsJson) as Road[], task.tile) };
  }
  try {
    return { result: convertRoadFile(task.content) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, parameters } = error;
    return { refusal: { status, code, message, parameters } };
  }
}

process.on('message', (task: MapTask) => {
  void runTask(task).then(reply => process.send?.(reply));
});
