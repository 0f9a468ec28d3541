import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card, CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { DocumentList } from '../../../components/media/DocumentList';
import { useDeleteMaintenanceRecord } from '../../../hooks/maintenance';
import type { MaintenanceRecord } from '../../../services/maintenance';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDate } from '../../../utils/dateFormat';
import { formatCurrency } from '../../../utils/numberFormat';
import { formatOdometer } from '../assetText';

interface RecordSheetProps {
  record: MaintenanceRecord;
  canDelete: boolean;
  onClose(): void;
}

export function RecordSheet({ record, canDelete, onClose }: RecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteRecord = useDeleteMaintenanceRecord();
  const { id, title, date, performedBy, cost, odometerKm, notes, documentKey } = record;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('assets.records.deleteTitle'),
      message: t('assets.records.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteRecord.mutate(id, { onSuccess: onClose });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        <DetailRow
          icon="calendar-blank-outline"
          label={t('assets.records.date')}
          value={formatDate(date)}
        />
        {performedBy !== '' && (
          <DetailRow
            icon="account-outline"
            label={t('assets.records.performedBy')}
            value={performedBy}
          />
        )}
        {cost !== null && (
          <DetailRow
            icon="currency-usd"
            label={t('assets.records.cost')}
            value={formatCurrency(cost)}
          />
        )}
        {odometerKm !== null && (
          <DetailRow
            icon="speedometer"
            label={t('assets.fields.odometer')}
            value={formatOdometer(odometerKm)}
          />
        )}
      </CardList>
      {notes !== '' && (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      {documentKey !== null && <DocumentList fileKeys={[documentKey]} />}
      {canDelete && (
        <Button
          variant="destructive"
          label={t('assets.records.delete')}
          isBusy={deleteRecord.isPending}
          onPress={() => void confirmDeletion()}
        />
      )}
    </Sheet>
  );
}
