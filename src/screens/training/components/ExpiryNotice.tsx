import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { CERTIFICATION_APPEARANCES } from '../../../constants/training';
import { useSkillNameLookup } from '../../../hooks/skills';
import type { Certification } from '../../../services/certifications';

/** The certification's current alert. Renders nothing when it has none. */
export function ExpiryNotice({ certification }: { certification: Certification }): ReactNode {
  const { t } = useTranslation();
  const getSkillName = useSkillNameLookup();
  const { name, status, alertThresholdDays, linkedSkill } = certification;
  if (status !== 'expiring' && status !== 'expired') return null;

  return (
    <Notice
      {...CERTIFICATION_APPEARANCES[status]}
      message={t(`training.alerts.${status}`, { name, days: alertThresholdDays })}
      detail={
        linkedSkill
          ? t(`training.alerts.${status}Skill`, { skill: getSkillName(linkedSkill) })
          : undefined
      }
    />
  );
}
