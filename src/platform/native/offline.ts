import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { OfflineServices } from '../offline';
import { keyValueStorage } from './keyValueStorage';

// NetInfo's reachability check calls Google. The app's own requests show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const offlineServices: OfflineServices = {
  keyValueStorage,
  tabs: {
    runExclusive: (_lockName, task) => task(),
    postMessage: () => {},
    subscribeToMessages: () => () => {},
  },
  // isConnected is null while the state is unknown.
  subscribeToNetwork: listener =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  subscribeToFocus: listener => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
