import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useMaintenanceRecords } from '../../../hooks/maintenance';
import type { MaintenanceRecord } from '../../../services/maintenance';
import { formatDate } from '../../../utils/dateFormat';
import { formatCurrency } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { HistorySection } from './HistorySection';
import { RecordSheet } from './RecordSheet';

export function RecordSection({
  assetId,
  canEdit,
}: {
  assetId: string;
  canEdit: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const records = useMaintenanceRecords(assetId);
  const [openRecord, setOpenRecord] = useState<MaintenanceRecord>();
  return (
    <>
      <HistorySection
        title={t('assets.records.title')}
        query={records}
        renderRow={record => (
          <ListRow
            key={record.id}
            title={record.title}
            subtitle={joinDetails(formatDate(record.date), record.performedBy)}
            trailing={
              record.cost !== null && (
                <Text variant="secondaryStrong">{formatCurrency(record.cost)}</Text>
              )
            }
            onPress={() => setOpenRecord(record)}
          />
        )}
      />
      {openRecord && (
        <RecordSheet
          record={openRecord}
          canDelete={canEdit}
          onClose={() => setOpenRecord(undefined)}
        />
      )}
    </>
  );
}
