import { createJSONStorage, type PersistStorage } from 'zustand/middleware';
import { getPlatform } from '../platform';

/** Resolves the platform on each call, because stores are created before it is set. */
export function createDeviceStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => ({
    getItem: key => getPlatform().keyValueStorage.getItem(key),
    setItem: (key, value) =>
      getPlatform().keyValueStorage.setItem(key, value).catch(getPlatform().reportError),
    removeItem: key => getPlatform().keyValueStorage.removeItem(key),
  }));
}
