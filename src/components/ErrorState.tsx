import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../services/apiError';
import { getErrorMessage } from '../services/errorMessage';
import { Button } from './common/Button';
import { Card } from './common/Card';
import { IconTile } from './common/IconTile';
import { Text } from './common/Text';
import { NotFoundState, NotPermittedState } from './EmptyState';

/** Explains why something could not be loaded. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  // A read is invalid only when its link holds a malformed id.
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request'))
    return <NotFoundState />;
  if (hasErrorCode(error, 'not_permitted')) return <NotPermittedState />;

  const isOffline = hasErrorCode(error, 'connection_required');
  return (
    <Card role="alert">
      <View style={styles.summary}>
        {isOffline ? (
          <IconTile icon="cloud-off-outline" />
        ) : (
          <IconTile icon="alert-circle-outline" tone="error" />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong">{getErrorMessage(error)}</Text>
          <Text variant="secondary">
            {t(isOffline ? 'common.states.offlineHint' : 'common.states.retryHint')}
          </Text>
        </View>
      </View>
      <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
