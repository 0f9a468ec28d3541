import { focusManager, onlineManager } from '@tanstack/react-query';
import { getPlatform } from '../../platform';
import { useConnectionStore, type ConnectionState } from '../../store/connectionStore';
import { isTemporaryError } from '../apiError';
import { sendRequest } from '../httpClient';
import { queryClient } from '../queryClient';
import { sendPendingRevocation } from '../session';

const PROBE_INTERVAL_MS = 10_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** sendRequest records the outcome in the connection store, which schedules the next probe. */
function probeServer(): void {
  void Promise.allSettled([sendRequest({ url: '/health/ready' })]);
}

function handleConnectionChange(current: ConnectionState, previous: ConnectionState): void {
  clearTimeout(probeTimer);
  if (current.hasNetwork && !current.isServerReachable) {
    probeTimer = setTimeout(probeServer, previous.hasNetwork ? PROBE_INTERVAL_MS : 0);
  }
  if (current.isServerReachable && !previous.isServerReachable) {
    sendPendingRevocation().catch(getPlatform().reportError);
    // Refetching every query would loop if one request kept failing while the others succeeded.
    void queryClient.invalidateQueries(
      { predicate: ({ state }) => isTemporaryError(state.error) },
      { cancelRefetch: false },
    );
  }
}

/** Feeds the device's network and focus state to TanStack Query and the connection store. */
export function monitorConnection(): void {
  const { subscribeToNetwork, subscribeToFocus } = getPlatform();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useConnectionStore.subscribe(handleConnectionChange);
  focusManager.setEventListener(subscribeToFocus);
  onlineManager.setEventListener(setOnline =>
    subscribeToNetwork(hasNetwork => {
      setOnline(hasNetwork);
      useConnectionStore.setState({ hasNetwork });
    }),
  );
}
