import { randomUUID } from 'node:crypto';
import {
  assertPlausibleDate,
  EVENT_TYPES_BY_STATUS,
  resolveServiceDates,
} from '../../ppe/rules.ts';
import { newPpeItemSchema, type NewPpeItem } from '../../ppe/schemas.ts';
import { CellError } from '../cellError.ts';
import { buildKey } from '../values/text.ts';
import type { EntityDefinition, References, TableRows } from './definition.ts';
import { PPE_FIELDS } from './ppeFields.ts';
import { assertManagedStation, getManagedMember } from './scope.ts';

function hasLotNumber({ type }: NewPpeItem): boolean {
  return type === 'gloves' || type === 'hood';
}

function listIdentityKeys(item: NewPpeItem): string[] {
  const month = item.manufactureDate.slice(0, 'YYYY-MM'.length);
  const lotDetails = hasLotNumber(item) ? [item.size, item.memberId] : [];
  return [buildKey(item.type, item.serial, month, ...lotDetails)];
}

function buildRows(item: NewPpeItem, references: References): TableRows {
  const { today } = references;
  const { memberId, stationId, initialAdvancedInspection: lastAdvancedInspection } = item;
  const dates = resolveServiceDates(item.manufactureDate, item.retirementDate, today);
  if (lastAdvancedInspection)
    assertPlausibleDate(lastAdvancedInspection, dates.manufactureDate, today);
  if (stationId) assertManagedStation(references, stationId);

  const isExpired = dates.retirementDate < today;
  const isRetired = item.status === 'retired';
  // An export lists an expired item that its wearer has yet to return in this way.
  const awaitsReturn = Boolean(memberId) && isExpired && isRetired;
  if (memberId) {
    const wearer = getManagedMember(references, memberId);
    if (!wearer.active) throw new CellError('memberId', 'ppe_wearer_inactive');
    if ((isExpired || isRetired) && !awaitsReturn) throw new CellError('memberId', 'ppe_retired');
  }

  const id = randomUUID();
  const status = awaitsReturn ? 'in_service' : (item.status ?? 'in_service');
  const issuedOn = memberId ? today : undefined;
  const statusSince = status === 'in_service' ? undefined : today;
  const event = { itemId: id, date: today, memberId: null };
  return {
    ppeItems: [{ ...item, ...dates, id, status, statusSince, issuedOn, lastAdvancedInspection }],
    ppeEvents: [
      ...(issuedOn ? [{ ...event, type: 'issued' as const, memberId }] : []),
      ...(statusSince ? [{ ...event, type: EVENT_TYPES_BY_STATUS[status] }] : []),
    ],
  };
}

export const ppeDefinition: EntityDefinition<NewPpeItem> = {
  fields: PPE_FIELDS,
  schema: newPpeItemSchema,
  listIdentityKeys,
  isRepeatable: hasLotNumber,
  buildRows,
};
