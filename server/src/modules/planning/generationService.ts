import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Shifts, Slots } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import { sumBy } from '../../tables/aggregates.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { lockMembers } from '../members/service.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import { listSlotSkills } from '../shifts/slotService.ts';
import { listTeams } from '../teams/service.ts';
import { listMissingDuties, type RotationDuty } from './occurrenceService.ts';
import { loadStationSnapshot, lockPeriodShifts } from './periodService.ts';
import { insertShifts } from './queries.ts';
import { insertRun } from './runQueries.ts';
import type { GeneratedShifts, StationPeriod } from './schemas.ts';
import { listTeamWarnings, staffTeams } from './teamStaffing.ts';
import { fillVacancies, listVacancies } from './vacancyService.ts';

/** Keeps each INSERT under PostgreSQL's limit of 65,535 parameters. */
const MAX_ROW_COUNT = 5000;

function assertRowCount(duties: RotationDuty[]): void {
  const rowCount = sumBy(
    duties,
    ({ template, segments }) =>
      segments.length * (1 + sumBy(template.requiredSkills, ({ count }) => count)),
  );
  if (rowCount > MAX_ROW_COUNT) {
    const detail = `The period needs ${rowCount} shifts and slots; the limit is ${MAX_ROW_COUNT}`;
    throw new ApiError(400, 'too_many_slots', detail);
  }
}

function createDrafts(
  { db }: DepartmentContext,
  planningRunId: string,
  duties: RotationDuty[],
): Promise<ShiftRecord[]> {
  const shifts: Insertable<Shifts>[] = [];
  const slots: Insertable<Slots>[] = [];
  for (const { template, segments } of duties) {
    const { stationId, name, type } = template;
    const blockId = segments.length > 1 ? randomUUID() : null;
    const fields = { stationId, name, type, blockId, planningRunId };
    const skills = listSlotSkills(template.requiredSkills);
    for (const { date, ...segment } of segments) {
      const id = randomUUID();
      shifts.push({ ...fields, ...segment, id, templateDate: date, status: 'planned' });
      slots.push(...skills.map((skill, position) => ({ shiftId: id, skill, position })));
    }
  }
  return insertShifts(db, shifts, slots);
}

/** Creates the rotations' missing shifts as drafts, with their teams. Existing shifts never change. */
export async function generateShifts(
  context: MemberContext,
  period: StationPeriod,
): Promise<GeneratedShifts> {
  await lockPeriodShifts(context, period);
  const duties = await listMissingDuties(context, period);
  if (duties.length === 0) return { shiftCount: 0, warnings: [] };
  assertRowCount(duties);

  const run = await insertRun(context.db, 'shifts', period);
  const shifts = await createDrafts(context, run.id, duties);
  const teams = (await listTeams(context)).filter(team => team.stationId === period.stationId);
  await lockMembers(
    context,
    teams.flatMap(({ memberIds }) => memberIds),
  );

  const snapshot = await loadStationSnapshot(context, period, shifts);
  const range = resolveDateRange(period.from, period.to, context.department.timeZone);
  const roster = staffTeams(snapshot, teams, await listVacancies(context, shifts), range);
  await fillVacancies(context, run.id, roster);
  return { shiftCount: duties.length, warnings: listTeamWarnings(snapshot, roster) };
}
