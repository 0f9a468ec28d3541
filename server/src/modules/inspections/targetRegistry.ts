import type { Actor } from '../../context.ts';
import { assertPermitted } from '../../http/errors.ts';
import { assetInspectionTarget } from '../assets/inspectionTarget.ts';
import { buildingInspectionTarget } from '../buildings/inspectionTarget.ts';
import { ppeInspectionTarget } from '../ppe/inspectionTarget.ts';
import { waterPointInspectionTarget } from '../waterPoints/inspectionTarget.ts';
import { targetTypeSchema, type TargetType } from './schemas.ts';
import type { InspectionTargetDefinition } from './targetDefinition.ts';

export const INSPECTION_TARGETS: Record<TargetType, InspectionTargetDefinition> = {
  asset: assetInspectionTarget,
  ppe: ppeInspectionTarget,
  building: buildingInspectionTarget,
  water_point: waterPointInspectionTarget,
};

export function listReadableTargetTypes({ role }: Actor): TargetType[] {
  return targetTypeSchema.options.filter(type =>
    INSPECTION_TARGETS[type].readerRoles.includes(role),
  );
}

export function assertCanReadTargetType(actor: Actor, targetType: TargetType): void {
  assertPermitted(
    listReadableTargetTypes(actor).includes(targetType),
    `Role ${actor.role} cannot read inspections of targetType ${targetType}`,
  );
}
