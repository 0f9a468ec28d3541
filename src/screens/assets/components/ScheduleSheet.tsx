import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/Chip';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useDeleteSchedule, useSaveSchedule } from '../../../hooks/maintenance';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import type { Asset } from '../../../services/assets';
import type { MaintenanceSchedule } from '../../../services/maintenance';
import { confirmAction } from '../../../store/confirmationStore';
import { buildOptions } from '../../../utils/options';
import { allowEmptyField, nameField } from '../../../utils/validation';
import { createMaintenanceDateField, intervalField } from '../assetForm';
import {
  getSuggestedName,
  listSuggestions,
  SUGGESTED_INTERVAL_DAYS,
  type Suggestion,
} from '../scheduleSuggestions';

interface ScheduleSheetProps {
  asset: Asset;
  /** Undefined for a new schedule. */
  schedule: MaintenanceSchedule | undefined;
  onClose(): void;
}

export function ScheduleSheet({ asset, schedule, onClose }: ScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const saveSchedule = useSaveSchedule();
  const deleteSchedule = useDeleteSchedule();
  const suggestions = schedule ? [] : listSuggestions(asset);
  const form = useForm({
    schema: z.object({
      name: nameField,
      intervalDays: intervalField,
      lastMaintenance: allowEmptyField(createMaintenanceDateField(today)),
    }),
    initialValues: {
      name: schedule?.name ?? '',
      intervalDays: schedule?.intervalDays.toString() ?? '',
      lastMaintenance: schedule?.lastMaintenance ?? '',
    },
    onSubmit: async values => {
      await saveSchedule.mutateAsync({ ...values, assetId: asset.id, id: schedule?.id });
      onClose();
    },
  });

  function applySuggestion(suggestion: Suggestion): void {
    const intervalDays = String(SUGGESTED_INTERVAL_DAYS[suggestion]);
    void form.setValues({ ...form.values, name: getSuggestedName(suggestion), intervalDays });
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('assets.schedules.deleteTitle'),
      message: t('assets.schedules.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteSchedule.mutate(id, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(schedule ? 'assets.schedules.editTitle' : 'assets.schedules.newTitle')}
      form={form}
      onClose={onClose}
    >
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('assets.schedules.suggestionsLabel')}
          options={buildOptions(suggestions, getSuggestedName)}
          selectedValues={suggestions.filter(
            suggestion => getSuggestedName(suggestion) === form.values.name,
          )}
          onPress={applySuggestion}
        />
      )}
      <TextField name="name" label={t('assets.fields.name')} />
      <TextField
        name="intervalDays"
        label={t('assets.schedules.interval')}
        hint={t('assets.schedules.confirmInterval')}
        inputMode="numeric"
      />
      <DateTimeField
        name="lastMaintenance"
        mode="date"
        label={t('assets.schedules.lastMaintenance')}
        hint={t('assets.schedules.lastMaintenanceHint')}
        isOptional
      />
      {schedule && (
        <Button
          variant="destructive"
          label={t('assets.schedules.delete')}
          isBusy={deleteSchedule.isPending}
          onPress={() => void confirmDeletion(schedule.id)}
        />
      )}
    </FormSheet>
  );
}
