import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/errors.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time/duration.ts';

/** A token is valid only for the `audience` that it was signed for. */
export interface TokenType<Claims> {
  audience: string;
  lifetimeMs: number;
  claimsSchema: z.ZodType<Claims>;
}

interface SigningOptions {
  authSecret: string;
  now: Date;
}

export const ACCESS_TOKEN: TokenType<{ sessionId: string }> = {
  audience: 'access',
  lifetimeMs: 15 * MINUTE_MS,
  claimsSchema: z.object({ sessionId: z.uuid() }),
};

export const REFRESH_TOKEN: TokenType<{ sessionId: string; generation: number }> = {
  audience: 'refresh',
  lifetimeMs: 90 * DAY_MS,
  claimsSchema: z.object({ sessionId: z.uuid(), generation: z.int() }),
};

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given raw bytes, jose imports a key on every call, which costs more than the signature. */
function getSigningKey(authSecret: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keysBySecret.get(authSecret) ??
    subtle.importKey('raw', Buffer.from(authSecret), algorithm, false, ['sign', 'verify']);
  keysBySecret.set(authSecret, key);
  return key;
}

export async function signToken<Claims extends object>(
  type: TokenType<Claims>,
  claims: Claims,
  { authSecret, now }: SigningOptions,
): Promise<string> {
  return new SignJWT({ claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(type.audience)
    .setExpirationTime(addMilliseconds(now, type.lifetimeMs))
    .sign(await getSigningKey(authSecret));
}

export async function verifyToken<Claims>(
  type: TokenType<Claims>,
  token: string,
  { authSecret, now }: SigningOptions,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify(token, await getSigningKey(authSecret), {
      algorithms: ['HS256'],
      audience: type.audience,
      currentDate: now,
    });
    return type.claimsSchema.parse(payload.claims);
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(401, 'unauthenticated', `Invalid ${type.audience} token: ${error.code}`);
  }
}
