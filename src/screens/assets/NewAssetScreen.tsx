import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSection } from '../../components/forms/FormSection';
import { StationField } from '../../components/forms/StationField';
import { TextField } from '../../components/forms/TextField';
import { useCreateAsset } from '../../hooks/assets';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { canManageStation } from '../../utils/permissions';
import { allowEmptyField } from '../../utils/validation';
import {
  assetFormSchema,
  createMaintenanceDateField,
  intervalField,
  toAssetFormValues,
} from './assetForm';
import { AssetFields } from './components/AssetFields';

export default function NewAssetScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { member } = useMembership();
  const { stationId } = useStationFilter();
  const createAsset = useCreateAsset();
  const defaultStationId =
    stationId && canManageStation(member, stationId) ? stationId : member.stationIds[0];

  const form = useForm({
    schema: assetFormSchema
      .extend({
        stationId: z.string().min(1),
        maintenanceIntervalDays: allowEmptyField(intervalField),
        lastMaintenance: allowEmptyField(createMaintenanceDateField(today)),
      })
      .refine(
        values => values.lastMaintenance === null || values.maintenanceIntervalDays !== null,
        {
          path: ['maintenanceIntervalDays'],
          error: t('assets.schedules.intervalRequired'),
        },
      ),
    initialValues: {
      ...toAssetFormValues({}),
      stationId: defaultStationId ?? '',
      maintenanceIntervalDays: '',
      lastMaintenance: '',
    },
    onSubmit: async values => {
      const { id, name } = await createAsset.mutateAsync(values);
      showToast({ message: t('assets.added', { name }) });
      navigation.replace('Asset', { assetId: id });
    },
  });

  return (
    <FormScreen
      title={t(`assets.newTitles.${form.values.kind}`)}
      form={form}
      submitLabel={t('common.save')}
    >
      <AssetFields>
        <FormSection title={t('assets.sections.tracking')}>
          <StationField />
          <TextField
            name="maintenanceIntervalDays"
            label={t('assets.schedules.interval')}
            hint={t(`assets.schedules.intervalHints.${form.values.kind}`)}
            isOptional
            inputMode="numeric"
          />
          <DateTimeField
            name="lastMaintenance"
            mode="date"
            label={t('assets.schedules.lastMaintenance')}
            isOptional
          />
        </FormSection>
      </AssetFields>
    </FormScreen>
  );
}
