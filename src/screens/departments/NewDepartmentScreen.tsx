import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { EmptyState } from '../../components/EmptyState';
import { FormSection } from '../../components/forms/FormSection';
import { FormScreen } from '../../layout/FormScreen';
import { Screen } from '../../layout/Screen';
import { useSessionStore } from '../../store/sessionStore';
import { NewDepartmentFields, useNewDepartmentForm } from './components/NewDepartmentForm';

export default function NewDepartmentScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewDepartmentForm();
  const canCreateDepartment = useSessionStore(state => state.account?.canCreateDepartment);
  if (!canCreateDepartment) {
    return (
      <Screen title={t('departments.create')} width="narrow">
        <EmptyState
          icon="lock-outline"
          title={t('departments.closedTitle')}
          message={t('departments.closedMessage')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('departments.create')}
      form={form}
      submitLabel={t('departments.createSubmit')}
    >
      <Text color="onSurfaceVariant">{t('departments.createMessage')}</Text>
      <FormSection title={t('administration.department.identity')}>
        <NewDepartmentFields />
      </FormSection>
    </FormScreen>
  );
}
