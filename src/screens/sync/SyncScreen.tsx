import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { VirtualList } from '../../components/common/VirtualList';
import { EmptyState } from '../../components/EmptyState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueEntries } from '../../hooks/writeQueue';
import { Screen } from '../../layout/Screen';
import { sendQueueNow } from '../../services/offline/writeQueue';
import { showErrorToast } from '../../services/toast';
import { QueueEntryRow } from './components/QueueEntryRow';

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pending, refused } = useQueueEntries();

  return (
    <Screen
      title={t('sync.title')}
      width="narrow"
      containsList
      toolbar={
        pending.length > 0 && (
          <Notice
            tone="neutral"
            icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
            message={t(isOnline ? 'sync.status.sending' : 'sync.status.offline')}
            action={{
              label: t('common.retry'),
              onPress: () => void sendQueueNow().catch(showErrorToast),
            }}
          />
        )
      }
    >
      <VirtualList
        items={[...refused, ...pending]}
        getKey={entry => entry.id}
        getGroupTitle={entry => t(entry.refusal ? 'sync.refused' : 'sync.pending')}
        renderRow={entry => <QueueEntryRow entry={entry} />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
