import { create } from 'zustand';

export interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that got no answer until the next one that does. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline({ hasNetwork, isServerReachable }: ConnectionState): boolean {
  return hasNetwork && isServerReachable;
}
