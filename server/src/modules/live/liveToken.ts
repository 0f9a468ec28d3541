import { z } from 'zod';
import type { TokenType } from '../auth/tokens.ts';

const claimsSchema = z.object({
  departmentId: z.uuid(),
  memberId: z.uuid(),
  sessionId: z.uuid(),
  pushToken: z.string().optional(),
});

export type LiveClaims = z.infer<typeof claimsSchema>;

/** A browser WebSocket cannot send a Bearer header, so its URL carries this token. */
export const LIVE_TOKEN: TokenType<LiveClaims> = {
  audience: 'live',
  lifetimeMs: 30_000,
  claimsSchema,
};
