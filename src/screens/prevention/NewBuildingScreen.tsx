import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBuilding } from '../../hooks/buildings';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { buildingFormSchema, toBuildingFormValues } from './buildingForm';
import { BuildingFields } from './components/BuildingFields';

export default function NewBuildingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createBuilding = useCreateBuilding();
  const form = useForm({
    schema: buildingFormSchema,
    initialValues: toBuildingFormValues({}),
    onSubmit: async values => {
      const { id } = await createBuilding.mutateAsync(values);
      showToast({ message: t('prevention.buildings.added') });
      navigation.replace('Building', { buildingId: id });
    },
  });

  return (
    <FormScreen title={t('prevention.buildings.add')} form={form} submitLabel={t('common.save')}>
      <BuildingFields />
    </FormScreen>
  );
}
