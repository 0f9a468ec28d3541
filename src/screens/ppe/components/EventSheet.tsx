import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { MultipleChoiceField } from '../../../components/forms/ChoiceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useRecordPpeEvents } from '../../../hooks/ppe';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import type { PpeEventType, PpeItem } from '../../../services/ppe';
import { showToast } from '../../../services/toast';
import { canManageStation } from '../../../utils/permissions';
import { ResolvedDeficienciesField } from '../../inspections/components/ResolvedDeficienciesField';
import { createEventFormSchema, getDefaultEventDetails } from '../eventForm';
import { getItemName } from '../itemStatus';
import { EventFields } from './EventFields';

interface EventSheetProps {
  type: PpeEventType;
  /** With several items, the user chooses which ones the event concerns. */
  items: PpeItem[];
  /** The proposed wearer of an issued item. */
  memberId?: string;
  onClose(): void;
}

export function EventSheet({ type, items, memberId = '', onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const recordEvents = useRecordPpeEvents();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const form = useForm({
    schema: createEventFormSchema(type),
    initialValues: {
      ...getDefaultEventDetails(type),
      itemIds: items.map(item => item.id),
      date: useToday(),
      memberId,
      resolvedDeficiencyIds: [],
      stationId: items[0]?.stationIds.find(id => canManageStation(viewer, id)) ?? '',
    },
    onSubmit: async values => {
      await recordEvents.mutateAsync({ ...values, type });
      onClose();
      showToast({ message: t(`ppe.confirmations.${type}`) });
    },
  });

  function getChoiceLabel(item: PpeItem): string {
    const isAmbiguous = items.some(other => other !== item && other.type === item.type);
    return isAmbiguous ? getItemName(item) : t(`ppe.types.${item.type}`);
  }

  return (
    <FormSheet title={t(`ppe.actions.${type}`)} form={form} onClose={onClose}>
      {onlyItem && <Text variant="bodyStrong">{getItemName(onlyItem)}</Text>}
      {type === 'retired' && <Notice tone="warning" message={t('ppe.notices.retirementIsFinal')} />}
      {type === 'repaired' && onlyItem?.status === 'repair' && (
        <Notice tone="info" message={t('ppe.notices.returnsToService')} />
      )}
      {items.length > 1 && (
        <MultipleChoiceField
          name="itemIds"
          label={t('ppe.fields.items')}
          options={items.map(item => ({ value: item.id, label: getChoiceLabel(item) }))}
        />
      )}
      {type === 'repaired' && onlyItem && (
        <ResolvedDeficienciesField targetType="ppe" targetId={onlyItem.id} />
      )}
      <EventFields type={type} />
    </FormSheet>
  );
}
