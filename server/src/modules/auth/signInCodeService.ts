import { createHmac, randomInt } from 'node:crypto';
import { z } from 'zod';
import type { Dependencies } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { enqueueUnscopedJob, type JobHandler } from '../../jobs/job.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/duration.ts';
import { composeSignInCodeMail } from './messages.ts';
import { consumeSignInCode, incrementAttemptCount, upsertSignInCode } from './queries.ts';
import { codeRequestSchema, type CodeRequest } from './schemas.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

const EMAIL_LIMIT: RateLimit = { name: 'code_email', maxRequestCount: 5, windowSeconds: 900 };
const DAILY_EMAIL_LIMIT: RateLimit = {
  name: 'code_email_daily',
  maxRequestCount: 20,
  windowSeconds: 86_400,
};

const jobPayloadSchema = codeRequestSchema.extend({ requestedAt: z.coerce.date() });

function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest('hex');
}

/** Stores a new code for `email`, which replaces the previous one. */
export async function issueSignInCode(
  { database, clock, authSecret }: Dependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await upsertSignInCode(database.db, {
    email,
    codeHash: hashCode(authSecret, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.getNow(), CODE_LIFETIME_MS),
  });
  return code;
}

/** The job generates the code, so that the job queue never stores one in plain text. */
export const sendSignInCodeHandler: JobHandler = {
  name: 'send_sign_in_code',
  run: async (dependencies, payload) => {
    const { email, language, requestedAt } = jobPayloadSchema.parse(payload);
    const isStale = dependencies.clock.getNow() > addMilliseconds(requestedAt, CODE_LIFETIME_MS);
    if (isStale) return;
    const code = await issueSignInCode(dependencies, email);
    await dependencies.mailer.send({ to: email, ...composeSignInCodeMail(language, code) });
  },
};

export async function requestSignInCode(
  { database, clock }: Dependencies,
  request: CodeRequest,
): Promise<void> {
  await consumeRateLimit(database.db, EMAIL_LIMIT, request.email);
  await consumeRateLimit(database.db, DAILY_EMAIL_LIMIT, request.email);
  const now = clock.getNow();
  await enqueueUnscopedJob(
    database.db,
    sendSignInCodeHandler.name,
    { ...request, requestedAt: now },
    { runAt: now, key: request.email },
  );
}

export async function verifySignInCode(
  { database, clock, authSecret }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const stored = await incrementAttemptCount(database.db, email);
  const isValid =
    stored !== undefined &&
    stored.attemptCount <= MAX_ATTEMPT_COUNT &&
    stored.expiresAt > clock.getNow() &&
    (await consumeSignInCode(database.db, email, hashCode(authSecret, email, code)));
  if (!isValid)
    throw new ApiError(401, 'invalid_code', 'code is incorrect, expired or already used');
}
