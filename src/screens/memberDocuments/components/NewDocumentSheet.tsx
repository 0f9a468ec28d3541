import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DocumentField } from '../../../components/forms/DocumentField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useCreateMemberDocument } from '../../../hooks/memberDocuments';
import { useForm } from '../../../hooks/useForm';
import { showToast } from '../../../services/toast';
import { nameField } from '../../../utils/validation';

const documentFormSchema = z.object({ title: nameField, documentKey: z.string().min(1) });

export function NewDocumentSheet({
  memberId,
  onClose,
}: {
  memberId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const createDocument = useCreateMemberDocument();
  const form = useForm({
    schema: documentFormSchema,
    initialValues: { title: '', documentKey: '' },
    onSubmit: async values => {
      await createDocument.mutateAsync({ ...values, memberId });
      onClose();
      showToast({ message: t('media.documents.added') });
    },
  });
  return (
    <FormSheet title={t('media.documents.add')} form={form} onClose={onClose}>
      <TextField name="title" label={t('media.documents.titleField')} />
      <DocumentField
        name="documentKey"
        label={t('media.file')}
        hint={t('media.documents.privacy')}
      />
    </FormSheet>
  );
}
