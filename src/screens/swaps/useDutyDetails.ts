import { useTranslation } from 'react-i18next';
import { useSkillNameLookup } from '../../hooks/skills';
import { useStationNameLookup } from '../../hooks/stations';
import type { Duty } from '../../services/swaps';
import { joinDetails } from '../../utils/text';

/** `Garde externe · Caserne 1 · Pompier I` */
export function useDutyDetails({ type, stationId, skill }: Duty): string {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const getSkillName = useSkillNameLookup();
  return joinDetails(
    type === 'on_call' && t('shifts.types.on_call'),
    getStationName(stationId),
    skill && getSkillName(skill),
  );
}
