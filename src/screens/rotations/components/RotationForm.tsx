import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveRotation } from '../../../hooks/rotations';
import { useForm } from '../../../hooks/useForm';
import { FormScreen } from '../../../layout/FormScreen';
import { useAppNavigation } from '../../../navigation/hooks';
import { PATTERNS, rotationFormSchema, type RotationFormValues } from '../rotationForm';
import { CycleFields } from './CycleFields';
import { OptionList } from './OptionList';
import { TeamsField } from './TeamsField';
import { TemplatesField } from './TemplatesField';

interface RotationFormProps {
  /** Undefined for a new rotation. */
  id?: string;
  stationId: string;
  initialValues: RotationFormValues;
  /** Shown above the fields. */
  children: ReactNode;
}

export function RotationForm({
  id,
  stationId,
  initialValues,
  children,
}: RotationFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveRotation = useSaveRotation();
  const form = useForm({
    schema: rotationFormSchema,
    initialValues,
    onSubmit: async input => {
      await saveRotation.mutateAsync({ ...input, id });
      navigation.goBack();
    },
  });
  const { pattern } = form.values;

  return (
    <FormScreen
      title={t(id ? 'rotations.edit.rotations' : 'rotations.add.rotations')}
      form={form}
      submitLabel={t('common.save')}
    >
      {children}
      <OptionList
        role="radio"
        label={t('rotations.fields.pattern')}
        options={PATTERNS.map(value => ({
          value,
          label: t(`rotations.patterns.${value}.name`),
          description: t(`rotations.patterns.${value}.description`),
        }))}
        selectedValues={[pattern]}
        onPress={value => void form.setFieldValue('pattern', value)}
      />
      <TemplatesField stationId={stationId} pattern={pattern} />
      {pattern !== 'weekly' && <TeamsField stationId={stationId} />}
      <CycleFields values={form.values} />
    </FormScreen>
  );
}
