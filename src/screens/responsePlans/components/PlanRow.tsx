import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ResponsePlan } from '../../../services/responsePlans';
import { joinDetails } from '../../../utils/text';
import { ReviewBadge } from './ReviewBadge';

export function PlanRow({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasHazards = plan.hazards !== '';
  return (
    <ListRow
      leading={
        hasHazards ? (
          <IconTile icon="alert-rhombus-outline" tone="error" />
        ) : (
          <IconTile icon="floor-plan" />
        )
      }
      title={plan.title}
      subtitle={joinDetails(
        plan.building.address,
        hasHazards && t('prevention.plans.sections.hazards'),
      )}
      hasLongText
      trailing={plan.reviewOverdue && <ReviewBadge />}
      onPress={() => navigation.navigate('ResponsePlan', { planId: plan.id })}
    />
  );
}
