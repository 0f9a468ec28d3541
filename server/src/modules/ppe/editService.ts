import type { MemberContext } from '../../context.ts';
import { assertCurrentVersion } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { applyPpeEvent, refreshPpeItem } from './eventService.ts';
import { insertItem, updateItemRow } from './queries.ts';
import {
  assertPlausibleDate,
  EVENT_TYPES_BY_STATUS,
  getLatestRetirementDate,
  resolveServiceDates,
} from './rules.ts';
import type { NewPpeItem, PpeItem, PpeItemChanges } from './schemas.ts';
import { lockManagedPpeItem } from './service.ts';

/** A new status or wearer goes through an event, so that it is checked and enters the history. */
async function completeSave(
  context: MemberContext,
  id: string,
  { status, memberId }: Pick<PpeItemChanges, 'status' | 'memberId'>,
): Promise<PpeItem> {
  const saved = await refreshPpeItem(context, id);
  if (saved.initialAdvancedInspection) {
    assertPlausibleDate(saved.initialAdvancedInspection, saved.manufactureDate, getToday(context));
  }
  const item =
    status && status !== saved.status
      ? await applyPpeEvent(context, saved, { type: EVENT_TYPES_BY_STATUS[status] })
      : saved;
  if (memberId === undefined || memberId === saved.memberId || memberId === item.memberId)
    return item;
  return applyPpeEvent(context, item, { type: memberId ? 'issued' : 'returned', memberId });
}

export async function createPpeItem(
  context: MemberContext,
  { status, memberId, ...fields }: NewPpeItem,
): Promise<PpeItem> {
  if (fields.stationId) assertCanManageStation(context.actor, fields.stationId);
  const dates = resolveServiceDates(
    fields.manufactureDate,
    fields.retirementDate,
    getToday(context),
  );
  const { id } = await insertItem(context.db, { ...fields, ...dates });
  return completeSave(context, id, { status, memberId });
}

export async function updatePpeItem(
  context: MemberContext,
  id: string,
  { status, memberId, version, ...fields }: PpeItemChanges,
): Promise<PpeItem> {
  const item = await lockManagedPpeItem(context, id);
  assertCurrentVersion(item.version, version);
  if (fields.stationId && fields.stationId !== item.stationId) {
    assertCanManageStation(context.actor, fields.stationId);
  }

  // A retirement date that was left at ten years follows a corrected manufacture date.
  const hasDefaultRetirement =
    item.retirementDate === getLatestRetirementDate(item.manufactureDate);
  const {
    manufactureDate = item.manufactureDate,
    retirementDate = hasDefaultRetirement ? null : item.retirementDate,
  } = fields;
  const dates = resolveServiceDates(manufactureDate, retirementDate, getToday(context));
  await updateItemRow(context.db, id, { ...fields, ...dates });
  return completeSave(context, id, { status, memberId });
}
