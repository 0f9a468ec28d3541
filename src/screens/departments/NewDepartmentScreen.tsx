import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { FormScreen } from '../../layout/FormScreen';
import { NewDepartmentFields, useNewDepartmentForm } from './components/NewDepartmentForm';

export default function NewDepartmentScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewDepartmentForm();
  return (
    <FormScreen
      title={t('departments.create')}
      form={form}
      submitLabel={t('departments.createSubmit')}
    >
      <Text color="onSurfaceVariant">{t('departments.createMessage')}</Text>
      <NewDepartmentFields />
    </FormScreen>
  );
}
