import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '../../../components/common/Text';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { useUpdateAsset } from '../../../hooks/assets';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useForm } from '../../../hooks/useForm';
import type { Asset, AssetEvent, AssetUpdate } from '../../../services/assets';
import { showToast } from '../../../services/toast';
import { notesField } from '../../../utils/validation';
import { ResolvedDeficienciesField } from '../../inspections/components/ResolvedDeficienciesField';

export type AssetChange = AssetEvent['type'];

const FIELDS_BY_CHANGE: Record<AssetChange, Partial<AssetUpdate>> = {
  in_service: { status: 'in_service' },
  out_of_service: { status: 'out_of_service' },
  archived: { archived: true },
  restored: { archived: false },
  transferred: {},
};

interface AssetChangeSheetProps {
  asset: Asset;
  change: AssetChange;
  onClose(): void;
}

/** Confirms a change of status, station or archiving, with its reason. */
export function AssetChangeSheet({ asset, change, onClose }: AssetChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateAsset = useUpdateAsset();
  const otherStations = useManagedStationOptions().filter(({ value }) => value !== asset.stationId);
  const isTransfer = change === 'transferred';
  const form = useForm({
    schema: z.object({
      stationId: isTransfer ? z.string().min(1) : z.string(),
      reason: notesField,
      resolvedDeficiencyIds: z.array(z.string()),
    }),
    initialValues: { stationId: '', reason: '', resolvedDeficiencyIds: [] },
    onSubmit: async ({ stationId, ...values }) => {
      await updateAsset.mutateAsync({
        ...values,
        ...FIELDS_BY_CHANGE[change],
        id: asset.id,
        stationId: stationId || undefined,
      });
      onClose();
      showToast({ message: t('common.saved') });
    },
  });

  const actionLabel = t(`assets.changes.${change}.action`);
  return (
    <FormSheet title={asset.name} form={form} submitLabel={actionLabel} onClose={onClose}>
      <Text>{t(`assets.changes.${change}.consequence`)}</Text>
      {isTransfer && (
        <SelectField
          name="stationId"
          label={t('assets.fields.newStation')}
          options={otherStations}
        />
      )}
      {change === 'in_service' && (
        <ResolvedDeficienciesField targetType="asset" targetId={asset.id} />
      )}
      <NotesField
        name="reason"
        label={t(
          change === 'in_service' ? 'inspections.fields.resolution' : 'assets.fields.reason',
        )}
        isOptional
      />
    </FormSheet>
  );
}
