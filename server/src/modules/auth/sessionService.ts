import type { Dependencies, Session } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/duration.ts';
import { publishLiveEvent } from '../live/events.ts';
import { claimMemberships } from '../members/invitationService.ts';
import {
  advanceSessionGeneration,
  deleteExpiredRows,
  deleteSession,
  insertSession,
  selectSession,
  selectSessions,
  upsertAccount,
} from './queries.ts';
import type { CodeVerification, DeviceSession, Tokens } from './schemas.ts';
import { verifySignInCode } from './signInCodeService.ts';
import { ACCESS_TOKEN, REFRESH_TOKEN, signToken, verifyToken } from './tokens.ts';

/** How long a superseded refresh token stays valid, for requests that were already in flight. */
const ROTATION_GRACE_MS = MINUTE_MS;

function issueTokens(
  { authSecret, clock }: Dependencies,
  sessionId: string,
  generation: number,
): Required<Tokens> {
  const options = { authSecret, now: clock.getNow() };
  return {
    accessToken: signToken(ACCESS_TOKEN, { sessionId }, options),
    refreshToken: signToken(REFRESH_TOKEN, { sessionId, generation }, options),
  };
}

async function revokeSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await deleteSession(database.db, sessionId);
  await publishLiveEvent(database.db, sessionId, { type: 'revoked' });
}

export async function signIn(
  dependencies: Dependencies,
  { email, code, deviceName }: CodeVerification,
): Promise<Required<Tokens>> {
  await verifySignInCode(dependencies, email, code);
  const { db } = dependencies.database;
  const now = dependencies.clock.getNow();
  const account = await upsertAccount(db, email, now);
  await claimMemberships(dependencies, { accountId: account.id, email });
  const session = await insertSession(db, {
    accountId: account.id,
    deviceName,
    createdAt: now,
    refreshedAt: now,
  });
  return issueTokens(dependencies, session.id, 1);
}

/**
 * A refresh token stays valid until its successor is used, so a lost response signs nobody out.
 * Presenting it after that means that it was copied, which revokes the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Required<Tokens>> {
  const { database, clock, authSecret } = dependencies;
  const now = clock.getNow();
  const { sessionId, generation } = verifyToken(REFRESH_TOKEN, refreshToken, {
    authSecret,
    now,
  });
  const session = await selectSession(database.db, sessionId);
  if (!session) throw new ApiError(401, 'unauthenticated', `Session ${sessionId} is revoked`);

  const isSuperseded = generation < session.generation;
  if (isSuperseded && now > addMilliseconds(session.refreshedAt, ROTATION_GRACE_MS)) {
    await revokeSession(dependencies, sessionId);
    throw new ApiError(401, 'unauthenticated', `Refresh token generation ${generation} was reused`);
  }
  await advanceSessionGeneration(database.db, sessionId, generation, now);
  return issueTokens(dependencies, sessionId, Math.max(generation, session.generation) + 1);
}

export async function signOut(dependencies: Dependencies, refreshToken: string): Promise<void> {
  const { authSecret, clock } = dependencies;
  const claims = verifyToken(REFRESH_TOKEN, refreshToken, {
    authSecret,
    now: clock.getNow(),
  });
  await revokeSession(dependencies, claims.sessionId);
}

export async function listSessions(
  { database }: Dependencies,
  current: Session,
): Promise<DeviceSession[]> {
  const sessions = await selectSessions(database.db, current.accountId);
  return sessions.map(session => ({ ...session, isCurrent: session.id === current.id }));
}

export async function revokeOwnSession(
  dependencies: Dependencies,
  current: Session,
  sessionId: string,
): Promise<void> {
  const sessions = await listSessions(dependencies, current);
  const session = sessions.find(({ id }) => id === sessionId);
  await revokeSession(dependencies, requireFound(session, 'session', sessionId).id);
}

export function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  return deleteExpiredRows(database.db, now, addMilliseconds(now, -REFRESH_TOKEN.lifetimeMs));
}
