import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createDeviceStorage } from './deviceStorage';

const MAX_RECEIVED_IDS = 300;

interface PushState {
  pushToken?: string;
  receivedAlertIds: string[];
}

export const usePushStore = create<PushState>()(
  persist((): PushState => ({ receivedAlertIds: [] }), {
    name: 'push',
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);

export function getOrCreatePushToken(): string {
  const pushToken = usePushStore.getState().pushToken ?? createUuid();
  usePushStore.setState({ pushToken });
  return pushToken;
}

/** Returns false if this device has already received `alertId`. */
export function recordReceivedAlert(alertId: string): boolean {
  const { receivedAlertIds } = usePushStore.getState();
  if (receivedAlertIds.includes(alertId)) return false;
  usePushStore.setState({
    receivedAlertIds: [alertId, ...receivedAlertIds].slice(0, MAX_RECEIVED_IDS),
  });
  return true;
}
