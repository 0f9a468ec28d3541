import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { StationField } from '../../../components/forms/StationField';
import { useSaveRotation } from '../../../hooks/rotations';
import { useForm } from '../../../hooks/useForm';
import { FormScreen } from '../../../layout/FormScreen';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Rotation } from '../../../services/rotations';
import { showToast } from '../../../services/toast';
import {
  PATTERNS,
  rotationFormSchema,
  takesOneTemplate,
  type RotationFormValues,
} from '../rotationForm';
import { CycleFields } from './CycleFields';
import { OptionList } from './OptionList';
import { TeamsField } from './TeamsField';
import { TemplatesField } from './TemplatesField';

interface RotationFormProps {
  /** Undefined for a new rotation. */
  id?: string;
  initialValues: RotationFormValues;
}

export function RotationForm({ id, initialValues }: RotationFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveRotation = useSaveRotation();
  const form = useForm({
    schema: rotationFormSchema,
    initialValues,
    onSubmit: async input => {
      await saveRotation.mutateAsync({ ...input, id });
      showToast({ message: t(id ? 'common.saved' : 'rotations.added') });
      navigation.goBack();
    },
  });
  const { values } = form;

  function selectStation(stationId: string): void {
    void form.setValues({ ...values, stationId, templates: [], teams: [] });
  }

  function selectPattern(pattern: Rotation['pattern']): void {
    const templates = takesOneTemplate(pattern) ? values.templates.slice(0, 1) : values.templates;
    void form.setValues({ ...values, pattern, templates });
  }

  return (
    <FormScreen
      title={t(id ? 'rotations.edit.rotations' : 'rotations.add.rotations')}
      form={form}
      submitLabel={t('common.save')}
    >
      {id ? (
        <Notice tone="info" message={t('rotations.editNotice')} />
      ) : (
        <StationField onChange={selectStation} />
      )}
      <OptionList
        role="radio"
        label={t('rotations.fields.pattern')}
        options={PATTERNS.map(value => ({
          value,
          label: t(`rotations.patterns.${value}.name`),
          description: t(`rotations.patterns.${value}.description`),
        }))}
        selectedValues={[values.pattern]}
        onPress={selectPattern}
      />
      <TemplatesField stationId={values.stationId} pattern={values.pattern} />
      {values.pattern !== 'weekly' && <TeamsField stationId={values.stationId} />}
      <CycleFields values={values} />
    </FormScreen>
  );
}
