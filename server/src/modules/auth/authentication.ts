import type { Request } from 'express';
import type { Kysely } from 'kysely';
import type { Dependencies, MemberContext, Session } from '../../context.ts';
import { applyDepartmentScope } from '../../db/departmentScope.ts';
import type { DB } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import { selectSession, selectSessionMemberships } from './queries.ts';
import { ACCESS_TOKEN, verifyToken } from './tokens.ts';

async function readSessionId(
  { authSecret, clock }: Dependencies,
  request: Request,
): Promise<string> {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthenticated', 'Authorization has no Bearer token');
  const claims = await verifyToken(ACCESS_TOKEN, token, { authSecret, now: clock.getNow() });
  return claims.sessionId;
}

async function requireSession(db: Kysely<DB>, sessionId: string): Promise<Session> {
  const session = await selectSession(db, sessionId);
  if (!session) throw new ApiError(401, 'unauthenticated', `Session ${sessionId} is revoked`);
  return session;
}

export async function authenticateSession(
  dependencies: Dependencies,
  request: Request,
): Promise<Session> {
  return requireSession(dependencies.database.db, await readSessionId(dependencies, request));
}

/** Runs `callback` in a transaction scoped to the membership that `request` selects. */
export async function runAsMember<Result>(
  dependencies: Dependencies,
  request: Request,
  callback: (context: MemberContext & { sessionId: string }) => Promise<Result>,
): Promise<Result> {
  const { database, clock, ...services } = dependencies;
  const sessionId = await readSessionId(dependencies, request);
  const departmentId = request.get('X-Department-Id');

  return database.db.transaction().execute(async db => {
    const memberships = await selectSessionMemberships(db, sessionId);
    if (!departmentId && memberships.length > 1) {
      throw new ApiError(400, 'invalid_request', 'X-Department-Id is required for this account');
    }
    const membership = memberships.find(({ id }) => !departmentId || id === departmentId);
    if (!membership) {
      await requireSession(db, sessionId);
      throw new ApiError(403, 'membership_required', 'No active membership in this department');
    }

    const { actor, ...department } = membership;
    const now = clock.getNow();
    await applyDepartmentScope(db, { departmentId: department.id, actorId: actor.id, now });
    return callback({ db, department, actor, sessionId, now, services });
  });
}
