import type { EntityType } from '../schemas.ts';
import { assetDefinition } from './assets.ts';
import { buildingDefinition } from './buildings.ts';
import { certificationDefinition } from './certifications.ts';
import type { EntityDefinition } from './definition.ts';
import { memberDefinition } from './members.ts';
import { ppeDefinition } from './ppe.ts';
import { stationDefinition } from './stations.ts';
import { waterPointDefinition } from './waterPoints.ts';

export const ENTITY_DEFINITIONS: Record<EntityType, EntityDefinition> = {
  station: stationDefinition,
  member: memberDefinition,
  asset: assetDefinition,
  ppe: ppeDefinition,
  certification: certificationDefinition,
  building: buildingDefinition,
  water_point: waterPointDefinition,
};
