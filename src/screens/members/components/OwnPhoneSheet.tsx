import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useUpdateOwnPhone } from '../../../hooks/members';
import { useForm } from '../../../hooks/useForm';
import { memberFormSchema } from '../memberForm';

const phoneFormSchema = memberFormSchema.pick({ phone: true });

export function OwnPhoneSheet({
  phone,
  onClose,
}: {
  phone: string | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const updatePhone = useUpdateOwnPhone();
  const form = useForm({
    schema: phoneFormSchema,
    initialValues: { phone: phone ?? '' },
    onSubmit: values => updatePhone.mutateAsync(values.phone).then(onClose),
  });
  return (
    <FormSheet title={t('members.profile.editPhone')} form={form} onClose={onClose}>
      <TextField
        name="phone"
        label={t('members.fields.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
