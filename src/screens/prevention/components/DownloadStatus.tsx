import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import type { DownloadQuery } from '../../../hooks/offlineDownloads';
import { formatPercentage } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

interface DownloadStatusProps {
  /** What is downloaded, such as "4 files, 2 MB". */
  label: string;
  query: DownloadQuery;
  fraction: number;
}

const APPEARANCES = {
  complete: { icon: 'check-circle-outline', color: 'success' },
  running: { icon: 'download-outline', color: 'onSurfaceVariant' },
  incomplete: { icon: 'alert-outline', color: 'warning' },
} as const;

/** Starts the download if it has not run, and shows its state. */
export function DownloadStatus({ label, query, fraction }: DownloadStatusProps): ReactNode {
  const { t } = useTranslation();
  const { isSuccess, isFetching, refetch } = useQuery(query);
  const idleState = isSuccess ? 'complete' : 'incomplete';
  const state = isFetching ? 'running' : idleState;
  const { icon, color } = APPEARANCES[state];
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="secondary" style={styles.text}>
          {joinDetails(
            t(`prevention.download.${state}`, {
              percentage: formatPercentage(Math.floor(fraction * 100) / 100),
            }),
            label,
          )}
        </Text>
        {state === 'incomplete' && (
          <Button
            variant="outlined"
            size="small"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        )}
      </View>
      {state === 'running' && (
        <MeterBar total={1} segments={[{ value: fraction, color: 'info' }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 6, paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
