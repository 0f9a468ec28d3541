import { useTranslation } from 'react-i18next';
import { useSkillNameLookup } from '../../hooks/skills';
import { useStationNameLookup } from '../../hooks/stations';
import type { Duty } from '../../services/swaps';
import { joinDetails } from '../../utils/text';

/** `Caserne 1 · Pompier I · Garde externe` */
export function useDutyDetails({
  type,
  stationId,
  skill,
}: Pick<Duty, 'type' | 'stationId' | 'skill'>): string {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const getSkillName = useSkillNameLookup();

  return joinDetails(
    getStationName(stationId),
    skill && getSkillName(skill),
    type === 'on_call' && t('shifts.types.on_call'),
  );
}
