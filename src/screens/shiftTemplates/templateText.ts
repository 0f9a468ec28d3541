import { i18n } from '../../i18n';
import type { ShiftTemplate } from '../../services/shiftTemplates';
import { formatTimeRange } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';

/** `18 h à 6 h · Garde externe` */
export function formatTemplateDetails({ type, startTime, endTime }: ShiftTemplate): string {
  return joinDetails(
    formatTimeRange(startTime, endTime),
    type === 'on_call' && i18n.t('shifts.types.on_call'),
  );
}
