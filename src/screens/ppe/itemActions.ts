import type { Member } from '../../services/members';
import type { PpeEvent, PpeEventType, PpeItem } from '../../services/ppe';
import { canManageItem } from './permissions';

/** The events that can be recorded for `item`, the most likely first. */
export function listPossibleEvents(item: PpeItem, history: PpeEvent[] | undefined): PpeEventType[] {
  const returnEvents: PpeEventType[] = item.memberId === null ? [] : ['returned'];
  if (item.status === 'repair') return ['repaired', 'cleaned', ...returnEvents, 'retired'];
  if (item.status === 'in_service') {
    return ['issued', ...returnEvents, 'cleaned', 'sent_to_repair', 'repaired', 'retired'];
  }
  if (item.retirementStatus === 'overdue') return ['retired', 'disposed'];
  return history?.every(event => event.type !== 'disposed') ? ['disposed'] : [];
}

/** A routine inspection would leave an item that is due in the due list. */
export function proposeInspectionLevel(viewer: Member, item: PpeItem): 'routine' | 'advanced' {
  return item.inspectionStatus !== 'current' && canManageItem(viewer, item)
    ? 'advanced'
    : 'routine';
}

/** An expired item in reserve gives `issued` until its retirement is recorded, to explain the refusal. */
export function findNextEvent(item: PpeItem): PpeEventType | undefined {
  if (item.status === 'repair') return 'repaired';
  if (item.cleaningStatus !== 'current') return 'cleaned';
  const isRetirementRecorded = item.status === 'retired' && item.retirementStatus !== 'overdue';
  return item.memberId === null && !isRetirementRecorded ? 'issued' : undefined;
}
