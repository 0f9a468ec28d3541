import type { ReactNode } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { PhotoThumbnail } from '../../../components/media/PhotoThumbnail';
import { ASSET_ICONS } from '../../../constants/assets';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Asset } from '../../../services/assets';
import { joinDetails } from '../../../utils/text';
import { describeAsset } from '../assetText';
import { AssetAttentionBadge } from './AssetBadges';

export function AssetTile({ asset }: { asset: Asset }): ReactNode {
  const { kind, category, photoKey } = asset;
  return photoKey ? (
    <PhotoThumbnail photoKey={photoKey} size={40} />
  ) : (
    <IconTile icon={ASSET_ICONS[category ?? kind]} />
  );
}

export function AssetRow({
  asset,
  stationName,
}: {
  asset: Asset;
  stationName?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const showsDescription = useLayoutSize() !== 'compact' || !stationName;
  return (
    <ListRow
      leading={<AssetTile asset={asset} />}
      title={asset.name}
      subtitle={joinDetails(stationName, showsDescription && describeAsset(asset))}
      trailing={<AssetAttentionBadge asset={asset} />}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
