import { WATER_POINT_KINDS, WATER_POINT_STATUSES } from '../../constants/prevention';
import { i18n } from '../../i18n';
import type { WaterPoint } from '../../services/waterPoints';
import { buildOptions, type Option } from '../../utils/options';

export function listKindOptions(): Option[] {
  return buildOptions(WATER_POINT_KINDS, kind => i18n.t(`waterPoints.kinds.${kind}`));
}

export function listStatusOptions(
  statuses: readonly WaterPoint['status'][] = WATER_POINT_STATUSES,
): Option[] {
  return buildOptions(statuses, status => i18n.t(`waterPoints.statuses.${status}`));
}
