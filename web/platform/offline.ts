import { del, get, set } from 'idb-keyval';
import type { OfflineServices } from '../../src/platform/offline';

export const offlineServices: OfflineServices = {
  keyValueStorage: {
    getItem: async key => (await get<string>(key)) ?? null,
    setItem: set,
    removeItem: del,
  },
};
