import type { Request } from 'express';
import type { Kysely } from 'kysely';
import type { Dependencies, MemberContext, Session } from '../../context.ts';
import { createDepartmentContext } from '../../db/departmentScope.ts';
import type { DB } from '../../db/schema.generated.ts';
import { runInReadOnlyTransaction, runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { applyMembershipScope, selectSession } from './queries.ts';
import { ACCESS_TOKEN, verifyToken } from './tokens.ts';

function readSessionId({ authSecret, clock }: Dependencies, request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthenticated', 'Authorization has no Bearer token');
  return verifyToken(ACCESS_TOKEN, token, { authSecret, now: clock.getNow() }).sessionId;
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
  return requireSession(dependencies.database.db, readSessionId(dependencies, request));
}

/** Runs `callback` in a transaction scoped to the membership that `request` selects. */
export async function runAsMember<Result>(
  dependencies: Dependencies,
  request: Request,
  callback: (context: MemberContext & { sessionId: string }) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;
  const sessionId = readSessionId(dependencies, request);
  const departmentId = request.get('X-Department-Id');
  const runTransaction = request.method === 'GET' ? runInReadOnlyTransaction : runInTransaction;

  return runTransaction(database, async db => {
    const now = clock.getNow();
    const [membership, ...others] = await applyMembershipScope(db, {
      sessionId,
      departmentId,
      now,
    });
    if (others.length > 0) {
      throw new ApiError(400, 'invalid_request', 'X-Department-Id is required for this account');
    }
    if (!membership) {
      await requireSession(db, sessionId);
      throw new ApiError(403, 'membership_required', 'No active membership in this department');
    }
    const { actor, ...department } = membership;
    const context = createDepartmentContext(dependencies, { db, department, now });
    return callback({ actor, sessionId, ...context });
  });
}
