import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateShiftTemplate } from '../../hooks/shiftTemplates';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { ShiftFields } from '../shifts/components/ShiftFields';
import { DEFAULT_SHIFT_FIELDS } from '../shifts/shiftForm';
import { useDefaultStationId } from '../shifts/useDefaultStationId';
import { templateFormSchema } from './templateForm';

export default function NewShiftTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stationId = useDefaultStationId(useRouteParams<'NewShiftTemplate'>()?.stationId);
  const createTemplate = useCreateShiftTemplate();

  const form = useForm({
    schema: templateFormSchema,
    initialValues: { ...DEFAULT_SHIFT_FIELDS, name: '', stationId },
    onSubmit: async values => {
      await createTemplate.mutateAsync(values);
      showToast({ message: t('shifts.templates.added') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('shifts.templates.add')}
      form={form}
      submitLabel={t('shifts.templates.addSubmit')}
    >
      <ShiftFields isTemplate />
    </FormScreen>
  );
}
