import { getLanguage } from '../i18n';
import { getPlatform } from '../platform';
import { usePreferencesStore } from '../store/preferencesStore';
import { getMembership, storeAccount, useSessionStore, type Account } from '../store/sessionStore';
import { callApi } from './apiClient';
import { ApiError } from './apiError';
import type { Schemas } from './apiTypes';
import { sendRequest } from './httpClient';
import { clearSession, storeTokens } from './tokens';

export function requestSignInCode(email: string): Promise<void> {
  const data: Schemas['CodeRequest'] = { email, language: getLanguage() };
  return sendRequest({ method: 'post', url: '/auth/code', data });
}

export async function signIn(email: string, code: string): Promise<void> {
  const { deviceName, tokenStorage } = getPlatform();
  const data: Schemas['CodeVerification'] = { email, code, deviceName, useCookie: !tokenStorage };
  await storeTokens(await sendRequest({ method: 'post', url: '/auth/verify', data }));
  storeAccount(await callApi('get', '/me'));
  if (getMembership()?.member.language === 'en') usePreferencesStore.setState({ language: 'en' });
}

/** Reloads the account and its memberships, and optionally switches to `departmentId`. */
export async function reloadAccount(departmentId?: string): Promise<Account> {
  const account = await callApi('get', '/me');
  const isStillSignedIn = useSessionStore.getState().account?.id === account.id;
  if (isStillSignedIn) storeAccount(account, departmentId);
  return account;
}

/** Signs out of this device, even when the server cannot be reached to revoke the session. */
export async function signOut(): Promise<void> {
  const refreshToken = await getPlatform().tokenStorage?.readRefreshToken();
  await clearSession();
  try {
    await sendRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken } });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
