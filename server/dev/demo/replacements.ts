import type { MemberContext } from '../../src/context.ts';
import { findCandidates } from '../../src/modules/eligibility/service.ts';
import { getMember } from '../../src/modules/members/service.ts';
import { acceptOffer, declineOffer } from '../../src/modules/replacements/answerService.ts';
import { createReplacement } from '../../src/modules/replacements/creationService.ts';
import { advanceRequest } from '../../src/modules/replacements/matchingService.ts';
import { getRequest } from '../../src/modules/replacements/requestService.ts';
import type { NewReplacement } from '../../src/modules/replacements/schemas.ts';
import type { Opening } from '../../src/modules/eligibility/evaluation.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/time/duration.ts';
import { getToday } from '../../src/time/today.ts';
import { resolveInstant } from '../../src/time/zonedTime.ts';
import { switchActor, type DemoDepartment } from './demoDepartment.ts';

/** Leaves tonight's offer open for at least two hours. */
const MIN_OFFER_LEAD_MS = 3 * HOUR_MS;

type DemoAssignment = Opening & { id: string; memberId: string };

function getNightStart({ context }: DemoDepartment, dayOffset: number): Date {
  const date = addDays(getToday(context), dayOffset);
  return resolveInstant(`${date}T18:00`, context.department.timeZone);
}

/** The first station's first assignment for `skill`, from the night of `dayOffset`. */
function findAssignment(
  demo: DemoDepartment,
  skill: string,
  dayOffset: number,
): Promise<DemoAssignment> {
  return demo.context.db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('slots', 'slots.id', 'assignments.slotId')
    .selectAll('assignments')
    .select(['stationId', 'type', 'skill'])
    .where('stationId', '=', demo.stations[0].id)
    .where('skill', '=', skill)
    .where('shifts.start', '>=', getNightStart(demo, dayOffset))
    .orderBy('shifts.start')
    .executeTakeFirstOrThrow();
}

async function switchToMember(
  { context }: DemoDepartment,
  memberId: string,
  minutesAgo: number,
): Promise<MemberContext> {
  const now = addMilliseconds(context.now, -minutesAgo * MINUTE_MS);
  return switchActor(context, await getMember(context, memberId), now);
}

async function fileRequest(
  demo: DemoDepartment,
  { id: assignmentId, memberId }: DemoAssignment,
  minutesAgo: number,
  fields: NewReplacement,
): Promise<string> {
  const context = await switchToMember(demo, memberId, minutesAgo);
  return (await createReplacement(context, { assignmentId, ...fields })).id;
}

async function listPendingMemberIds({ context }: DemoDepartment, id: string): Promise<string[]> {
  const { offers } = await getRequest(context, id);
  return offers.filter(({ answer }) => answer === null).map(({ memberId }) => memberId);
}

async function seedPendingOffer(demo: DemoDepartment): Promise<void> {
  const { context, logins } = demo;
  const isTonight = getNightStart(demo, 0) > addMilliseconds(context.now, MIN_OFFER_LEAD_MS);
  const assignment = await findAssignment(demo, 'pump_operator', isTonight ? 0 : 1);
  const firstBatch = (await findCandidates(context, assignment)).eligible.slice(0, 5);
  const isInFirstBatch = firstBatch.some(({ memberId }) => memberId === logins.firefighter.id);
  await fileRequest(demo, assignment, 12, {
    reason: 'Ma fille est malade et je dois rester à la maison.',
    preferredMemberId: isInFirstBatch ? undefined : logins.firefighter.id,
  });
}

async function seedFilledRequest(demo: DemoDepartment): Promise<void> {
  const assignment = await findAssignment(demo, 'firefighter_1', 5);
  const id = await fileRequest(demo, assignment, 1500, { reason: 'Formation chez mon employeur.' });
  const loginIds = Object.values(demo.logins).map(login => login.id);
  const recipientIds = await listPendingMemberIds(demo, id);
  const winnerId = recipientIds.findLast(other => !loginIds.includes(other)) ?? recipientIds[0];
  const declinerId = recipientIds.find(other => other !== winnerId);
  if (declinerId) await declineOffer(await switchToMember(demo, declinerId, 1496), id);
  if (winnerId) await acceptOffer(await switchToMember(demo, winnerId, 1483), id);
}

async function seedExpiredRequest(demo: DemoDepartment): Promise<void> {
  const assignment = await findAssignment(demo, 'officer', 1);
  const deadline = addMilliseconds(demo.context.now, -180 * MINUTE_MS).toISOString();
  const id = await fileRequest(demo, assignment, 1700, { deadline });
  await advanceRequest(await switchToMember(demo, assignment.memberId, 180), id);
}

async function seedUnmatchedRequest(demo: DemoDepartment): Promise<void> {
  const assignment = await findAssignment(demo, 'officer', 4);
  let minutesAgo = 320;
  const id = await fileRequest(demo, assignment, minutesAgo, { reason: 'Déplacement à Québec.' });
  let [memberId] = await listPendingMemberIds(demo, id);
  while (memberId) {
    minutesAgo -= 14;
    await declineOffer(await switchToMember(demo, memberId, minutesAgo), id);
    [memberId] = await listPendingMemberIds(demo, id);
  }
}

export async function seedReplacements(demo: DemoDepartment): Promise<void> {
  await seedExpiredRequest(demo);
  await seedFilledRequest(demo);
  await seedUnmatchedRequest(demo);
  await seedPendingOffer(demo);
}
