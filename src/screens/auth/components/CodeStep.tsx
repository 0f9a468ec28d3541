import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { FONTS } from '../../../constants/typography';
import { useForm } from '../../../hooks/useForm';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { i18n } from '../../../i18n';
import { requestSignInCode, signIn } from '../../../services/session';
import { showToast } from '../../../services/toast';
import { AuthLayout } from './AuthLayout';

const CODE_LENGTH = 6;

const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, { error: () => i18n.t('auth.codeInvalid') }),
});

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => signIn(email, code),
  });
  const resendCode = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: () => showToast({ message: t('auth.codeResent') }),
  });
  useHardwareBack(onBack);

  async function changeCode(text: string): Promise<void> {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    await form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH) await form.submitForm();
  }

  return (
    <AuthLayout title={t('auth.codeTitle')} introduction={t('auth.codeIntroduction', { email })}>
      <FormikProvider value={form}>
        <TextField
          name="code"
          label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
          onChangeText={text => void changeCode(text)}
        />
        <SubmitButton form={form} label={t('auth.signIn')} />
      </FormikProvider>
      <Button
        variant="outlined"
        label={t('auth.resendCode')}
        isBusy={resendCode.isPending}
        onPress={() => resendCode.mutate(email)}
      />
      <Button variant="text" label={t('auth.changeEmail')} onPress={onBack} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semiBold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
