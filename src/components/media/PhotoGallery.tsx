import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

export const PHOTO_TILE_SIZE = 88;

interface PhotoGalleryProps {
  photoKeys: string[];
  /** Lets the viewer draw on a photo or remove it. */
  onChange?(photoKeys: string[]): void;
  /** A tile after the photos. */
  children?: ReactNode;
}

export function PhotoGallery({ photoKeys, onChange, children }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photoKeys.length === 0 && !children) return null;
  return (
    <View style={styles.grid}>
      {photoKeys.map((key, index) => (
        <Touchable
          key={key}
          aria-label={t('media.photoNumber', { number: index + 1, total: photoKeys.length })}
          style={styles.tile}
          onPress={() => setOpenIndex(index)}
        >
          <PhotoThumbnail photoKey={key} size={PHOTO_TILE_SIZE} />
        </Touchable>
      ))}
      {children}
      {openIndex !== undefined && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onChange={onChange}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { borderRadius: RADIUS.control },
});
