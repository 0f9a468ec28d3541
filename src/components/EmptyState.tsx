import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { useMainAction } from '../hooks/useMainAction';
import { Button, type Action } from './common/Button';
import { Card } from './common/Card';
import { Icon, type IconName } from './common/Icon';
import { Text } from './common/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { colors } = useAppTheme();
  useMainAction(action !== undefined);
  return (
    <Card style={styles.card}>
      <View style={[styles.icon, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={36} />
      </View>
      <View style={styles.column}>
        <Text variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text variant="secondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.column}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}

export function NoMatchState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.states.noMatchTitle')}
      message={t('common.states.noMatchMessage')}
    />
  );
}

export function NotFoundState({ action }: { action?: Action }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
      action={action}
    />
  );
}

export function NotPermittedState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('common.states.notPermittedTitle')}
      message={t('common.states.notPermittedMessage')}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16, padding: 24 },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  column: { width: '100%', maxWidth: 360, gap: 4 },
  centered: { textAlign: 'center' },
});
