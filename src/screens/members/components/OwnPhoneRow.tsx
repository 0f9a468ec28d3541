import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useUpdateOwnPhone } from '../../../hooks/members';
import { useForm } from '../../../hooks/useForm';
import { memberFormSchema } from '../memberForm';

const phoneFormSchema = memberFormSchema.pick({ phone: true });

function OwnPhoneSheet({ phone, onClose }: { phone: string | null; onClose(): void }): ReactNode {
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

export function OwnPhoneRow({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="phone-outline" />}
        title={phone ?? t('members.profile.addPhone')}
        subtitle={t('members.fields.phone')}
        trailing={<Icon name="pencil-outline" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OwnPhoneSheet phone={phone} onClose={() => setIsEditing(false)} />}
    </>
  );
}
