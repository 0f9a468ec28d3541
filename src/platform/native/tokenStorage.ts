import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../core';

const service = 'ca.tocsin.app.session';

export const keychainTokenStorage: TokenStorage = {
  readRefreshToken: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : undefined;
  },
  writeRefreshToken: async token => {
    // A token refresh can complete after the phone has locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('refreshToken', token, { service, accessible });
  },
  deleteRefreshToken: async () => {
    await resetGenericPassword({ service });
  },
};
