import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/dimensions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  /** Has a screen reader on iOS read the message when it appears. Defaults to true for errors. */
  isAnnounced?: boolean;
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
  isAnnounced = tone === 'error',
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? message : undefined);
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
  action: {
    maxWidth: '44%',
    paddingHorizontal: 12,
    paddingVertical: 13,
    marginHorizontal: -8,
    marginVertical: -10,
    borderRadius: RADIUS.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
