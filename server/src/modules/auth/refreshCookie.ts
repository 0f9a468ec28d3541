import type { CookieOptions, Request, Response } from 'express';
import type { Tokens } from './schemas.ts';
import { REFRESH_TOKEN } from './tokens.ts';

const COOKIE_NAME = 'tocsin_refresh';
const COOKIE_OPTIONS: CookieOptions = { httpOnly: true, sameSite: 'strict', path: '/api/auth' };

export function readRefreshCookie(request: Request): string {
  const value: unknown = request.cookies[COOKIE_NAME];
  return typeof value === 'string' ? value : '';
}

/** Sets the refresh token as a cookie, and returns the tokens that scripts may read. */
export function moveRefreshTokenToCookie(
  response: Response,
  { accessToken, refreshToken }: Required<Tokens>,
  publicUrl: string,
): Tokens {
  response.cookie(COOKIE_NAME, refreshToken, {
    ...COOKIE_OPTIONS,
    secure: publicUrl.startsWith('https:'),
    maxAge: REFRESH_TOKEN.lifetimeMs,
  });
  return { accessToken };
}

export function clearRefreshCookie(response: Response): void {
  response.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}
