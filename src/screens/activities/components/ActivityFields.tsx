import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { StationField } from '../../../components/forms/StationField';
import { TextField } from '../../../components/forms/TextField';
import { TimeRangeFields } from '../../../components/forms/TimeRangeFields';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useActivityTypes } from '../../../hooks/activities';
import { useFormField } from '../../../hooks/useFormField';
import { formatMinimum } from '../activityText';

export function ActivityFields(): ReactNode {
  const { t } = useTranslation();
  const typesQuery = useActivityTypes();
  const { value: typeId } = useFormField<string>('typeId');

  return (
    <FormSection title={t('activities.one')}>
      <QueryView query={typesQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {types => (
          <SelectField
            name="typeId"
            label={t('activities.type')}
            options={types
              .filter(type => !type.archived || type.id === typeId)
              .map(type => ({
                value: type.id,
                label: type.name,
                description: formatMinimum(type),
              }))}
          />
        )}
      </QueryView>
      <TextField
        name="number"
        label={t('activities.number')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <StationField />
      <TimeRangeFields />
      <NotesField name="notes" label={t('activities.notes')} isOptional />
    </FormSection>
  );
}
