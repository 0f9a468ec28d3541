import { i18n } from '../../i18n';
import type { Deficiency } from '../../services/deficiencies';
import type { ChecklistAnswer, InspectionInput } from '../../services/inspections';
import type { WriteSummary } from '../../services/offline/writeQueue';
import { formatDate, formatShortDate } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { INSPECTION_TARGETS } from './targetRegistry';

export function getAnswerLabel({ ok, severity }: ChecklistAnswer): string {
  if (ok === null) return i18n.t('inspections.answers.not_applicable');
  if (ok) return i18n.t('inspections.answers.pass');
  return i18n.t(severity ? `inspections.severities.${severity}` : 'inspections.answers.defect');
}

export function describeAnswer({ value, unit = '', note, codeReference }: ChecklistAnswer): string {
  return joinDetails(
    value !== undefined && `${formatNumber(value)}\u00a0${unit}`,
    note,
    codeReference,
  );
}

export function getDeficiencyTitle({ item }: Deficiency): string {
  return item || i18n.t('inspections.deficiencies.general');
}

export function describeDeficiencyProgress({ resolvedOn, deadline }: Deficiency): string {
  if (resolvedOn)
    return i18n.t('inspections.deficiencies.resolvedOn', { date: formatShortDate(resolvedOn) });
  return deadline
    ? i18n.t('inspections.deficiencies.dueOn', { date: formatShortDate(deadline) })
    : '';
}

/** Everything that was entered, since the sync screen is its only copy if the write is refused. */
export function summarizeInspection(input: InspectionInput, targetName: string): WriteSummary {
  const { targetType, date, result, details = {}, checklist = [], notes } = input;
  return {
    title: joinDetails(i18n.t('inspections.title'), targetName),
    details: [
      joinDetails(formatDate(date), i18n.t(`inspections.results.${result ?? 'none'}`), notes),
      ...INSPECTION_TARGETS[targetType]
        .describeDetails(details)
        .map(({ label, value }) => joinDetails(label, value)),
      ...checklist.map(answer =>
        joinDetails(answer.item, getAnswerLabel(answer), describeAnswer(answer)),
      ),
    ],
  };
}
