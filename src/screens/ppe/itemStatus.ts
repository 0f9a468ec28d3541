import type { StatusAppearance } from '../../components/common/StatusBadge';
import { i18n } from '../../i18n';
import type { PpeItem } from '../../services/ppe';
import { countDaysBetween, type CalendarDate } from '../../utils/calendarDate';
import { formatDate, formatDayAndMonth, formatShortMonth } from '../../utils/dateFormat';

/** What a row says about an item: its most pressing matter, or else its retirement date. */
export interface ItemStatus extends StatusAppearance {
  label: string;
  detail: string;
}

export const DUE_TONES = { current: 'neutral', due_soon: 'warning', overdue: 'error' } as const;

export function describeDeadline(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t('ppe.due.today');
  return i18n.t(dayCount > 0 ? 'ppe.due.within' : 'ppe.due.late', { count: Math.abs(dayCount) });
}

function describeStatusStart({ statusSince }: PpeItem, today: CalendarDate): string {
  if (statusSince === null) return '';
  const isThisYear = statusSince.slice(0, 4) === today.slice(0, 4);
  return i18n.t('ppe.since', {
    date: isThisYear ? formatDayAndMonth(statusSince) : formatDate(statusSince),
  });
}

export function getItemStatus(item: PpeItem, today: CalendarDate): ItemStatus {
  const { status, inspectionStatus, cleaningStatus, retirementStatus } = item;
  const label = i18n.t(`ppe.statuses.${status}`);
  if (status === 'retired') {
    const detail =
      retirementStatus === 'overdue' ? i18n.t('ppe.expired') : describeStatusStart(item, today);
    return { tone: 'error', icon: 'cancel', label, detail };
  }
  if (status === 'repair') {
    return {
      tone: 'warning',
      icon: 'wrench-outline',
      label,
      detail: describeStatusStart(item, today),
    };
  }
  if (inspectionStatus !== 'current') {
    return {
      tone: DUE_TONES[inspectionStatus],
      icon: 'clock-outline',
      label: i18n.t('ppe.views.inspection_due'),
      detail: describeDeadline(item.nextAdvancedInspection, today),
    };
  }
  if (cleaningStatus !== 'current' && item.nextCleaning) {
    return {
      tone: DUE_TONES[cleaningStatus],
      icon: 'washing-machine',
      label: i18n.t('ppe.views.cleaning_due'),
      detail: describeDeadline(item.nextCleaning, today),
    };
  }
  const detail = i18n.t('ppe.retiresIn', { month: formatShortMonth(item.retirementDate) });
  return retirementStatus === 'due_soon'
    ? { tone: 'warning', icon: 'timer-sand', label: i18n.t('ppe.toReplace'), detail }
    : { tone: 'success', icon: 'check', label, detail };
}

export function getItemName({ type, serial }: PpeItem): string {
  return `${i18n.t(`ppe.types.${type}`)} ${serial}`;
}
