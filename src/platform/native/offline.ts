import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { OfflineServices } from '../offline';

// NetInfo's reachability check calls Google. The app's own requests show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const offlineServices: OfflineServices = {
  keyValueStorage: AsyncStorage,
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
