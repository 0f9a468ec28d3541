import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { PLAN_SECTIONS } from '../../../constants/prevention';
import type { ResponsePlan } from '../../../services/responsePlans';
import { NoteRow } from '../../prevention/components/NoteRow';

export function PlanSections({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const [hazards, ...otherSections] = PLAN_SECTIONS;
  const filledSections = otherSections.filter(({ name }) => plan[name] !== '');
  return (
    <>
      {plan.hazards !== '' && (
        <Notice
          tone="error"
          icon={hazards.icon}
          message={t('prevention.plans.sections.hazards')}
          detail={plan.hazards}
        />
      )}
      {filledSections.length > 0 && (
        <CardList>
          {filledSections.map(({ name, icon }) => (
            <NoteRow
              key={name}
              icon={icon}
              label={t(`prevention.plans.sections.${name}`)}
              text={plan[name]}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
