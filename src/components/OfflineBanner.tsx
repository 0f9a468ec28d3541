import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { useDataUpdatedAt } from '../hooks/useDataUpdatedAt';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useToday } from '../hooks/useDepartmentTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMembership } from '../hooks/useMembership';
import { useQueueEntries } from '../hooks/writeQueue';
import { useAppNavigation } from '../navigation/hooks';
import { useConnectionStore } from '../store/connectionStore';
import { formatDayAndMonth, formatTime } from '../utils/dateFormat';
import { toDepartmentTime } from '../utils/departmentTime';
import { Icon, type IconName } from './common/Icon';
import { Notice } from './common/Notice';
import { Text } from './common/Text';
import { Touchable } from './common/Touchable';

/** A write that is sent sooner shows no banner, which would move the controls under a finger. */
const SLOW_SEND_DELAY_MS = 15_000;

function StatusRow({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const count = useQueueEntries().pending.length;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name={icon} color="onSurface" />
      <Text variant="secondaryStrong" style={styles.message}>
        {children}
      </Text>
      {count > 0 && (
        <Touchable hitSlop={4} style={styles.link} onPress={() => navigation.navigate('Sync')}>
          <Text variant="secondary" color="onSurface" style={styles.linkLabel}>
            {t('sync.banner.pendingCount', { count })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function DataAge(): ReactNode {
  const { t } = useTranslation();
  const { department } = useMembership();
  const today = useToday();
  const updatedAt = useDataUpdatedAt();
  // Beside the pending count, one line has no room for both the status and the age.
  const separator = useQueueEntries().pending.length > 0 ? '\n' : ' · ';
  if (updatedAt === undefined) return null;

  const dateTime = toDepartmentTime(updatedAt, department);
  const age = dateTime.startsWith(today)
    ? t('sync.banner.dataFromTime', { time: formatTime(dateTime) })
    : t('sync.banner.dataFromDate', { date: formatDayAndMonth(dateTime) });
  return <Text variant="secondary" color="onSurface">{`${separator}${age}`}</Text>;
}

/** The connection and queue status under each screen's header. Hidden when all is well. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isOnline = useIsOnline();
  const hasNetwork = useConnectionStore(state => state.hasNetwork);
  const { pending, refused } = useQueueEntries();
  const oldestId = pending[0]?.id;
  const earlierOldestId = useDebouncedValue(oldestId, SLOW_SEND_DELAY_MS);
  const isSendingSlowly = isOnline && oldestId !== undefined && oldestId === earlierOldestId;
  const isQueueOnScreen = isSyncScreen && pending.length + refused.length > 0;
  if (isQueueOnScreen || (isOnline && !isSendingSlowly && refused.length === 0)) return null;

  return (
    <View style={styles.banners}>
      {!isOnline && (
        <StatusRow icon="cloud-off-outline">
          {t(hasNetwork ? 'sync.banner.unreachable' : 'sync.banner.offline')}
          <DataAge />
        </StatusRow>
      )}
      {isSendingSlowly && (
        <StatusRow icon="cloud-upload-outline">{t('sync.banner.delayed')}</StatusRow>
      )}
      {refused.length > 0 && (
        <Notice
          tone="warning"
          message={t('sync.banner.refused', { count: refused.length })}
          action={{ label: t('sync.view'), onPress: () => navigation.navigate('Sync') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, paddingBottom: 12 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingLeft: 12,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingLeft: 8, paddingVertical: 8 },
  link: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
