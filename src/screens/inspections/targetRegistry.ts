import type { TargetType } from '../../services/inspections';
import { assetInspectionTarget } from '../assets/inspectionTarget';
import { ppeInspectionTarget } from '../ppe/inspectionTarget';
import { buildingInspectionTarget } from '../prevention/inspectionTarget';
import { waterPointInspectionTarget } from '../waterPoints/inspectionTarget';
import type { InspectionTargetDefinition } from './targetDefinition';

export const INSPECTION_TARGETS: Record<TargetType, InspectionTargetDefinition> = {
  asset: assetInspectionTarget,
  ppe: ppeInspectionTarget,
  building: buildingInspectionTarget,
  water_point: waterPointInspectionTarget,
};
