import { useEffect } from 'react';
import { i18n } from '../i18n';
import type { QueueEntry } from '../services/offline/queueEntry';
import { startQueueSender } from '../services/offline/queueSender';
import { getRefusalMessage } from '../services/offline/refusalMessage';
import type { SendOutcome } from '../services/offline/sendEntry';
import { showToast } from '../services/toast';
import { useQueueStore } from '../store/queueStore';
import { useWorkingSetPrefetch } from './useWorkingSetPrefetch';

function announceOutcome(entry: QueueEntry, outcome: SendOutcome): void {
  const { title } = entry.summary;
  if (outcome.type === 'superseded') {
    showToast({ message: i18n.t('sync.superseded', { title }), tone: 'info' });
  }
  if (outcome.type === 'refused') {
    showToast({
      message: i18n.t('sync.refusedToast', { title, reason: getRefusalMessage(outcome.refusal) }),
      tone: 'error',
    });
  }
}

export function useOfflineSupport(): void {
  const owner = useQueueStore(state => state.owner);
  useEffect(() => (owner ? startQueueSender(owner, announceOutcome) : undefined), [owner]);
  useWorkingSetPrefetch();
}
