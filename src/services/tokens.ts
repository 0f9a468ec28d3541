import { getPlatform } from '../platform';
import { useSessionStore } from '../store/sessionStore';
import { hasErrorCode } from './apiError';
import type { Schemas } from './apiTypes';
import { sendRequest } from './httpClient';

let accessToken: string | undefined;
let pendingRefresh: Promise<string> | undefined;

export async function storeTokens(tokens: Schemas['Tokens']): Promise<void> {
  if (tokens.refreshToken) await getPlatform().tokenStorage?.writeRefreshToken(tokens.refreshToken);
  accessToken = tokens.accessToken;
}

/** Forgets the tokens and the account, which returns the app to the sign-in screen. */
export async function clearSession(): Promise<void> {
  accessToken = undefined;
  useSessionStore.setState({ account: null });
  await getPlatform().tokenStorage?.deleteRefreshToken();
}

async function requestNewTokens(): Promise<string> {
  const refreshToken = await getPlatform().tokenStorage?.readRefreshToken();
  try {
    const tokens = await sendRequest<Schemas['Tokens']>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    await storeTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) await clearSession();
    throw error;
  }
}

/** Concurrent callers share one request. */
export function refreshAccessToken(): Promise<string> {
  pendingRefresh ??= requestNewTokens().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  return accessToken ?? refreshAccessToken();
}
