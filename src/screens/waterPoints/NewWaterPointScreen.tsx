import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useCreateWaterPoint } from '../../hooks/waterPoints';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { WaterPointFields } from './components/WaterPointFields';
import { toWaterPointFormValues, waterPointFormSchema } from './waterPointForm';

export default function NewWaterPointScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createWaterPoint = useCreateWaterPoint();
  const form = useForm({
    schema: waterPointFormSchema,
    initialValues: toWaterPointFormValues({}),
    onSubmit: async values => {
      const { id } = await createWaterPoint.mutateAsync(values);
      showToast({ message: t('waterPoints.added') });
      navigation.replace('WaterPoint', { waterPointId: id });
    },
  });

  return (
    <FormScreen title={t('waterPoints.add')} form={form} submitLabel={t('common.save')}>
      <WaterPointFields />
    </FormScreen>
  );
}
