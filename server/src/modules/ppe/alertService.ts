import type { DepartmentContext } from '../../context.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { createAlerts, resolveAlerts } from '../alerts/service.ts';
import { listManagerIds } from '../members/service.ts';
import {
  CLEANING_DUE_ALERT,
  EXPIRED_ALERT,
  INSPECTION_DUE_ALERT,
  INSPECTION_FAILED_ALERT,
  INSPECTION_OVERDUE_ALERT,
  RETIREMENT_NEAR_ALERT,
  type PpeAlertKind,
} from './alertKinds.ts';
import {
  deleteAlertedItem,
  insertAlertedItems,
  selectAlertedItems,
  type AlertedItem,
} from './alertQueries.ts';
import type { PpeItem } from './schemas.ts';
import { findPpeItems } from './service.ts';

/** Items that have the same wearer, or are in the same reserve. */
type ItemGroup = [PpeItem, ...PpeItem[]];

interface Threshold {
  kind: PpeAlertKind;
  dateField: 'nextAdvancedInspection' | 'nextCleaning' | 'retirementDate';
  isReached(item: PpeItem): boolean;
}

const THRESHOLDS: Threshold[] = [
  {
    kind: INSPECTION_DUE_ALERT,
    dateField: 'nextAdvancedInspection',
    isReached: item => item.inspectionStatus === 'due_soon',
  },
  {
    kind: INSPECTION_OVERDUE_ALERT,
    dateField: 'nextAdvancedInspection',
    isReached: item => item.inspectionStatus === 'overdue',
  },
  {
    kind: CLEANING_DUE_ALERT,
    dateField: 'nextCleaning',
    isReached: item => item.cleaningStatus !== 'current',
  },
  {
    kind: RETIREMENT_NEAR_ALERT,
    dateField: 'retirementDate',
    isReached: item => item.retirementStatus === 'due_soon',
  },
  {
    kind: EXPIRED_ALERT,
    dateField: 'retirementDate',
    isReached: item => item.retirementStatus === 'overdue',
  },
];

function groupByHolder(items: PpeItem[]): ItemGroup[] {
  const groups = new Map<string | null, ItemGroup>();
  for (const item of items) {
    const holderId = item.memberId ?? item.stationId;
    const group = groups.get(holderId);
    if (group) group.push(item);
    else groups.set(holderId, [item]);
  }
  return [...groups.values()];
}

/** Alerts the wearer and the managers. The alert refers to the first item of `group`. */
export async function alertAboutItems(
  context: DepartmentContext,
  kind: PpeAlertKind,
  group: ItemGroup,
  date: CalendarDate,
): Promise<void> {
  const [{ id, memberId, memberName, stationIds }] = group;
  const managerIds = await listManagerIds(context, stationIds);
  const types = [...new Set(group.map(item => item.type))];
  await createAlerts(context, kind, {
    memberIds: memberId ? [memberId, ...managerIds] : managerIds,
    refId: id,
    parameters: { memberId, memberName, itemCount: group.length, types, date },
  });
}

/** Takes one item out of its alert, and resolves the alert once it has no item left. */
async function releaseAlertedItem(
  context: DepartmentContext,
  kind: PpeAlertKind,
  alerted: AlertedItem,
): Promise<void> {
  const { refId } = alerted;
  await deleteAlertedItem(context.db, alerted);
  const remaining = await selectAlertedItems(context.db, { refId, kind: kind.name });
  if (remaining.length === 0) await resolveAlerts(context, [kind], { refId });
}

export async function resolveSettledAlerts(
  context: DepartmentContext,
  item: PpeItem,
): Promise<void> {
  if (item.status !== 'repair')
    await resolveAlerts(context, [INSPECTION_FAILED_ALERT], { refId: item.id });
  const alertedItems = await selectAlertedItems(context.db, { itemId: item.id });
  for (const threshold of THRESHOLDS) {
    const alerted = alertedItems.find(({ kind }) => kind === threshold.kind.name);
    if (alerted && !threshold.isReached(item))
      await releaseAlertedItem(context, threshold.kind, alerted);
  }
}

async function checkThreshold(
  context: DepartmentContext,
  threshold: Threshold,
  items: PpeItem[],
): Promise<void> {
  const { kind, dateField } = threshold;
  const unalertedById = new Map(
    items.filter(item => threshold.isReached(item)).map(item => [item.id, item]),
  );
  for (const alerted of await selectAlertedItems(context.db, { kind: kind.name })) {
    const isStillReached = unalertedById.delete(alerted.itemId);
    if (!isStillReached) await releaseAlertedItem(context, kind, alerted);
  }

  for (const group of groupByHolder([...unalertedById.values()])) {
    const earliestDate = group
      .flatMap(item => item[dateField] ?? [])
      .reduce((earliest, date) => (date < earliest ? date : earliest));
    await alertAboutItems(context, kind, group, earliestDate);
    await insertAlertedItems(
      context.db,
      group.map(item => ({ itemId: item.id, kind: kind.name, refId: group[0].id })),
    );
  }
}

/** A set usually falls due at once, so its items share one alert per threshold. */
export async function raisePpeAlerts(context: DepartmentContext): Promise<void> {
  const items = await findPpeItems(context, {});
  for (const threshold of THRESHOLDS) await checkThreshold(context, threshold, items);
}
