import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import type { CoreServices } from '../core';
import { DateTimeInput } from './DateTimeInput';
import { keychainTokenStorage } from './tokenStorage';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const coreServices: CoreServices = {
  defaultServerUrl: appConfig.serverUrl,
  canChangeServer: true,
  deviceName: getDeviceName(),
  tokenStorage: keychainTokenStorage,
  httpAdapter: 'xhr',
  DateTimeInput,
  copyText: null,
};
