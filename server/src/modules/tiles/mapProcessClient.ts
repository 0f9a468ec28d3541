import path from 'node:path';
import type { Tile } from '../../geo/mercator.ts';
import { createTaskRunner } from '../../process/taskRunner.ts';
import type { MapTasks } from './mapProcess.ts';
import type { RoadImport } from './roadImport.ts';

const runMapTask = createTaskRunner<MapTasks>(
  new URL(`mapProcess${path.extname(import.meta.url)}`, import.meta.url),
);

export function convertRoadFileInChildProcess(content: Uint8Array): Promise<RoadImport> {
  return runMapTask('convertRoadFile', content);
}

export function renderTileInChildProcess(roadsJson: string, tile: Tile): Promise<Buffer> {
  return runMapTask('renderTile', { roadsJson, tile });
}
