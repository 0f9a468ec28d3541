import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/common/FactRow';
import type { ResponsePlan } from '../../../services/responsePlans';
import { formatShortDate } from '../../../utils/dateFormat';
import { RiskBadge } from '../../prevention/components/RiskBadge';
import { SummaryCard } from '../../prevention/components/SummaryCard';
import { PrintPlanButton } from './PrintPlanButton';
import { ReviewBadge } from './ReviewBadge';

export function PlanSummary({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const { reviewDate } = plan;
  return (
    <SummaryCard
      badges={
        <>
          <RiskBadge riskLevel={plan.building.riskLevel} />
          {plan.reviewOverdue && <ReviewBadge />}
        </>
      }
    >
      <FactRow
        facts={[
          {
            label: t('prevention.plans.updatedAt'),
            value: formatShortDate(plan.updatedAt),
          },
          reviewDate !== null && {
            label: t('prevention.plans.reviewDate'),
            value: formatShortDate(reviewDate),
          },
        ]}
      />
      <PrintPlanButton plan={plan} />
    </SummaryCard>
  );
}
