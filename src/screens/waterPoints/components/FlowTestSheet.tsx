import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { TextField } from '../../../components/forms/TextField';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useCreateFlowTest } from '../../../hooks/waterPoints';
import {
  allowEmptyField,
  createNumberField,
  dateField,
  notesField,
} from '../../../utils/validation';
import { flowField } from '../waterPointForm';

const pressureField = allowEmptyField(createNumberField(z.int().min(0).max(5000)));
const flowTestSchema = z.object({
  flowLpm: flowField,
  staticPressureKpa: pressureField,
  residualPressureKpa: pressureField,
  notes: notesField,
});

export function FlowTestSheet({
  waterPointId,
  onClose,
}: {
  waterPointId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const createFlowTest = useCreateFlowTest(waterPointId);
  const form = useForm({
    schema: flowTestSchema.extend({
      date: dateField.refine(date => date <= today, t('waterPoints.flowTests.dateInFuture')),
    }),
    initialValues: {
      date: today,
      flowLpm: '',
      staticPressureKpa: '',
      residualPressureKpa: '',
      notes: '',
    },
    onSubmit: async values => {
      await createFlowTest.mutateAsync(values);
      onClose();
    },
  });

  return (
    <FormSheet title={t('waterPoints.flowTests.add')} form={form} onClose={onClose}>
      <DateTimeField name="date" mode="date" label={t('waterPoints.flowTests.date')} />
      <TextField name="flowLpm" label={t('waterPoints.fields.flowInput')} inputMode="decimal" />
      <TextField
        name="staticPressureKpa"
        label={t('waterPoints.flowTests.staticPressure')}
        isOptional
        inputMode="numeric"
      />
      <TextField
        name="residualPressureKpa"
        label={t('waterPoints.flowTests.residualPressure')}
        isOptional
        inputMode="numeric"
      />
      <NotesField name="notes" label={t('prevention.fields.notes')} isOptional />
    </FormSheet>
  );
}
