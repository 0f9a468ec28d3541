export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the storage is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Returns the function that unsubscribes `listener`. */
type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

/** A browser can run the app in several tabs, which share its storage. A phone has one instance. */
interface TabCoordinator {
  /** Runs `task` once no other tab holds `lockName`. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Sends `message` to every other tab. */
  postMessage(message: string): void;
  subscribeToMessages: Subscribe<string>;
}

export interface OfflineServices {
  keyValueStorage: KeyValueStorage;
  tabs: TabCoordinator;
  /** Reports whether the device has a network: first the current state, then each change. */
  subscribeToNetwork: Subscribe<boolean>;
  /** Reports true when the app returns to the foreground, and false when it leaves. */
  subscribeToFocus: Subscribe<boolean>;
}
