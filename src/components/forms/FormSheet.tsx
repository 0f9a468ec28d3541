import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import type { Form } from '../../hooks/useForm';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values> {
  title: string;
  /** Its `onSubmit` calls `onClose` itself. */
  form: Form<Values>;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** A form of a few fields. Longer ones use FormScreen. */
export function FormSheet<Values>({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();

  async function requestClose(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label={submitLabel ?? t('common.save')} />}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
    </Sheet>
  );
}
