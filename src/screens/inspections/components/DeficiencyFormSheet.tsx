import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { TextField } from '../../../components/forms/TextField';
import { useUpdateDeficiency } from '../../../hooks/deficiencies';
import { useForm } from '../../../hooks/useForm';
import { showToast } from '../../../services/toast';
import { buildOptions } from '../../../utils/options';
import { allowEmptyField, dateField, notesField } from '../../../utils/validation';
import { getDeficiencyTitle } from '../inspectionText';
import { DeficiencyLinks, type DeficiencySheetProps } from './DeficiencyLinks';
import { DeficiencySummary } from './DeficiencySummary';

const STATUSES = ['open', 'resolved'] as const;

const deficiencyFormSchema = z.object({
  status: z.enum(STATUSES),
  description: notesField,
  resolution: notesField,
  codeReference: z.string().trim().max(120),
  deadline: allowEmptyField(dateField),
});

export function DeficiencyFormSheet(props: DeficiencySheetProps): ReactNode {
  const { deficiency, onClose } = props;
  const { t } = useTranslation();
  const updateDeficiency = useUpdateDeficiency();
  const { id, status, description, resolution, codeReference, deadline } = deficiency;
  const form = useForm({
    schema: deficiencyFormSchema,
    initialValues: { status, description, resolution, codeReference, deadline: deadline ?? '' },
    onSubmit: async changes => {
      await updateDeficiency.mutateAsync({ ...changes, id });
      onClose();
      showToast({ message: t('common.saved') });
    },
  });

  return (
    <FormSheet title={getDeficiencyTitle(deficiency)} form={form} onClose={onClose}>
      <DeficiencySummary deficiency={deficiency} hidesDescription={form.values.status === 'open'} />
      <ChoiceField
        name="status"
        label={t('inspections.fields.status')}
        options={buildOptions(STATUSES, value => t(`inspections.deficiencies.statuses.${value}`))}
      />
      {form.values.status === 'resolved' ? (
        <NotesField name="resolution" label={t('inspections.fields.resolution')} isOptional />
      ) : (
        <>
          <NotesField name="description" label={t('inspections.fields.description')} isOptional />
          <DateTimeField
            name="deadline"
            mode="date"
            label={t('inspections.fields.deadline')}
            isOptional
          />
          {deficiency.targetType === 'building' && (
            <TextField
              name="codeReference"
              label={t('inspections.fields.codeReference')}
              isOptional
            />
          )}
        </>
      )}
      <DeficiencyLinks {...props} />
    </FormSheet>
  );
}
