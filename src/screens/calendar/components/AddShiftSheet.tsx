import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/Chip';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { InputFrame } from '../../../components/common/TextInput';
import { Field } from '../../../components/forms/Field';
import { useCreateShift } from '../../../hooks/shifts';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import { getPlatform } from '../../../platform';
import { showToast } from '../../../services/toast';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatDay } from '../../../utils/dateFormat';
import { useDefaultStationId } from '../../shifts/useDefaultStationId';
import { TemplatePicker } from '../../shiftTemplates/components/TemplatePicker';

interface AddShiftSheetProps {
  initialDate: CalendarDate;
  onAdd(date: CalendarDate): void;
  onClose(): void;
}

export function AddShiftSheet({ initialDate, onAdd, onClose }: AddShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const stationOptions = useManagedStationOptions();
  const createShift = useCreateShift();
  const [stationId, setStationId] = useState(useDefaultStationId());
  const [date, setDate] = useState(initialDate);
  const [isDraft, setIsDraft] = useState(false);
  const status = isDraft ? 'planned' : 'confirmed';
  const { DateTimeInput } = getPlatform();

  function addFromTemplate(templateId: string): void {
    if (date === '' || createShift.isPending) return;
    const onSuccess = (): void => {
      onClose();
      onAdd(date);
      showToast({ message: t('shifts.added', { day: formatDay(date) }) });
    };
    createShift.mutate({ templateId, date, status }, { onSuccess });
  }

  function openCustomForm(): void {
    onClose();
    navigation.navigate('NewShift', { date, stationId, status });
  }

  // The sheet keeps its input while a template screen is open, and then reappears.
  if (!isFocused) return null;
  return (
    <Sheet title={t('shifts.add')} onClose={onClose}>
      <Field label={t('shifts.fields.date')} error={date ? undefined : t('common.validation.date')}>
        <InputFrame hasError={date === ''}>
          <DateTimeInput
            mode="date"
            label={t('shifts.fields.date')}
            value={date}
            onChange={value => setDate(value ?? '')}
          />
        </InputFrame>
      </Field>
      {stationOptions.length > 1 && (
        <ChipGroup
          label={t('common.station')}
          options={stationOptions}
          selectedValues={[stationId]}
          onPress={setStationId}
        />
      )}
      <TemplatePicker
        stationId={stationId}
        isBusy={createShift.isPending}
        onSelect={addFromTemplate}
      />
      <CardList>
        <SwitchRow
          label={t('shifts.statuses.planned')}
          description={t('shifts.fields.draftHint')}
          value={isDraft}
          onChange={setIsDraft}
        />
      </CardList>
      <CardList>
        <ListRow
          leading={<IconTile icon="pencil-outline" />}
          title={t('shifts.custom')}
          subtitle={t('shifts.customHint')}
          onPress={openCustomForm}
        />
      </CardList>
    </Sheet>
  );
}
