import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { PAY_CODE_FIELDS, PAY_FREQUENCIES } from '../../../constants/payroll';
import { useUpdatePaySettings } from '../../../hooks/timesheets';
import { useForm } from '../../../hooks/useForm';
import type { PaySettings } from '../../../services/timesheets';
import { buildOptions } from '../../../utils/options';
import { dateField } from '../../../utils/validation';
import { payCodeField } from '../payCodeField';

const settingsFormSchema = z.object({
  frequency: z.enum(PAY_FREQUENCIES),
  anchorDate: dateField,
  stationPayCode: payCodeField,
  onCallPayCode: payCodeField,
  trainingPayCode: payCodeField,
});

interface PaySettingsSheetProps {
  settings: PaySettings;
  onClose(): void;
}

export function PaySettingsSheet({ settings, onClose }: PaySettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdatePaySettings();
  const form = useForm({
    schema: settingsFormSchema,
    initialValues: settings,
    onSubmit: values => updateSettings.mutateAsync(values).then(onClose),
  });

  return (
    <FormSheet title={t('timesheets.settings.title')} form={form} onClose={onClose}>
      <ChoiceField
        name="frequency"
        label={t('timesheets.settings.frequency')}
        hint={t('timesheets.settings.frequencyHint')}
        options={buildOptions(PAY_FREQUENCIES, value => t(`timesheets.frequencies.${value}`))}
      />
      {['weekly', 'biweekly'].includes(form.values.frequency) && (
        <DateTimeField name="anchorDate" mode="date" label={t('timesheets.settings.anchorDate')} />
      )}
      {PAY_CODE_FIELDS.map(name => (
        <TextField
          key={name}
          name={name}
          label={t(`timesheets.settings.${name}`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
    </FormSheet>
  );
}
