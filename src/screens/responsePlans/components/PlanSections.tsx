import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { PLAN_SECTIONS } from '../../../constants/prevention';
import type { ResponsePlan } from '../../../services/responsePlans';
import { NoteRow } from '../../prevention/components/NoteRow';

export function PlanSections({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const filledSections = PLAN_SECTIONS.filter(({ name }) => plan[name] !== '');
  if (filledSections.length === 0) return null;

  return (
    <CardList>
      {filledSections.map(({ name, icon }) => (
        <NoteRow
          key={name}
          icon={icon}
          label={t(`prevention.plans.sections.${name}`)}
          text={plan[name]}
          isHazard={name === 'hazards'}
        />
      ))}
    </CardList>
  );
}
