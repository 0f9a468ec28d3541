// The entry point of the child process that parses road files and renders tiles.
import type { Tile } from '../../geo/mercator.ts';
import { serveTasks } from '../../process/serveTasks.ts';
import { convertRoadFile, type Road } from './roadImport.ts';
import { renderStreetTile } from './streetTile.ts';

function renderTile({ roadsJson, tile }: { roadsJson: string; tile: Tile }): Promise<Buffer> {
  return renderStreetTile(JSON.parse(roadsJson) as Road[], tile);
}

const mapTasks = { convertRoadFile, renderTile };
export type MapTasks = typeof mapTasks;

serveTasks(mapTasks);
