import { getLanguage } from '../i18n';
import { getPlatform } from '../platform';
import { usePreferencesStore } from '../store/preferencesStore';
import {
  getMembership,
  storeAccount,
  storeNewSession,
  useSessionStore,
  type Account,
} from '../store/sessionStore';
import { callApi } from './apiClient';
import { hasErrorStatus, isTemporaryError } from './apiError';
import type { Schemas } from './apiTypes';
import { sendRequest } from './httpClient';
import { postTabMessage } from './offline/tabMessages';
import { clearSession, storeTokens } from './tokens';

/** Present from a browser sign-out until the server has revoked the HttpOnly cookie. */
const PENDING_REVOCATION_KEY = 'pendingRevocation';

function ignoreTemporaryError(error: unknown): void {
  if (!isTemporaryError(error)) throw error;
}

/** Revokes the session of `refreshToken`, or of the cookie when it is undefined. */
async function revokeSession(refreshToken?: string): Promise<void> {
  try {
    await sendRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken } });
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
  }
}

/** Keeps a delayed revocation from overlapping a sign-in, whose new cookie it would delete. */
function lockCookie<Result>(task: () => Promise<Result>): Promise<Result> {
  return getPlatform().tabs.runExclusive('cookie', task);
}

async function revokeCookie(): Promise<void> {
  await revokeSession();
  await getPlatform().keyValueStorage.removeItem(PENDING_REVOCATION_KEY);
}

/** Completes a browser sign-out. Has no effect when none is pending or the server is unreachable. */
export function sendPendingRevocation(): Promise<void> {
  return lockCookie(async () => {
    if (await getPlatform().keyValueStorage.getItem(PENDING_REVOCATION_KEY)) await revokeCookie();
  }).catch(ignoreTemporaryError);
}

export function requestSignInCode(email: string): Promise<void> {
  const data: Schemas['CodeRequest'] = { email, language: getLanguage() };
  return sendRequest({ method: 'post', url: '/auth/code', data });
}

export async function signIn(email: string, code: string): Promise<void> {
  const { deviceName, tokenStorage, keyValueStorage } = getPlatform();
  const data: Schemas['CodeVerification'] = { email, code, deviceName, useCookie: !tokenStorage };
  await sendPendingRevocation();
  await lockCookie(async () => {
    await storeTokens(await sendRequest({ method: 'post', url: '/auth/verify', data }));
    await keyValueStorage.removeItem(PENDING_REVOCATION_KEY);
  });
  const account = await callApi('get', '/me');
  await storeNewSession(account);
  postTabMessage({ type: 'sessionChanged', account });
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
  const { tokenStorage, keyValueStorage, reportError } = getPlatform();
  if (tokenStorage) {
    const refreshToken = await tokenStorage.readRefreshToken();
    await clearSession();
    await revokeSession(refreshToken).catch(ignoreTemporaryError);
  } else {
    await keyValueStorage.setItem(PENDING_REVOCATION_KEY, 'true').catch(reportError);
    await clearSession();
    await lockCookie(revokeCookie).catch(ignoreTemporaryError);
  }
}
