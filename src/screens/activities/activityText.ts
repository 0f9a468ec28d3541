import { i18n } from '../../i18n';
import type { ActivityType } from '../../services/activities';
import { formatHours } from '../../utils/numberFormat';

export function formatMinimum({ minimumMinutes }: ActivityType): string {
  return minimumMinutes === 0
    ? i18n.t('activities.types.noMinimum')
    : i18n.t('activities.types.minimum', { hours: formatHours(minimumMinutes / 60) });
}
