import { selectIsOnline, useConnectionStore } from '../store/connectionStore';

/** False when the device has no network, and also when the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
