import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { PhotoThumbnail } from '../../../components/media/PhotoThumbnail';
import { ASSET_ICONS } from '../../../constants/assets';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Asset } from '../../../services/assets';
import { joinDetails } from '../../../utils/text';
import { getAssetTypeLabel } from '../assetText';
import { AssetAttentionBadge } from './AssetBadges';
import { AssetDates } from './AssetDates';

export function AssetRow({
  asset,
  stationName,
}: {
  asset: Asset;
  stationName?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const isExpanded = useLayoutSize() === 'expanded';
  const { id, kind, category, name, model, serial, photoKey } = asset;
  const badge = <AssetAttentionBadge asset={asset} />;
  const columns = (
    <View style={styles.columns}>
      <View style={styles.dates}>
        <AssetDates asset={asset} />
      </View>
      <View style={styles.badge}>{badge}</View>
    </View>
  );
  return (
    <ListRow
      leading={
        photoKey ? (
          <PhotoThumbnail photoKey={photoKey} size={40} />
        ) : (
          <IconTile icon={ASSET_ICONS[category ?? kind]} />
        )
      }
      title={name}
      subtitle={joinDetails(stationName, model || serial || getAssetTypeLabel(asset))}
      trailing={isExpanded ? columns : badge}
      onPress={() => navigation.navigate('Asset', { assetId: id })}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', width: 470, maxWidth: '100%' },
  dates: { flex: 1 },
  badge: { minWidth: 130, alignItems: 'flex-end' },
});
