import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useHasLargeText } from '../../hooks/useLayoutSize';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: Action;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-octagon-outline',
};

export function Notice({
  tone,
  message,
  detail,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        hasLargeText && styles.wrappingNotice,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View style={[styles.text, hasLargeText && styles.largeText]}>
        <Text variant="secondaryMedium" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          hitSlop={12}
          style={[styles.action, hasLargeText && styles.largeAction]}
          onPress={action.onPress}
        >
          <Text variant="secondaryStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  wrappingNotice: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  largeText: { minWidth: '75%' },
  largeAction: { maxWidth: '100%' },
  action: { maxWidth: '40%', padding: 4, borderRadius: 6 },
  actionLabel: { textDecorationLine: 'underline' },
});
