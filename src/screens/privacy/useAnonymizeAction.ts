import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/common/ActionMenu';
import { useAnonymizeMember } from '../../hooks/members';
import type { Member } from '../../services/members';
import { showToast } from '../../services/toast';
import { confirmAction } from '../../store/confirmationStore';

export function useAnonymizeAction(member: Member): MenuAction {
  const { t } = useTranslation();
  const anonymizeMember = useAnonymizeMember();

  async function confirmAnonymization(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('privacy.anonymize.title', { name: member.displayName }),
      message: t('privacy.anonymize.message'),
      confirmLabel: t('privacy.anonymize.confirm'),
    });
    if (!isConfirmed) return;
    showToast({ message: t('privacy.anonymize.pending'), tone: 'info' });
    anonymizeMember.mutate(member.id, {
      onSuccess: () => showToast({ message: t('privacy.anonymize.done') }),
    });
  }

  return {
    icon: 'incognito',
    label: t('privacy.anonymize.action'),
    isDestructive: true,
    onPress: () => void confirmAnonymization(),
  };
}
