import { i18n } from '../../i18n';
import type { Asset } from '../../services/assets';
import { countDaysBetween, type CalendarDate } from '../../utils/calendarDate';
import { formatNumber } from '../../utils/numberFormat';

const YEAR_DAY_COUNT = 365;

export function getAssetTypeLabel({ kind, category }: Asset): string {
  return i18n.t(category ? `assets.categories.${category}` : `assets.kinds.${kind}`);
}

export function describeAsset(asset: Asset): string {
  return asset.model || asset.serial || getAssetTypeLabel(asset);
}

export function formatOdometer(kilometers: number): string {
  return `${formatNumber(kilometers)}\u00a0km`;
}

export function formatInterval(dayCount: number): string {
  return dayCount % YEAR_DAY_COUNT === 0
    ? i18n.t('assets.schedules.everyYears', { count: dayCount / YEAR_DAY_COUNT })
    : i18n.t('assets.schedules.everyDays', { count: dayCount });
}

export function formatTimeUntilDue(nextDue: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, nextDue);
  if (dayCount === 0) return i18n.t('assets.schedules.dueToday');
  return i18n.t(dayCount > 0 ? 'assets.schedules.dueIn' : 'assets.schedules.overdueBy', {
    count: Math.abs(dayCount),
  });
}
