import type { DepartmentContext, MemberContext } from '../../context.ts';
import { assertInCanada } from '../../geo/coordinates.ts';
import { assertCurrentVersion } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { assertPastDate } from '../buildings/pastDate.ts';
import type { Correction } from '../inspections/deficiencySchemas.ts';
import { resolveDeficiencies } from '../inspections/deficiencyService.ts';
import { waterPointAlertKinds } from './alertKinds.ts';
import { insertWaterPoint, refreshHistoryColumns, updateWaterPointRow } from './queries.ts';
import type { NewWaterPoint, WaterPoint, WaterPointChanges } from './schemas.ts';
import { getWaterPoint, lockInspectableWaterPoint, toWaterPoint } from './service.ts';
import { updateStatusAlerts } from './statusAlerts.ts';

export async function createWaterPoint(
  context: DepartmentContext,
  input: NewWaterPoint,
): Promise<WaterPoint> {
  assertInCanada(input);
  assertPastDate(context, input.lastInspection);
  const row = await insertWaterPoint(context.db, {
    ...input,
    initialInspection: input.lastInspection,
    initialFlowLpm: input.flowLpm,
  });
  return toWaterPoint(row, getToday(context));
}

export async function updateWaterPoint(
  context: MemberContext,
  id: string,
  { version, lastInspection, flowLpm, ...fields }: WaterPointChanges,
): Promise<WaterPoint> {
  const stored = await lockInspectableWaterPoint(context, id);
  assertCurrentVersion(stored.version, version);
  assertInCanada({ ...stored, ...fields });
  const initialInspection = lastInspection === stored.lastInspection ? undefined : lastInspection;
  assertPastDate(context, initialInspection);

  const hasNewStatus = fields.status !== undefined && fields.status !== stored.status;
  await updateWaterPointRow(context.db, id, {
    ...fields,
    initialInspection,
    initialFlowLpm: flowLpm === stored.flowLpm ? undefined : flowLpm,
    statusSetAt: hasNewStatus ? context.now : undefined,
  });
  await refreshHistoryColumns(context.db, id);

  const waterPoint = await getWaterPoint(context, id);
  if (waterPoint.archived) await resolveAlerts(context, waterPointAlertKinds, { refId: id });
  else if (hasNewStatus) await updateStatusAlerts(context, waterPoint);
  return waterPoint;
}

export async function returnWaterPointToService(
  context: MemberContext,
  id: string,
  { resolvedDeficiencyIds = [], resolution }: Correction,
): Promise<WaterPoint> {
  await resolveDeficiencies(context, {
    targetType: 'water_point',
    targetId: id,
    ids: resolvedDeficiencyIds,
    resolvedOn: getToday(context),
    resolution,
  });
  return updateWaterPoint(context, id, { status: 'usable' });
}
