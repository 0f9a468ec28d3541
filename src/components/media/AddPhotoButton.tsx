import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FileSourceSheet } from './FileSourceSheet';
import { PHOTO_TILE_SIZE } from './PhotoGallery';

export interface PhotoKeysProps {
  value: string[];
  onChange(photoKeys: string[]): void;
  maxCount?: number;
}

/** Hidden once `value` holds `maxCount` photos. */
export function AddPhotoButton({
  value,
  onChange,
  maxCount = 10,
  variant = 'icon',
}: PhotoKeysProps & { variant?: 'icon' | 'tile' }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (value.length >= maxCount) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton icon="camera-outline" label={t('media.addPhoto')} onPress={openSheet} />
      ) : (
        <Touchable
          aria-label={t('media.addPhoto')}
          style={[styles.tile, { borderColor: colors.outline }]}
          onPress={openSheet}
        >
          <Icon name="camera-plus-outline" size={26} color="onSurface" />
          <Text variant="label">{t('common.add')}</Text>
        </Touchable>
      )}
      {isOpen && (
        <FileSourceSheet
          title={t('media.addPhoto')}
          maxCount={maxCount - value.length}
          onAdd={keys => onChange([...value, ...keys])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
});
