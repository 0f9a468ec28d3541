import type { OfflineServices } from '../../src/platform/offline';

export type FakeOfflineServices = OfflineServices;

export function createFakeOfflineServices(): FakeOfflineServices {
  const values = new Map<string, string>();
  return {
    keyValueStorage: {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async key => void values.delete(key),
    },
  };
}
