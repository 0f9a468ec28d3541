import { useTranslation } from 'react-i18next';
import { signOut } from '../services/session';
import { confirmAction } from '../store/confirmationStore';
import { useQueueStore } from '../store/queueStore';

/** Asks for confirmation, with a warning when writes have not been sent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useQueueStore(state => state.entries.length);
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('sync.signOut.title'),
      message: count > 0 ? t('sync.signOut.unsentWarning', { count }) : t('sync.signOut.message'),
      confirmLabel: t(count > 0 ? 'sync.signOut.confirmAnyway' : 'sync.signOut.confirm'),
    });
    if (isConfirmed) await signOut();
  };
}
