import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { getTileKey, type Tile } from '../../utils/mercator';
import type { TileStorage } from '../map';

const { fs } = ReactNativeBlobUtil;
const TILE_DIRECTORY = `${fs.dirs.DocumentDir}/tiles`;

export function getLayerDirectory(layerId: string): string {
  return `${TILE_DIRECTORY}/${layerId}`;
}

/** `z/x/y` without an extension is the layout of react-native-maps' tile cache. */
function getTilePath(layerId: string, tile: Tile): string {
  return `${getLayerDirectory(layerId)}/${getTileKey(tile)}`;
}

export const tileStorage: TileStorage = {
  hasTile: (layerId, tile) => fs.exists(getTilePath(layerId, tile)),
  readTile: async (layerId, tile) => {
    const path = getTilePath(layerId, tile);
    return (await fs.exists(path)) ? fs.readFile(path, 'base64') : undefined;
  },
  writeTile: async (layerId, tile, image) => {
    await fs.writeFile(getTilePath(layerId, tile), image, 'base64');
    if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(TILE_DIRECTORY);
  },
  deleteLayers: async shouldDelete => {
    if (!(await fs.exists(TILE_DIRECTORY))) return;
    for (const layerId of await fs.ls(TILE_DIRECTORY)) {
      if (shouldDelete(layerId)) await fs.unlink(getLayerDirectory(layerId));
    }
  },
};
