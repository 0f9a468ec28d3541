import { createHash, randomBytes } from 'node:crypto';
import type { DepartmentContext, Dependencies, MemberContext } from '../../context.ts';
import { runInDepartment } from '../../db/departmentScope.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { renderCalendar } from './calendarService.ts';
import { deleteFeed, selectFeed, selectFeedOwner, upsertFeed } from './queries.ts';
import type { CreatedFeed, FeedStatus } from './schemas.ts';

const TOKEN_BYTE_COUNT = 24;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function getFeedStatus({ db, actor }: MemberContext): Promise<FeedStatus> {
  return (await selectFeed(db, actor.id)) ?? { createdAt: null };
}

/** Revokes the member's previous URL. The new one cannot be read again. */
export async function createFeed({
  db,
  actor,
  now,
  services,
}: MemberContext): Promise<CreatedFeed> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await upsertFeed(db, { memberId: actor.id, tokenHash: hashToken(token), createdAt: now });
  return { url: `${services.publicUrl}/api/calendar-feeds/${token}/shifts.ics` };
}

export function revokeFeed({ db }: DepartmentContext, memberId: string): Promise<void> {
  return deleteFeed(db, memberId);
}

export async function readFeed(dependencies: Dependencies, token: string): Promise<FileResponse> {
  const owner = await selectFeedOwner(dependencies.database.db, hashToken(token));
  if (!owner) throw new ApiError(404, 'not_found', 'No calendar feed has this token');
  const calendar = await runInDepartment(dependencies, owner.departmentId, context =>
    renderCalendar(context, owner.memberId),
  );
  return {
    contentType: 'text/calendar; charset=utf-8',
    createContent: () => Promise.resolve(Buffer.from(calendar)),
  };
}
