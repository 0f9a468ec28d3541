import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { EVENT_ICONS } from '../../../constants/assets';
import { useAssetEvents } from '../../../hooks/assets';
import { useStationNameLookup } from '../../../hooks/stations';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { HistorySection } from './HistorySection';

export function EventSection({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  return (
    <HistorySection
      title={t('assets.sections.events')}
      query={useAssetEvents(assetId)}
      renderRow={({ id, type, stationId, createdAt, memberName, reason }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={EVENT_ICONS[type]} />}
          title={t(`assets.changes.${type}.event`, { station: getStationName(stationId) })}
          subtitle={joinDetails(formatDate(createdAt), memberName, reason)}
        />
      )}
    />
  );
}
