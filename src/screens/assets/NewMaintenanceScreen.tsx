import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { DocumentField } from '../../components/forms/DocumentField';
import { FormSection } from '../../components/forms/FormSection';
import { NotesField } from '../../components/forms/NotesField';
import { TextField } from '../../components/forms/TextField';
import { useAsset } from '../../hooks/assets';
import { useCreateMaintenanceRecord } from '../../hooks/maintenance';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Asset } from '../../services/assets';
import { showToast } from '../../services/toast';
import { allowEmptyField, createNumberField, notesField } from '../../utils/validation';
import { ResolvedDeficienciesField } from '../inspections/components/ResolvedDeficienciesField';
import { createMaintenanceDateField, odometerField } from './assetForm';
import { OdometerField } from './components/OdometerField';

const recordFormSchema = z.object({
  scheduleId: allowEmptyField(z.string()),
  title: z.string().trim().max(120),
  odometerKm: odometerField,
  cost: allowEmptyField(createNumberField(z.number().min(0).max(10_000_000))),
  performedBy: z.string().trim().max(120),
  notes: notesField,
  documentKey: allowEmptyField(z.string()),
  resolvedDeficiencyIds: z.array(z.string()),
});

const BLANK_VALUES = {
  title: '',
  odometerKm: '',
  cost: '',
  performedBy: '',
  notes: '',
  documentKey: '',
  resolvedDeficiencyIds: [],
};

function MaintenanceForm({
  asset,
  scheduleId = '',
}: {
  asset: Asset;
  scheduleId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const createRecord = useCreateMaintenanceRecord();
  const workOptions = [
    ...asset.schedules.map(({ id, name }) => ({ value: id, label: name })),
    { value: '', label: t('assets.records.unscheduled') },
  ];
  const form = useForm({
    schema: recordFormSchema
      .extend({ date: createMaintenanceDateField(today) })
      .refine(values => values.scheduleId !== null || values.title !== '', {
        path: ['title'],
        error: t('common.validation.required'),
      }),
    initialValues: { ...BLANK_VALUES, scheduleId, date: today },
    onSubmit: async values => {
      const schedule = asset.schedules.find(({ id }) => id === values.scheduleId);
      await createRecord.mutateAsync({
        ...values,
        assetId: asset.id,
        title: schedule?.name ?? values.title,
      });
      showToast({ message: t('assets.records.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('assets.records.add')}
      subtitle={asset.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <FormSection title={t('assets.records.workSection')}>
        <ChoiceField name="scheduleId" label={t('assets.records.work')} options={workOptions} />
        {form.values.scheduleId === '' && (
          <TextField name="title" label={t('assets.records.titleField')} />
        )}
        <DateTimeField name="date" mode="date" label={t('assets.records.date')} />
        {asset.kind === 'vehicle' && (
          <OdometerField name="odometerKm" lastReading={asset.odometerKm} />
        )}
        <NotesField name="notes" label={t('assets.fields.notes')} isOptional />
      </FormSection>
      <ResolvedDeficienciesField targetType="asset" targetId={asset.id} />
      <FormSection title={t('assets.records.invoiceSection')}>
        <TextField name="performedBy" label={t('assets.records.performedBy')} isOptional />
        <TextField
          name="cost"
          label={t('assets.records.costField')}
          isOptional
          inputMode="decimal"
        />
        <DocumentField name="documentKey" label={t('assets.records.document')} isOptional />
      </FormSection>
    </FormScreen>
  );
}

export default function NewMaintenanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { assetId, scheduleId } = useRouteParams<'NewMaintenance'>();
  return (
    <QueryScreen title={t('assets.records.add')} query={useAsset(assetId)}>
      {asset => <MaintenanceForm asset={asset} scheduleId={scheduleId} />}
    </QueryScreen>
  );
}
