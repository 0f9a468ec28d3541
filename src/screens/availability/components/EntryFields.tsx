import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Row';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { useFormField } from '../../../hooks/useFormField';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import { buildOptions } from '../../../utils/options';
import { endsNextDay } from '../../../utils/timeRangeForm';
import { FORM_STATUSES } from '../availabilityForms';
import { useAvailabilityEditor } from '../useAvailabilityEditor';

export function StatusField(): ReactNode {
  const { t } = useTranslation();
  const options = buildOptions(FORM_STATUSES, status => t(`availability.status.${status}`));
  return <ChoiceField name="status" label={t('availability.form.status')} options={options} />;
}

export function TimeFields({ hasEndDate = false }: { hasEndDate?: boolean }): ReactNode {
  const { t } = useTranslation();
  const startTime = useFormField<string>('startTime').value;
  const endTime = useFormField<string>('endTime').value;
  const showsNextDay = !hasEndDate && endsNextDay({ startTime, endTime });
  return (
    <Row>
      <DateTimeField name="startTime" mode="time" label={t('availability.form.startTime')} />
      <DateTimeField
        name="endTime"
        mode="time"
        label={t('availability.form.endTime')}
        hint={showsNextDay ? t('availability.form.endsNextDay') : undefined}
      />
    </Row>
  );
}

export function RepeatUntilField(): ReactNode {
  const { t } = useTranslation();
  return (
    <DateTimeField
      name="repeatUntil"
      mode="date"
      label={t('availability.form.repeatUntil')}
      isOptional
    />
  );
}

interface DeleteEntriesButtonProps {
  entries: AvailabilityEntry[];
  onDelete(): void;
}

export function DeleteEntriesButton({ entries, onDelete }: DeleteEntriesButtonProps): ReactNode {
  const { t } = useTranslation();
  const { saveUndoableChanges } = useAvailabilityEditor();
  return (
    <Button
      variant="destructive"
      icon="delete-outline"
      label={t('common.delete')}
      onPress={() => {
        saveUndoableChanges({ deleted: entries });
        onDelete();
      }}
    />
  );
}
