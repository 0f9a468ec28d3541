import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { TimeRangeFields } from '../../../components/forms/TimeRangeFields';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useSaveTrainingSession } from '../../../hooks/trainingSessions';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { FormScreen } from '../../../layout/FormScreen';
import { useAppNavigation } from '../../../navigation/hooks';
import { showToast } from '../../../services/toast';
import { sessionFormSchema, toSessionFormValues, type InitialSession } from '../sessionForm';
import { CourseSelectField } from './CourseSelectField';

/** Edits `initial` if it has an id, and creates a session otherwise. */
export function SessionForm({
  title,
  initial,
}: {
  title: string;
  initial: InitialSession;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdministrator = useMembership().member.role === 'admin';
  const stationOptions = useManagedStationOptions();
  const saveSession = useSaveTrainingSession();
  const form = useForm({
    schema: sessionFormSchema,
    initialValues: toSessionFormValues(initial),
    onSubmit: async values => {
      const { id } = await saveSession.mutateAsync({ ...values, id: initial.id });
      showToast({ message: t('training.sessions.saved') });
      navigation.popTo('TrainingSession', { sessionId: id });
    },
  });

  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')}>
      <FormSection title={t('training.sessions.one')}>
        <CourseSelectField />
        <SelectField
          name="stationId"
          label={t('common.station')}
          options={
            isAdministrator
              ? [{ value: '', label: t('common.allStations') }, ...stationOptions]
              : stationOptions
          }
        />
        <TimeRangeFields />
      </FormSection>
      <FormSection title={t('training.sessions.details')}>
        <TextField name="location" label={t('training.fields.location')} isOptional />
        <TextField
          name="instructor"
          label={t('training.fields.instructor')}
          isOptional
          autoCapitalize="words"
        />
        <NotesField name="notes" label={t('training.fields.notes')} isOptional />
      </FormSection>
    </FormScreen>
  );
}
