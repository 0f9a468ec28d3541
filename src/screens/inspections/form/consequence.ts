import { i18n } from '../../../i18n';
import type { InspectionResult } from '../../../services/inspections';
import type { DetailValues, InspectionTarget } from '../targetDefinition';

export function describeConsequence(
  target: InspectionTarget,
  result: InspectionResult,
  details: DetailValues,
): string {
  return result === 'fail'
    ? target.describeFailure(details)
    : i18n.t(`inspections.consequences.${result}`);
}
