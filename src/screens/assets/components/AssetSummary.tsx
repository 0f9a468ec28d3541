import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { PHOTO_TILE_SIZE, PhotoGallery } from '../../../components/media/PhotoGallery';
import { ASSET_ICONS } from '../../../constants/assets';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { Asset } from '../../../services/assets';
import { joinDetails } from '../../../utils/text';
import { formatOdometer, getAssetTypeLabel } from '../assetText';
import { AssetStatusBadge } from './AssetBadges';
import { AssetDates } from './AssetDates';

export function AssetSummary({
  asset,
  children,
}: {
  asset: Asset;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { kind, category, model, modelYear, serial, odometerKm, notes, photoKey } = asset;
  const usage = joinDetails(
    modelYear?.toString(),
    odometerKm !== null && formatOdometer(odometerKm),
  );
  return (
    <Card>
      <View style={styles.header}>
        {photoKey ? (
          <PhotoGallery photoKeys={[photoKey]} />
        ) : (
          <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
            <Icon name={ASSET_ICONS[category ?? kind]} size={44} />
          </View>
        )}
        <View style={styles.identity}>
          <AssetStatusBadge asset={asset} />
          <Text variant="heading">{model || getAssetTypeLabel(asset)}</Text>
          {usage !== '' && <Text variant="secondary">{usage}</Text>}
        </View>
      </View>
      {serial !== '' && (
        <Text variant="secondary" selectable>
          {t('assets.serialNumber', { serial })}
        </Text>
      )}
      {notes !== '' && <Text selectable>{notes}</Text>}
      <Divider bold />
      <AssetDates asset={asset} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  identity: { flex: 1, gap: 4 },
});
