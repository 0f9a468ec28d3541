import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useResponsePlans } from '../../../hooks/responsePlans';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { PlanRow } from '../../responsePlans/components/PlanRow';

export function BuildingPlans({ buildingId }: { buildingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const query = useResponsePlans(plan =>
    [plan.buildingId, ...plan.linkedBuildingIds].includes(buildingId),
  );
  return (
    <Section title={t('prevention.plans.title')}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {plans => (
          <CardList>
            {plans.map(plan => (
              <PlanRow key={plan.id} plan={plan} />
            ))}
            {plans.length === 0 && (
              <ListRow
                leading={<IconTile icon="floor-plan" />}
                title={t(canEdit ? 'prevention.plans.add' : 'prevention.plans.emptyTitle')}
                onPress={
                  canEdit ? () => navigation.navigate('NewResponsePlan', { buildingId }) : undefined
                }
              />
            )}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
