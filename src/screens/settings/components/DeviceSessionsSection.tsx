import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useDeviceSessions, useRevokeDeviceSession } from '../../../hooks/deviceSessions';
import { useMembership } from '../../../hooks/useMembership';
import type { DeviceSession } from '../../../services/deviceSessions';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDateTime } from '../../../utils/dateFormat';
import { toDepartmentTime } from '../../../utils/departmentTime';

function DeviceSessionRow({ session }: { session: DeviceSession }): ReactNode {
  const { t } = useTranslation();
  const { department } = useMembership();
  const revokeSession = useRevokeDeviceSession();
  const name = session.deviceName ?? t('settings.devices.unnamed');
  const time = formatDateTime(toDepartmentTime(Date.parse(session.refreshedAt), department));

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.devices.revokeTitle', { name }),
      message: t('settings.devices.revokeMessage'),
      confirmLabel: t('settings.devices.revokeConfirm'),
    });
    if (isConfirmed) revokeSession.mutate(session.id);
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={name.startsWith('Web') ? 'web' : 'cellphone'}
          tone={session.isCurrent ? 'success' : 'neutral'}
        />
      }
      title={name}
      subtitle={
        session.isCurrent ? t('settings.devices.current') : t('settings.devices.lastUsed', { time })
      }
      control={
        !session.isCurrent && (
          <IconButton
            icon="logout"
            label={t('settings.devices.revoke', { name })}
            disabled={revokeSession.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function DeviceSessionsSection(): ReactNode {
  const { t } = useTranslation();
  const sessions = useDeviceSessions();
  return (
    <Section title={t('settings.devices.title')}>
      <QueryView query={sessions} skeleton={<ListSkeleton rowCount={1} />}>
        {items => (
          <CardList>
            {items.map(session => (
              <DeviceSessionRow key={session.id} session={session} />
            ))}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
