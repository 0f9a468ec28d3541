import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getInitials } from '../../utils/text';
import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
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
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
});
