import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../hooks/buildings';
import { useCreateResponsePlan } from '../../hooks/responsePlans';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Building } from '../../services/buildings';
import { showToast } from '../../services/toast';
import { addMonths } from '../../utils/calendarDate';
import { PlanFields } from './components/PlanFields';
import { linkBuilding, planFormSchema, toPlanFormValues } from './planForm';

const DEFAULT_REVIEW_MONTHS = 12;

function NewPlanForm({ building }: { building?: Building }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createPlan = useCreateResponsePlan();
  const reviewDate = addMonths(useToday(), DEFAULT_REVIEW_MONTHS);
  const blankValues = toPlanFormValues({ reviewDate });
  const form = useForm({
    schema: planFormSchema,
    initialValues: building ? linkBuilding(blankValues, building) : blankValues,
    onSubmit: async values => {
      const { id } = await createPlan.mutateAsync(values);
      showToast({ message: t('prevention.plans.added') });
      navigation.replace('ResponsePlan', { planId: id });
    },
  });

  return (
    <FormScreen title={t('prevention.plans.add')} form={form} submitLabel={t('common.save')}>
      <PlanFields />
    </FormScreen>
  );
}

function NewPlanForBuilding({ buildingId }: { buildingId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBuilding(buildingId);
  return (
    <QueryScreen title={t('prevention.plans.add')} query={query}>
      {building => <NewPlanForm building={building} />}
    </QueryScreen>
  );
}

export default function NewPlanScreen(): ReactNode {
  const buildingId = useRouteParams<'NewResponsePlan'>()?.buildingId;
  return buildingId ? <NewPlanForBuilding buildingId={buildingId} /> : <NewPlanForm />;
}
