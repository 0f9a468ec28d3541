import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { QueryView } from '../../../components/QueryView';
import { useShiftTemplates } from '../../../hooks/shiftTemplates';
import { useFormField } from '../../../hooks/useFormField';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Rotation } from '../../../services/rotations';
import { toggleValue } from '../../../utils/options';
import { compareCodeUnits } from '../../../utils/text';
import { formatTemplateDetails } from '../../shiftTemplates/templateText';
import { takesOneTemplate, type RotationFormValues } from '../rotationForm';
import { OptionList } from './OptionList';

export function TemplatesField({
  stationId,
  pattern,
}: Pick<Rotation, 'stationId' | 'pattern'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previousIdsRef = useRef<string[]>(null);
  const templatesQuery = useShiftTemplates();
  const {
    value: entries,
    error,
    setValue,
  } = useFormField<RotationFormValues['templates']>('templates');
  const templates = templatesQuery.data?.filter(template => template.stationId === stationId) ?? [];
  const selectedIds = entries.map(({ templateId }) => templateId);
  const isSingleChoice = takesOneTemplate(pattern);

  /** The entries stay in order of start time, which puts a day before its night. */
  function selectTemplate(pressedId: string): void {
    const ids = isSingleChoice ? [pressedId] : toggleValue(selectedIds, pressedId);
    setValue(
      templates
        .filter(({ id }) => ids.includes(id))
        .sort((first, second) => compareCodeUnits(first.startTime, second.startTime))
        .map(
          ({ id }) =>
            entries.find(entry => entry.templateId === id) ?? { templateId: id, dayIndexes: [] },
        ),
    );
  }

  function openTemplateForm(): void {
    previousIdsRef.current = templates.map(({ id }) => id);
    navigation.navigate('NewShiftTemplate', { stationId });
  }

  // Selects the template that the member has just added.
  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const added = previousIds && templates.find(({ id }) => !previousIds.includes(id));
    if (!added) return;
    previousIdsRef.current = null;
    selectTemplate(added.id);
  });

  return (
    <>
      <QueryView query={templatesQuery}>
        {() => (
          <OptionList
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={t(`rotations.patterns.${pattern}.templates`)}
            error={error}
            emptyMessage={t('shifts.templates.emptyTitle')}
            options={templates.map(template => ({
              value: template.id,
              label: template.name,
              description: formatTemplateDetails(template),
            }))}
            selectedValues={selectedIds}
            onPress={selectTemplate}
          />
        )}
      </QueryView>
      <Button
        variant="outlined"
        icon="plus"
        label={t('shifts.templates.add')}
        onPress={openTemplateForm}
      />
    </>
  );
}
