import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useForm } from '../hooks/useForm';
import { FormScreen } from './FormScreen';
import { useAppNavigation } from '../navigation/hooks';
import { showToast } from '../services/toast';

interface VersionedRecord {
  id: string;
  version: number;
}

interface EditRecordScreenProps<Values, Output> {
  title: string;
  subtitle: string;
  record: VersionedRecord;
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSave(changes: NoInfer<Output> & VersionedRecord): Promise<unknown>;
  children: ReactNode;
}

/** Saves against the version that the form opened with, although `record` follows live updates. */
export function EditRecordScreen<Values extends object, Output>({
  record,
  schema,
  initialValues,
  onSave,
  ...screenProps
}: EditRecordScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [version] = useState(record.version);
  const form = useForm({
    schema,
    initialValues,
    onSubmit: async values => {
      await onSave({ ...values, id: record.id, version });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });
  return <FormScreen {...screenProps} form={form} submitLabel={t('common.save')} />;
}
