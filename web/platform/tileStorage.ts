import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { TileStorage } from '../../src/platform/map';
import { getTileKey } from '../../src/utils/mercator';

type StorageKey = [layerId: string, tileKey: string];

const store = createStore('tocsin-tiles', 'tiles');

export const tileStorage: TileStorage = {
  hasTile: async (layerId, tile) => (await tileStorage.readTile(layerId, tile)) !== undefined,
  readTile: (layerId, tile) => get<string>([layerId, getTileKey(tile)], store),
  writeTile: (layerId, tile, image) => set([layerId, getTileKey(tile)], image, store),
  deleteLayers: async shouldDelete => {
    const storageKeys = await keys<StorageKey>(store);
    const outdatedKeys = storageKeys.filter(([layerId]) => shouldDelete(layerId));
    await delMany(outdatedKeys, store);
  },
};
