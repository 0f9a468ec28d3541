import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { useDeletePpeCleaning, usePpeEvents } from '../../../hooks/ppe';
import type { PpeEvent } from '../../../services/ppe';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDate } from '../../../utils/dateFormat';
import { formatCurrency } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { EVENT_ICONS } from '../eventIcons';

function DeleteCleaningButton({ event }: { event: PpeEvent }): ReactNode {
  const { t } = useTranslation();
  const deleteCleaning = useDeletePpeCleaning();
  const label = t('ppe.history.deleteCleaning', { date: formatDate(event.date) });

  async function confirmDeletion(): Promise<void> {
    const message = t('ppe.history.deleteCleaningMessage');
    if (await confirmAction({ title: label, message, confirmLabel: t('common.delete') })) {
      deleteCleaning.mutate(event.id);
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="onSurfaceVariant"
      label={label}
      onPress={() => void confirmDeletion()}
    />
  );
}

function EventRow({ event, canEdit }: { event: PpeEvent; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { type, condition, cleaningReason, disposalMethod, cost, notes } = event;
  const details = joinDetails(
    formatDate(event.date),
    condition && t(`ppe.conditions.${condition}`),
    cleaningReason && t(`ppe.cleaningReasons.${cleaningReason}`),
    disposalMethod && t(`ppe.disposalMethods.${disposalMethod}`),
    event.performedBy,
    cost !== null && formatCurrency(cost),
  );
  return (
    <ListRow
      leading={<IconTile icon={EVENT_ICONS[type]} />}
      title={t(`ppe.events.${type}`, { name: event.memberName ?? '' })}
      subtitle={notes ? `${details}\n${notes}` : details}
      control={canEdit && type === 'cleaned' && <DeleteCleaningButton event={event} />}
    />
  );
}

export function ItemHistory({ itemId, canEdit }: { itemId: string; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('ppe.history.title')}>
      <QueryView query={usePpeEvents(itemId)}>
        {events => (
          <CardList>
            {events.map(event => (
              <EventRow key={event.id} event={event} canEdit={canEdit} />
            ))}
            {events.length === 0 && (
              <ListRow
                leading={<IconTile icon="history" />}
                title={t('ppe.history.emptyTitle')}
                subtitle={t('ppe.history.emptyMessage')}
              />
            )}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
