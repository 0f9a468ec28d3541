import { useTranslation } from 'react-i18next';
import { TextCell, TitleCell } from '../../components/table/Cells';
import type { ListTable } from '../../components/table/columns';
import { useServerSort } from '../../components/table/useServerSort';
import { usePendingInspections } from '../../hooks/inspections';
import { useStationNameLookup } from '../../hooks/stations';
import { useAppNavigation } from '../../navigation/hooks';
import type { Schemas } from '../../services/apiTypes';
import type { Asset } from '../../services/assets';
import { formatDate } from '../../utils/dateFormat';
import { applyPendingToAsset } from '../../utils/pendingInspections';
import { describeAsset } from './assetText';
import { AssetAttentionBadge } from './components/AssetBadges';
import { AssetTile } from './components/AssetRow';

type SortKey = Schemas['AssetSortKey'];

export function useAssetTable(): ListTable<Asset, SortKey> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const pendingInspections = usePendingInspections();
  return {
    ...useServerSort<SortKey>(),
    onPressRow: ({ id }) => navigation.navigate('Asset', { assetId: id }),
    columns: [
      {
        key: 'name',
        label: t('assets.fields.name'),
        flex: 2.4,
        renderCell: asset => (
          <TitleCell
            leading={<AssetTile asset={asset} />}
            title={asset.name}
            subtitle={describeAsset(asset)}
          />
        ),
      },
      {
        key: 'station',
        label: t('common.station'),
        flex: 1,
        renderCell: ({ stationId }) => <TextCell text={getStationName(stationId)} />,
      },
      {
        key: 'lastInspection',
        label: t('assets.fields.lastInspection'),
        flex: 1.1,
        renderCell: ({ lastInspection }) => (
          <TextCell text={lastInspection && formatDate(lastInspection)} />
        ),
      },
      {
        key: 'nextDue',
        label: t('assets.fields.nextDue'),
        flex: 1.1,
        renderCell: ({ nextDue }) => <TextCell text={nextDue && formatDate(nextDue)} />,
      },
      {
        key: 'status',
        label: t('assets.fields.status'),
        flex: 1,
        renderCell: asset => (
          <AssetAttentionBadge asset={applyPendingToAsset(asset, pendingInspections)} />
        ),
      },
    ],
  };
}
