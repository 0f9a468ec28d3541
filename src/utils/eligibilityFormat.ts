import { i18n } from '../i18n';
import type { Candidate, ExclusionReason } from '../services/eligibility';
import { formatHours } from './numberFormat';
import { joinDetails } from './text';

/** `Non disponible · Déjà en service` */
export function formatExclusionReasons(reasons: ExclusionReason[]): string {
  return joinDetails(...reasons.map(reason => i18n.t(`replacements.exclusionReasons.${reason}`)));
}

/** `24 h en 30 jours`. The API hides the hours of another station's members. */
export function formatRecentHours({ recentHours }: Pick<Candidate, 'recentHours'>): string {
  return recentHours === null
    ? i18n.t('replacements.exclusionReasons.other_station')
    : i18n.t('replacements.recentHours', { hours: formatHours(recentHours) });
}
