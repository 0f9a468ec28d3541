import { randomUUID } from 'node:crypto';
import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { listShiftTemplates } from '../shiftTemplates/service.ts';
import { listTeams } from '../teams/service.ts';
import { buildCycle } from './cycle.ts';
import { deleteRotationRow, selectRotations, upsertRotation } from './queries.ts';
import type { Cycle, Rotation, RotationInput } from './schemas.ts';

export function listRotations(
  { db }: DepartmentContext,
  filter: { stationId?: string },
): Promise<Rotation[]> {
  return selectRotations(db, filter);
}

export async function getRotation({ db, actor }: MemberContext, id: string): Promise<Rotation> {
  const rotation = requireFound((await selectRotations(db, { id }))[0], 'rotation', id);
  assertCanManageStation(actor, rotation.stationId);
  return rotation;
}

function assertDaysInCycle({ cycleDays, templates, teams }: Cycle): void {
  const days = [
    ...templates.flatMap(({ dayIndexes }) => dayIndexes),
    ...teams.map(({ offsetDays }) => offsetDays),
  ];
  if (Math.max(...days) >= cycleDays) {
    const detail = `expected dayIndexes and offsetDays below cycleDays (${cycleDays})`;
    throw new ApiError(400, 'invalid_request', detail);
  }
}

/** A rotation belongs to the station of its templates and teams. */
async function resolveStationId(context: DepartmentContext, cycle: Cycle): Promise<string> {
  const templates = await listShiftTemplates(context, {});
  const teams = await listTeams(context);
  const records = [
    ...cycle.templates.map(({ templateId }) =>
      requireFound(
        templates.find(({ id }) => id === templateId),
        'shift template',
        templateId,
      ),
    ),
    ...cycle.teams.map(({ teamId }) =>
      requireFound(
        teams.find(({ id }) => id === teamId),
        'team',
        teamId,
      ),
    ),
  ];
  const [stationId, otherStationId] = new Set(records.map(record => record.stationId));
  if (!stationId || otherStationId || new Set(records).size < records.length) {
    const detail = 'expected distinct templates and teams, all of one station';
    throw new ApiError(400, 'invalid_request', detail);
  }
  return stationId;
}

async function saveRotation(
  context: MemberContext,
  id: string,
  input: RotationInput,
): Promise<Rotation> {
  const cycle = buildCycle(input);
  assertDaysInCycle(cycle);
  const stationId = await resolveStationId(context, cycle);
  assertCanManageStation(context.actor, stationId);
  const rotation = { ...cycle, id, stationId, pattern: input.pattern };
  await upsertRotation(context.db, rotation);
  return rotation;
}

export function createRotation(context: MemberContext, input: RotationInput): Promise<Rotation> {
  return saveRotation(context, randomUUID(), input);
}

/** Shifts already generated do not change. */
export async function replaceRotation(
  context: MemberContext,
  id: string,
  input: RotationInput,
): Promise<Rotation> {
  await getRotation(context, id);
  return saveRotation(context, id, input);
}

export async function deleteRotation(context: MemberContext, id: string): Promise<void> {
  await getRotation(context, id);
  await deleteRotationRow(context.db, id);
}
