import type { OfflineServices } from '../../src/platform/offline';

export interface FakeOfflineServices extends OfflineServices {
  /** Changes what the device reports. `api.isReachable` decides whether requests succeed. */
  setHasNetwork(hasNetwork: boolean): void;
  setIsFocused(isFocused: boolean): void;
  /** Makes any write fail that would bring the stored values above `characterCount`. */
  setStorageCapacity(characterCount: number): void;
  /** Delivers `message` as if another tab had posted it. */
  receiveTabMessage(message: string): void;
}

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeOfflineServices(): FakeOfflineServices {
  const values = new Map<string, string>();
  const lastTasksByLock = new Map<string, Promise<unknown>>();
  const network = createEmitter<boolean>();
  const focus = createEmitter<boolean>();
  const tabMessages = createEmitter<string>();
  let hasNetwork = true;
  let capacity = Infinity;

  return {
    keyValueStorage: {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => {
        const newValues = [...new Map(values).set(key, value).values()];
        const size = newValues.reduce((total, { length }) => total + length, 0);
        if (size > capacity) throw new Error(`size ${size} exceeds capacity ${capacity}`);
        values.set(key, value);
      },
      removeItem: async key => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    },
    tabs: {
      runExclusive: (lockName, task) => {
        const result = Promise.allSettled([lastTasksByLock.get(lockName)]).then(task);
        lastTasksByLock.set(lockName, result);
        return result;
      },
      postMessage: () => {},
      subscribeToMessages: tabMessages.subscribe,
    },
    subscribeToNetwork: listener => {
      listener(hasNetwork);
      return network.subscribe(listener);
    },
    subscribeToFocus: focus.subscribe,
    setHasNetwork: value => {
      hasNetwork = value;
      network.emit(value);
    },
    setIsFocused: focus.emit,
    setStorageCapacity: characterCount => {
      capacity = characterCount;
    },
    receiveTabMessage: tabMessages.emit,
  };
}
