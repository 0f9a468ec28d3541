import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePpeItem, useUpdatePpeItem } from '../../hooks/ppe';
import { useToday } from '../../hooks/useDepartmentTime';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { ItemFields } from './components/ItemFields';
import { createItemFormSchema, toItemFormValues } from './itemForm';
import { getItemName } from './itemStatus';

export default function EditPpeItemScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const itemQuery = usePpeItem(useRouteParams<'EditPpeItem'>().itemId);
  const updateItem = useUpdatePpeItem();
  const title = t('ppe.editTitle');

  return (
    <QueryScreen title={title} query={itemQuery}>
      {item => (
        <EditRecordScreen
          title={title}
          subtitle={getItemName(item)}
          record={item}
          schema={createItemFormSchema(today)}
          initialValues={toItemFormValues(item)}
          onSave={updateItem.mutateAsync}
        >
          <ItemFields />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
