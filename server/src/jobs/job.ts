import { sql, type Kysely } from 'kysely';
import { z } from 'zod';
import type { DepartmentContext, Dependencies } from '../context.ts';
import { runInDepartment } from '../db/departmentScope.ts';
import type { DB } from '../db/schema.generated.ts';

/** Names a job apart from its handler, so that a service can enqueue it without an import cycle. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** A job can run more than once and late, so every handler is idempotent. */
export interface JobHandler {
  name: string;
  /** A crontab expression in UTC, for a recurring job. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  /** Replaces the pending job of the same type that has this key. */
  key?: string;
}

const departmentJobSchema = z.object({ departmentId: z.uuid(), payload: z.unknown() });

export function defineJobType<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): JobType<Payload> {
  return { name, payloadSchema };
}

/** Handles jobs from `enqueueJob`, each in one department-scoped transaction. */
export function defineJobHandler<Payload>(
  type: JobType<Payload>,
  handle: (context: DepartmentContext, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: type.name,
    run: (dependencies, job) => {
      const { departmentId, payload } = departmentJobSchema.parse(job);
      return runInDepartment(dependencies, departmentId, context =>
        handle(context, type.payloadSchema.parse(payload)),
      );
    },
  };
}

/** Enqueues a job that belongs to no department. */
export async function enqueueUnscopedJob(
  db: Kysely<DB>,
  name: string,
  payload: unknown,
  { runAt, key }: JobOptions & { runAt: Date },
): Promise<void> {
  const jobKey = key === undefined ? null : `${name}:${key}`;
  await sql`SELECT enqueue_job(${name}, ${JSON.stringify(payload)}, ${runAt}, ${jobKey})`.execute(
    db,
  );
}

/** Enqueues in the caller's transaction: the job exists only if that transaction commits. */
export function enqueueJob<Payload>(
  { db, department, now }: DepartmentContext,
  type: JobType<Payload>,
  payload: Payload,
  { runAt = now, key }: JobOptions = {},
): Promise<void> {
  return enqueueUnscopedJob(
    db,
    type.name,
    { departmentId: department.id, payload },
    { runAt, key },
  );
}
