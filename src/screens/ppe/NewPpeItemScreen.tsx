import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PPE_TYPES } from '../../constants/ppe';
import { useCreatePpeItem } from '../../hooks/ppe';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { ItemFields } from './components/ItemFields';
import { createItemFormSchema, toItemFormValues } from './itemForm';

export default function NewPpeItemScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'NewPpeItem'>();
  const { member: viewer } = useMembership();
  const createItem = useCreatePpeItem();
  const form = useForm({
    schema: createItemFormSchema(useToday()),
    initialValues: toItemFormValues({
      type: PPE_TYPES.find(type => type === params?.type),
      memberId: params?.memberId,
      stationId: viewer.stationIds[0],
    }),
    onSubmit: async values => {
      const { id } = await createItem.mutateAsync(values);
      showToast({ message: t('ppe.added') });
      if (params?.memberId) navigation.goBack();
      else navigation.replace('PpeItem', { itemId: id });
    },
  });

  return (
    <FormScreen title={t('ppe.add')} form={form} submitLabel={t('common.save')}>
      <ItemFields isNew />
    </FormScreen>
  );
}
