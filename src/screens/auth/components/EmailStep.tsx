import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { EMAIL_INPUT_PROPS, TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../hooks/useForm';
import { i18n } from '../../../i18n';
import { getPlatform } from '../../../platform';
import { requestSignInCode } from '../../../services/session';
import { getServerUrl, useSessionStore } from '../../../store/sessionStore';
import { parseServerUrl } from '../../../utils/serverUrl';
import { emailField } from '../../../utils/validation';
import { AuthLayout } from './AuthLayout';

const emailFormSchema = z.object({
  email: emailField,
  serverUrl: z
    .string()
    .transform(parseServerUrl)
    .pipe(z.string({ error: () => i18n.t('auth.serverUrlInvalid') })),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { canChangeServer, defaultServerUrl, SignInFooter } = getPlatform();
  const form = useForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail, serverUrl: getServerUrl() },
    onSubmit: async ({ email, serverUrl }) => {
      useSessionStore.setState({
        customServerUrl: serverUrl === defaultServerUrl ? null : serverUrl,
      });
      await requestSignInCode(email);
      onCodeSent(email);
    },
  });

  return (
    <AuthLayout title={t('auth.title')} introduction={t('auth.emailIntroduction')}>
      <FormikProvider value={form}>
        <TextField
          name="email"
          label={t('auth.email')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => void form.submitForm()}
        />
        {canChangeServer && (
          <TextField
            name="serverUrl"
            label={t('auth.serverUrl')}
            hint={t('auth.serverUrlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <SubmitButton form={form} label={t('auth.sendCode')} />
      </FormikProvider>
      {SignInFooter && <SignInFooter />}
    </AuthLayout>
  );
}
