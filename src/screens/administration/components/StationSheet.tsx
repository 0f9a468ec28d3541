import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useSaveStation } from '../../../hooks/stations';
import { useForm } from '../../../hooks/useForm';
import type { Station } from '../../../services/stations';
import { nameField } from '../../../utils/validation';

const stationFormSchema = z.object({
  name: nameField,
  address: z.string().trim().max(200),
  archived: z.boolean(),
});

interface StationSheetProps {
  /** Empty for a new station. */
  station: Partial<Station>;
  onClose(): void;
}

export function StationSheet({ station, onClose }: StationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, name = '', address = '', archived = false } = station;
  const saveStation = useSaveStation();
  const form = useForm({
    schema: stationFormSchema,
    initialValues: { name, address, archived },
    onSubmit: values => saveStation.mutateAsync({ ...values, id }).then(onClose),
  });

  return (
    <FormSheet
      title={t(id ? 'administration.stations.edit' : 'administration.stations.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('administration.name')} />
      <TextField name="address" label={t('administration.stations.address')} isOptional />
      {id !== undefined && (
        <SwitchField
          name="archived"
          label={t('administration.archived')}
          hint={t('administration.stations.archivedHint')}
        />
      )}
    </FormSheet>
  );
}
