import type { DepartmentContext } from '../../context.ts';
import { selectSkillExpiries, type SkillExpiry } from './suspensionQueries.ts';

export type { SkillExpiry };

/**
 * The last valid date of each linked skill of `memberIds`. A skill whose certification is missing
 * or never expires has no entry, and is never suspended.
 */
export function listSkillExpiries(
  { db }: DepartmentContext,
  memberIds: readonly string[],
): Promise<SkillExpiry[]> {
  return selectSkillExpiries(db, memberIds);
}
