import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useDeleteStreetMap } from '../../../hooks/streetMaps';
import type { StreetMap } from '../../../services/streetMaps';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

export function RoadFileCard({ streetMap }: { streetMap: StreetMap }): ReactNode {
  const { t } = useTranslation();
  const deleteStreetMap = useDeleteStreetMap();
  const deleteLabel = t('waterPoints.streetMap.delete');

  async function confirmDeletion(): Promise<void> {
    const message = t('waterPoints.streetMap.deleteConsequence');
    if (await confirmAction({ title: deleteLabel, message, confirmLabel: t('common.delete') })) {
      deleteStreetMap.mutate(streetMap.id);
    }
  }

  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon="road-variant" />}
          title={streetMap.fileName}
          subtitle={joinDetails(
            t('waterPoints.streetMap.segmentCount', { count: streetMap.segmentCount }),
            t('waterPoints.streetMap.nameCount', { count: streetMap.streetNameCount }),
            formatDate(streetMap.uploadedAt),
          )}
          control={
            <IconButton
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={deleteLabel}
              onPress={() => void confirmDeletion()}
            />
          }
        />
      </CardList>
      {streetMap.streetNameCount === 0 && (
        <Notice tone="warning" message={t('waterPoints.streetMap.noNames')} />
      )}
    </>
  );
}
