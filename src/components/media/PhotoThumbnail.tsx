import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useMediaUri, useUploadProgress } from '../../hooks/media';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getPlatform } from '../../platform';
import { formatPercentage } from '../../utils/numberFormat';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function PhotoThumbnail({ photoKey, size }: { photoKey: string; size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { PhotoView } = getPlatform();
  const { data: uri, isError } = useMediaUri(photoKey, 'thumbnail');
  const uploadProgress = useUploadProgress(photoKey);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.surfaceVariant }]}
    >
      {uri !== undefined && <PhotoView uri={uri} fit="cover" />}
      {uri === undefined && isError && (
        <View accessible role="img" aria-label={t('media.photoUnavailable')}>
          <Icon name="image-off-outline" />
        </View>
      )}
      {uploadProgress !== undefined && (
        <View
          accessible
          role="img"
          aria-label={t('media.uploadPending')}
          style={[styles.badge, { backgroundColor: colors.surface }]}
        >
          <Icon name="cloud-upload-outline" size={16} color="onSurface" />
          {uploadProgress > 0 && <Text variant="caption">{formatPercentage(uploadProgress)}</Text>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    flexDirection: 'row',
    gap: 2,
    padding: 4,
    borderRadius: RADIUS.capsule,
  },
});
