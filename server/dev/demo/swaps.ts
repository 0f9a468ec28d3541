import { listDuties, type Duty } from '../../src/modules/duties/service.ts';
import type { Member } from '../../src/modules/members/schemas.ts';
import { getMember } from '../../src/modules/members/service.ts';
import { listSwapOptions, proposeSwap } from '../../src/modules/swaps/proposalService.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/duration.ts';
import { switchActor, type DemoDepartment } from './demoDepartment.ts';

/** The member's first duty, three days away or more, that a colleague's duty can be swapped for. */
async function findDutyPair(
  { context }: DemoDepartment,
  member: Member,
): Promise<[Duty, Duty] | undefined> {
  const start = addMilliseconds(context.now, 3 * DAY_MS);
  const period = { start, end: addMilliseconds(start, 18 * DAY_MS) };
  for (const duty of await listDuties(context, {
    memberIds: [member.id],
    period,
    startsAfter: start,
  })) {
    const { options } = await listSwapOptions({ ...context, actor: member }, duty.id);
    const option = options.find(other => other.start > duty.end);
    if (option) return [duty, option];
  }
  return undefined;
}

async function seedSwap(
  { context }: DemoDepartment,
  offered: Duty,
  requested: Duty,
): Promise<void> {
  const proposer = await getMember(context, offered.memberId);
  await proposeSwap(await switchActor(context, proposer), {
    offeredAssignmentId: offered.id,
    requestedAssignmentId: requested.id,
  });
}

/** The firefighter has a proposal to answer, and the officer has sent one. */
export async function seedSwaps(demo: DemoDepartment): Promise<void> {
  const receivedPair = await findDutyPair(demo, demo.logins.firefighter);
  if (receivedPair) await seedSwap(demo, receivedPair[1], receivedPair[0]);
  const sentPair = await findDutyPair(demo, demo.logins.officer);
  if (sentPair) await seedSwap(demo, ...sentPair);
}
