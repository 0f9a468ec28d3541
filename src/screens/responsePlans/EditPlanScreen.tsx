import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResponsePlan, useUpdateResponsePlan } from '../../hooks/responsePlans';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { PlanFields } from './components/PlanFields';
import { planFormSchema, toPlanFormValues } from './planForm';

export default function EditPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useResponsePlan(useRouteParams<'EditResponsePlan'>().planId);
  const updatePlan = useUpdateResponsePlan();
  const title = t('prevention.plans.edit');
  return (
    <QueryScreen title={title} query={query}>
      {plan => (
        <EditRecordScreen
          title={title}
          subtitle={plan.title}
          record={plan}
          schema={planFormSchema}
          initialValues={toPlanFormValues(plan)}
          onSave={updatePlan.mutateAsync}
        >
          <PlanFields />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
