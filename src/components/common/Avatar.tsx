import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useMediaUri } from '../../hooks/media';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getPlatform } from '../../platform';
import { getInitials } from '../../utils/text';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoKey?: string | null;
  size?: number;
}

function AvatarPhoto({ photoKey }: { photoKey: string }): ReactNode {
  const { PhotoView } = getPlatform();
  const { data: uri } = useMediaUri(photoKey, 'thumbnail');
  return uri === undefined ? null : <PhotoView uri={uri} fit="cover" />;
}

/** The member's initials, covered by their photo once it is on the device. */
export function Avatar({ name, photoKey, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.surfaceVariant }]}
    >
      <Text
        variant="secondaryStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoKey ? <AvatarPhoto photoKey={photoKey} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    overflow: 'hidden',
  },
});
