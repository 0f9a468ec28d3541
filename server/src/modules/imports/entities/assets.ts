import { randomUUID } from 'node:crypto';
import { FIRST_SCHEDULE_NAMES } from '../../assets/messages.ts';
import { newAssetSchema, type NewAsset } from '../../assets/schemas.ts';
import { CellError } from '../cellError.ts';
import { buildKey } from '../values/text.ts';
import { ASSET_FIELDS } from './assetFields.ts';
import type { EntityDefinition, References, TableRows } from './definition.ts';
import { assertManagedStation } from './scope.ts';

const VEHICLE_CATEGORIES: unknown[] = ['pumper', 'tanker', 'aerial', 'rescue'];

function buildRows(
  { maintenanceIntervalDays: intervalDays, lastMaintenance, ...fields }: NewAsset,
  references: References,
): TableRows {
  assertManagedStation(references, fields.stationId);
  if (lastMaintenance && !intervalDays)
    throw new CellError('maintenanceIntervalDays', 'interval_required');

  const assetId = randomUUID();
  const name = FIRST_SCHEDULE_NAMES[references.language];
  return {
    assets: [{ ...fields, id: assetId }],
    maintenanceSchedules: intervalDays
      ? [{ assetId, name, intervalDays, lastMaintenance, baselineDate: lastMaintenance }]
      : [],
  };
}

export const assetDefinition: EntityDefinition<NewAsset> = {
  fields: ASSET_FIELDS,
  schema: newAssetSchema,
  completeValues: values => ({
    kind: VEHICLE_CATEGORIES.includes(values.category) ? 'vehicle' : 'equipment',
    ...values,
  }),
  listIdentityKeys: ({ name, serial, stationId }) => [buildKey(name, serial || stationId)],
  isRepeatable: ({ kind, serial }) => kind === 'equipment' && !serial,
  buildRows,
};
