import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { ApiError } from '../../http/errors.ts';
import { memoizeFunction } from '../../memoize.ts';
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

const getSecretKey = memoizeFunction(authSecret => createSecretKey(authSecret, 'utf8'));

function toEpochSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

export function signToken<Claims extends object>(
  type: TokenType<Claims>,
  claims: Claims,
  { authSecret, now }: SigningOptions,
): string {
  const exp = toEpochSeconds(addMilliseconds(now, type.lifetimeMs));
  return jwt.sign({ claims, exp }, getSecretKey(authSecret), {
    algorithm: 'HS256',
    audience: type.audience,
    noTimestamp: true,
  });
}

export function verifyToken<Claims>(
  type: TokenType<Claims>,
  token: string,
  { authSecret, now }: SigningOptions,
): Claims {
  try {
    const payload = jwt.verify(token, getSecretKey(authSecret), {
      algorithms: ['HS256'],
      audience: type.audience,
      clockTimestamp: toEpochSeconds(now),
    });
    return type.claimsSchema.parse((payload as jwt.JwtPayload).claims);
  } catch (error) {
    const reason = error instanceof jwt.TokenExpiredError ? 'expired' : 'invalid';
    throw new ApiError(401, 'unauthenticated', `The ${type.audience} token is ${reason}`);
  }
}
