import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useSaveActivityType } from '../../../hooks/activities';
import { useForm } from '../../../hooks/useForm';
import type { ActivityType } from '../../../services/activities';
import { formatNumberInput } from '../../../utils/numberFormat';
import { createNumberField, nameField } from '../../../utils/validation';
import { payCodeField } from '../../timesheets/payCodeField';

const typeFormSchema = z
  .object({
    name: nameField,
    payCode: payCodeField,
    minimumHours: createNumberField(z.number().min(0).max(24)),
    isIncident: z.boolean(),
    archived: z.boolean(),
  })
  .transform(({ minimumHours, ...fields }) => ({
    ...fields,
    minimumMinutes: Math.round(minimumHours * 60),
  }));

interface ActivityTypeSheetProps {
  /** Empty for a new type. */
  type: Partial<ActivityType>;
  onClose(): void;
}

export function ActivityTypeSheet({ type, onClose }: ActivityTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveType = useSaveActivityType();
  const form = useForm({
    schema: typeFormSchema,
    initialValues: {
      name: type.name ?? '',
      payCode: type.payCode ?? '',
      minimumHours: formatNumberInput((type.minimumMinutes ?? 0) / 60),
      isIncident: type.isIncident ?? false,
      archived: type.archived ?? false,
    },
    onSubmit: values => saveType.mutateAsync({ ...values, id: type.id }).then(onClose),
  });

  return (
    <FormSheet
      title={t(type.id ? 'activities.types.edit' : 'activities.types.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('administration.name')} />
      <TextField
        name="payCode"
        label={t('activities.types.payCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="minimumHours"
        label={t('activities.types.minimumHours')}
        hint={t('activities.types.minimumHint')}
        inputMode="decimal"
      />
      <SwitchField
        name="isIncident"
        label={t('activities.types.isIncident')}
        hint={t('activities.types.isIncidentHint')}
      />
      {type.id !== undefined && (
        <SwitchField
          name="archived"
          label={t('activities.types.archived')}
          hint={t('activities.types.archivedHint')}
        />
      )}
    </FormSheet>
  );
}
