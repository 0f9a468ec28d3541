import type { MemberContext } from '../../context.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import { createAlerts } from '../alerts/service.ts';
import { ALL_ROLES, canManageStation, OFFICER_ROLES } from '../auth/permissions.ts';
import type { Inspection } from '../inspections/schemas.ts';
import {
  isFailureInEffect,
  type InspectionTargetDefinition,
} from '../inspections/targetDefinition.ts';
import { listManagerIds } from '../members/service.ts';
import { ASSET_FAILED_ALERT } from './alertKinds.ts';
import { EQUIPMENT_CHECKLISTS } from './equipmentChecklists.ts';
import { lockAsset, lockManagedAsset } from './service.ts';
import { setAssetStatus } from './statusService.ts';
import { VEHICLE_CHECKLISTS } from './vehicleChecklists.ts';

function canInspectAtStation({ actor, department }: MemberContext, stationId: string): boolean {
  return (
    canManageStation(actor, stationId) ||
    (department.firefightersCanInspect && actor.stationIds.includes(stationId))
  );
}

function describeFailure({ checklist, notes }: Inspection): string {
  const failedItems = checklist.filter(({ ok }) => ok === false).map(({ item }) => item);
  return failedItems.join(', ') || notes;
}

export const assetInspectionTarget: InspectionTargetDefinition = {
  readerRoles: ALL_ROLES,
  checklistEditorRoles: OFFICER_ROLES,
  defaultChecklists: [...VEHICLE_CHECKLISTS, ...EQUIPMENT_CHECKLISTS],
  correctionDayCount: 2,

  async authorizeInspection(context, { targetId }) {
    const { name, stationId, archived } = await lockAsset(context, targetId);
    assertPermitted(
      canInspectAtStation(context, stationId),
      `Member ${context.actor.id} cannot inspect the assets of station ${stationId}`,
    );
    if (archived) throw new ApiError(409, 'asset_archived', `Asset ${targetId} is archived`);
    return { targetName: name };
  },

  async authorizeDeficiencyChange(context, targetId) {
    await lockManagedAsset(context, targetId);
  },

  async applyInspection(context, inspection) {
    const asset = await lockAsset(context, inspection.targetId);
    if (!isFailureInEffect(inspection, asset.returnedToServiceAt)) return;
    await setAssetStatus(context, asset, 'out_of_service', describeFailure(inspection));
    const { id, inspectorName, date } = inspection;
    await createAlerts(context, ASSET_FAILED_ALERT, {
      memberIds: await listManagerIds(context, [asset.stationId]),
      refId: asset.id,
      deduplicationKey: id,
      parameters: { assetName: asset.name, inspectorName, date },
    });
  },
};
