import type { IconName } from '../components/common/Icon';
import type { AlertCategory } from '../services/alerts';

export const ALERT_CATEGORY_ICONS: Record<AlertCategory, IconName> = {
  offers: 'bell-ring-outline',
  replacements: 'swap-horizontal',
  schedule: 'calendar-month-outline',
  equipment: 'toolbox-outline',
  training: 'certificate-outline',
  prevention: 'fire-hydrant',
};

export const ALERT_CATEGORIES = Object.keys(ALERT_CATEGORY_ICONS) as AlertCategory[];
