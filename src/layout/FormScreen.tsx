import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { SubmitButton } from '../components/forms/SubmitButton';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { Form } from '../hooks/useForm';
import { useIsShortWindow } from '../hooks/useLayoutSize';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values> extends Omit<ScreenProps, 'footer' | 'addAction'> {
  /** Its `onSubmit` navigates away itself, while the discard question is suspended. */
  form: Form<Values>;
  submitLabel: string;
}

export function FormScreen<Values>({
  form,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactNode {
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const isShort = useIsShortWindow();
  const submitButton = <SubmitButton form={form} label={submitLabel} />;
  return (
    <FormikProvider value={form}>
      <Screen
        width="narrow"
        backIcon="close"
        canRefresh={false}
        {...screenProps}
        footer={!isShort && submitButton}
      >
        {children}
        {isShort && submitButton}
      </Screen>
    </FormikProvider>
  );
}
