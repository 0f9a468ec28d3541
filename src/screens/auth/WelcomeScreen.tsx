import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { signOut } from '../../services/session';
import { useSessionStore } from '../../store/sessionStore';
import {
  NewDepartmentFields,
  useNewDepartmentForm,
} from '../departments/components/NewDepartmentForm';
import { AuthLayout } from './components/AuthLayout';

const INVITATION_POLL_INTERVAL_MS = 5000;

function CreateDepartmentStep({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useNewDepartmentForm();
  useHardwareBack(onBack);
  return (
    <AuthLayout title={t('departments.create')} introduction={t('departments.createMessage')}>
      <FormikProvider value={form}>
        <NewDepartmentFields />
        <SubmitButton form={form} label={t('departments.createSubmit')} />
      </FormikProvider>
      <Button variant="text" label={t('common.back')} onPress={onBack} />
    </AuthLayout>
  );
}

/** For an account without a membership: wait for an invitation, or create a department. */
export default function WelcomeScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const canCreateDepartment = useSessionStore(state => state.account?.canCreateDepartment);
  useAccountRefresh(isCreating ? undefined : INVITATION_POLL_INTERVAL_MS);

  if (isCreating) return <CreateDepartmentStep onBack={() => setIsCreating(false)} />;
  return (
    <AuthLayout
      title={t('departments.welcomeTitle')}
      introduction={t('departments.welcomeMessage')}
    >
      <CardList>
        <ListRow
          leading={<IconTile icon="email-fast-outline" tone="info" />}
          title={t('departments.waitingTitle')}
          subtitle={t('departments.waitingMessage', { email })}
        />
      </CardList>
      {canCreateDepartment && (
        <Button
          size="large"
          icon="plus"
          label={t('departments.create')}
          onPress={() => setIsCreating(true)}
        />
      )}
      <Button variant="text" label={t('auth.signOut')} onPress={() => void signOut()} />
    </AuthLayout>
  );
}
