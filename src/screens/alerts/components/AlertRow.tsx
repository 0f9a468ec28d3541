import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { ALERT_CATEGORY_ICONS } from '../../../constants/alerts';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useRouteResolver } from '../../../hooks/useRouteResolver';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Alert } from '../../../services/alerts';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const resolveRoute = useRouteResolver();
  const isUnread = !alert.read && !alert.resolvedAt;
  const unreadTone = alert.category === 'offers' ? 'warning' : 'info';
  const caption = joinDetails(
    formatTime(alert.createdAt),
    alert.resolvedAt && t('alerts.resolved'),
  );

  function openAlert(): void {
    const { name, params } = resolveRoute(alert.path);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Touchable
      aria-label={joinDetails(alert.title, alert.message, caption, isUnread && t('alerts.unread'))}
      style={styles.row}
      onPress={openAlert}
    >
      <IconTile
        icon={ALERT_CATEGORY_ICONS[alert.category]}
        tone={isUnread ? unreadTone : 'neutral'}
      />
      <View style={styles.text}>
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{alert.title}</Text>
        <Text variant="secondary">{alert.message}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <View style={[styles.unreadMarker, isUnread && { backgroundColor: colors.primaryText }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
  unreadMarker: { width: 10, height: 10, marginTop: 6, borderRadius: 5 },
});
