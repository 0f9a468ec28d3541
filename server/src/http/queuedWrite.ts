// The contract of a write that a device can queue offline: `PUT` or `DELETE /<resource>/:id`.
import { z } from 'zod';
import type { DepartmentContext } from '../context.ts';
import { resolveInstant } from '../time/zonedTime.ts';
import { dateTimeInputSchema } from './schemas.ts';

export const editedAtSchema = dateTimeInputSchema
  .optional()
  .describe('When the user made the edit. Defaults to, and is capped at, the server time');

export const queuedDeleteQuerySchema = z.object({ editedAt: editedAtSchema });

export interface WriteResult<Entity> {
  entity: Entity;
  applied: boolean;
}

export function createWriteResultSchema<Entity>(
  entitySchema: z.ZodType<Entity>,
): z.ZodType<WriteResult<Entity>> {
  return z.object({
    entity: entitySchema,
    applied: z.boolean().describe('False when a later edit was already stored'),
  });
}

/** The cap keeps a device whose clock is ahead from winning against every later edit. */
export function resolveEditedAt({ now, department }: DepartmentContext, editedAt?: string): Date {
  const instant = editedAt === undefined ? now : resolveInstant(editedAt, department.timeZone);
  return instant < now ? instant : now;
}

/** Last write wins. A tie wins too, so that a retry after a lost response reports `applied`. */
export function isLatestEdit(editedAt: Date, stored: { editedAt: Date } | undefined): boolean {
  return stored === undefined || editedAt >= stored.editedAt;
}
