import { getPlatform } from '../platform';
import { useSessionStore } from '../store/sessionStore';
import { ApiError, hasErrorCode } from './apiError';
import type { Schemas } from './apiTypes';
import { sendRequest } from './httpClient';
import { postTabMessage } from './offline/tabMessages';

interface Credentials {
  accessToken?: string;
  pendingRefresh?: Promise<string>;
}

/** Replaced when the session ends, so that a refresh still in flight cannot restore it. */
let credentials: Credentials = {};

export function createSessionEndedError(): ApiError {
  const detail = 'The session ended while the request was in progress';
  return new ApiError({ status: 0, code: 'unauthenticated', detail, parameters: {} });
}

export async function storeTokens({ accessToken, refreshToken }: Schemas['Tokens']): Promise<void> {
  credentials.accessToken = accessToken;
  if (refreshToken) await getPlatform().tokenStorage?.writeRefreshToken(refreshToken);
}

export function clearAccessToken(): void {
  credentials = {};
}

/** Forgets the tokens and the account, which returns every tab to the sign-in screen. */
export async function clearSession(): Promise<void> {
  clearAccessToken();
  useSessionStore.setState({ account: null });
  postTabMessage({ type: 'sessionChanged', account: null });
  await getPlatform().tokenStorage?.deleteRefreshToken();
}

async function requestNewTokens(): Promise<string> {
  const initialCredentials = credentials;
  const refreshToken = await getPlatform().tokenStorage?.readRefreshToken();
  try {
    const tokens = await sendRequest<Schemas['Tokens']>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (credentials !== initialCredentials) throw createSessionEndedError();
    await storeTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    if (credentials === initialCredentials && hasErrorCode(error, 'unauthenticated')) {
      await clearSession();
    }
    throw error;
  }
}

/** Concurrent callers share one request. */
export function refreshAccessToken(): Promise<string> {
  const current = credentials;
  current.pendingRefresh ??= requestNewTokens().finally(() => {
    current.pendingRefresh = undefined;
  });
  return current.pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  return credentials.accessToken ?? refreshAccessToken();
}
