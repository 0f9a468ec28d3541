import type { MemberContext } from '../../context.ts';
import { assetInspectionTarget } from '../assets/inspectionTarget.ts';
import { buildingInspectionTarget } from '../buildings/inspectionTarget.ts';
import { ppeInspectionTarget } from '../ppe/inspectionTarget.ts';
import { waterPointInspectionTarget } from '../waterPoints/inspectionTarget.ts';
import { targetTypeSchema, type ReadableTargets, type TargetType } from './schemas.ts';
import type { InspectionTargetDefinition } from './targetDefinition.ts';

export const INSPECTION_TARGETS: Record<TargetType, InspectionTargetDefinition> = {
  asset: assetInspectionTarget,
  ppe: ppeInspectionTarget,
  building: buildingInspectionTarget,
  water_point: waterPointInspectionTarget,
};

export async function findReadableTargets(
  context: MemberContext,
  targetType?: TargetType,
): Promise<ReadableTargets> {
  const readable: ReadableTargets = { types: [], ids: [] };
  for (const type of targetType ? [targetType] : targetTypeSchema.options) {
    const target = INSPECTION_TARGETS[type];
    if (target.readerRoles.includes(context.actor.role)) readable.types.push(type);
    else readable.ids.push(...((await target.listHeldTargetIds?.(context)) ?? []));
  }
  return readable;
}
