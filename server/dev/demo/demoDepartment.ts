import type { DepartmentContext, MemberContext } from '../../src/context.ts';
import { applyDepartmentScope } from '../../src/db/departmentScope.ts';
import type { MemberRole } from '../../src/db/schema.generated.ts';
import type { Member } from '../../src/modules/members/schemas.ts';
import type { Station } from '../../src/modules/stations/schemas.ts';

/** What each area's seed function builds on. */
export interface DemoDepartment {
  /** Acts as the administrator, at the current time. */
  context: MemberContext;
  stations: [Station, Station, Station];
  members: Member[];
  logins: Record<MemberRole, Member>;
}

/** Makes the transaction's next writes those of `member` at `now`. */
export async function switchActor(
  context: DepartmentContext,
  member: Member,
  now: Date = context.now,
): Promise<MemberContext> {
  await applyDepartmentScope(context.db, {
    departmentId: context.department.id,
    actorId: member.id,
    now,
  });
  return { ...context, actor: member, now };
}

/** The item at `index`, wrapping around. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length} items`);
  return item;
}
