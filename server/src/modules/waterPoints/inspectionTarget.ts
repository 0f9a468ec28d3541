import type { MemberContext } from '../../context.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import type { Inspection } from '../inspections/schemas.ts';
import {
  isFailureInEffect,
  type InspectionTargetDefinition,
} from '../inspections/targetDefinition.ts';
import { WATER_POINT_CHECKLISTS } from './checklists.ts';
import { deleteFlowTestRow, upsertFlowTest } from './flowTestQueries.ts';
import { formatWaterPointName } from './messages.ts';
import { refreshHistoryColumns, updateWaterPointRow } from './queries.ts';
import { lockInspectableWaterPoint } from './service.ts';
import { updateStatusAlerts } from './statusAlerts.ts';

async function storeMeasuredFlow({ db }: MemberContext, inspection: Inspection): Promise<void> {
  const { id, targetId: waterPointId, inspectorId: testerId, date } = inspection;
  const flowLpm = inspection.details.flowLpm ?? null;
  if (flowLpm === null) await deleteFlowTestRow(db, waterPointId, id);
  else await upsertFlowTest(db, { id, waterPointId, testerId, date, flowLpm });
}

/** A failure only ever lowers the status. Raising it is a member's explicit action. */
async function applyFailure(context: MemberContext, inspection: Inspection): Promise<void> {
  const waterPoint = await lockInspectableWaterPoint(context, inspection.targetId);
  if (!isFailureInEffect(inspection, waterPoint.statusSetAt)) return;
  const status = inspection.details.failureStatus ?? 'out_of_service';
  if (waterPoint.status === status || waterPoint.status === 'out_of_service') return;

  await updateWaterPointRow(context.db, waterPoint.id, { status });
  await updateStatusAlerts(context, { ...waterPoint, status });
}

export const waterPointInspectionTarget: InspectionTargetDefinition = {
  readerRoles: ALL_ROLES,
  checklistEditorRoles: PREVENTION_ROLES,
  defaultChecklists: WATER_POINT_CHECKLISTS,
  authorizeInspection: async (context, { targetId }) => {
    const waterPoint = await lockInspectableWaterPoint(context, targetId);
    return { targetName: formatWaterPointName(waterPoint, context.actor.language) };
  },
  authorizeDeficiencyChange: async (context, targetId) => {
    await lockInspectableWaterPoint(context, targetId);
  },
  applyInspection: async (context, inspection) => {
    await storeMeasuredFlow(context, inspection);
    await refreshHistoryColumns(context.db, inspection.targetId);
    await applyFailure(context, inspection);
  },
};
