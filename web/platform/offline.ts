import { del, get, keys, set } from 'idb-keyval';
import type { OfflineServices } from '../../src/platform/offline';

const tabChannel = new BroadcastChannel('tocsin');

function subscribeToEvents(
  target: EventTarget,
  types: string[],
  listener: (event: Event) => void,
): () => void {
  types.forEach(type => target.addEventListener(type, listener));
  return () => types.forEach(type => target.removeEventListener(type, listener));
}

export const offlineServices: OfflineServices = {
  keyValueStorage: {
    getItem: async key => (await get<string>(key)) ?? null,
    setItem: set,
    removeItem: del,
    getAllKeys: () => keys<string>(),
  },
  tabs: {
    // Web Locks require HTTPS. Over HTTP, two tabs may both send a write, which is idempotent.
    runExclusive: async (lockName, task) =>
      window.isSecureContext ? navigator.locks.request(lockName, task) : task(),
    postMessage: message => tabChannel.postMessage(message),
    subscribeToMessages: listener =>
      subscribeToEvents(tabChannel, ['message'], event =>
        listener((event as MessageEvent<string>).data),
      ),
  },
  subscribeToNetwork: listener => {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToFocus: listener =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};
