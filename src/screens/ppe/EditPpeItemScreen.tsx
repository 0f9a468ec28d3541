import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePpeItem, useUpdatePpeItem } from '../../hooks/ppe';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { PpeItem } from '../../services/ppe';
import { showToast } from '../../services/toast';
import { ItemFields } from './components/ItemFields';
import { createItemFormSchema, toItemFormValues } from './itemForm';
import { getItemName } from './itemStatus';

function EditItemForm({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateItem = useUpdatePpeItem();
  const [openedVersion] = useState(item.version);
  const form = useForm({
    schema: createItemFormSchema(useToday()),
    initialValues: toItemFormValues(item),
    onSubmit: async values => {
      await updateItem.mutateAsync({ ...values, id: item.id, version: openedVersion });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('ppe.editTitle')}
      subtitle={getItemName(item)}
      form={form}
      submitLabel={t('common.save')}
    >
      <ItemFields />
    </FormScreen>
  );
}

export default function EditPpeItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemId } = useRouteParams<'EditPpeItem'>();
  return (
    <QueryScreen title={t('ppe.editTitle')} query={usePpeItem(itemId)}>
      {item => <EditItemForm item={item} />}
    </QueryScreen>
  );
}
