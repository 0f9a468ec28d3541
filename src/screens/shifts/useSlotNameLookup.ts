import { useTranslation } from 'react-i18next';
import { useSkillNameLookup } from '../../hooks/skills';

/** A slot is named after its skill, which may be null. */
export function useSlotNameLookup(): (skill: string | null) => string {
  const { t } = useTranslation();
  const getSkillName = useSkillNameLookup();
  return skill => (skill === null ? t('shifts.anySkill') : getSkillName(skill));
}
