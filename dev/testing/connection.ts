import { act } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Connects or disconnects a test device, then lets it react. */
export async function setIsOnline({ platform, api }, isOnline) {
  api.isReachable = isOnline;
  act(() => platform.setHasNetwork(isOnline));
  await advanceTime(10);
}
