import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { Button } from '../../../components/common/Button';
import { usePpeSet } from '../../../hooks/ppe';
import { useMembership } from '../../../hooks/useMembership';
import { QueryScreen } from '../../../layout/QueryScreen';
import { Screen } from '../../../layout/Screen';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeEventType, PpeSet } from '../../../services/ppe';
import { canManageMember } from '../../../utils/permissions';
import { EVENT_ICONS } from '../eventIcons';
import { canInspectItem } from '../permissions';
import { EventSheet } from './EventSheet';
import { SetCard } from './SetCard';

function SetActions({ set }: { set: PpeSet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [eventType, setEventType] = useState<PpeEventType>();
  const hasItems = set.items.length > 0;
  return (
    <>
      <ActionMenu
        title={set.displayName}
        actions={[
          set.active && {
            label: t('ppe.add'),
            icon: 'plus',
            onPress: () => navigation.navigate('NewPpeItem', { memberId: set.id }),
          },
          hasItems && {
            label: t('ppe.actions.cleaned'),
            icon: EVENT_ICONS.cleaned,
            onPress: () => setEventType('cleaned'),
          },
          hasItems && {
            label: t('ppe.actions.returned'),
            icon: EVENT_ICONS.returned,
            onPress: () => setEventType('returned'),
          },
          hasItems && {
            label: t('ppe.set.printLabels'),
            icon: 'qrcode',
            onPress: () => navigation.navigate('Labels', { targetType: 'ppe', memberId: set.id }),
          },
        ]}
      />
      {eventType && (
        <EventSheet type={eventType} items={set.items} onClose={() => setEventType(undefined)} />
      )}
    </>
  );
}

/** The screen of one member's PPE. */
export function SetDetail({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const isOwnSet = memberId === membership.member.id;
  const title = t(isOwnSet ? 'ppe.set.ownTitle' : 'ppe.title');

  function renderInspectButton({ items }: PpeSet): ReactNode {
    const ids = items.filter(item => canInspectItem(membership, item)).map(item => item.id);
    if (ids.length === 0) return null;
    return (
      <Button
        size="large"
        icon="clipboard-check-outline"
        label={t('ppe.set.inspect')}
        onPress={() =>
          navigation.navigate('NewInspection', { targetType: 'ppe', targetIds: ids.join(',') })
        }
      />
    );
  }

  return (
    <QueryScreen title={title} query={usePpeSet(memberId)}>
      {set => (
        <Screen
          title={title}
          subtitle={isOwnSet ? undefined : set.displayName}
          width="narrow"
          headerActions={canManageMember(membership.member, set) && <SetActions set={set} />}
          footer={renderInspectButton(set)}
        >
          <SetCard set={set} />
        </Screen>
      )}
    </QueryScreen>
  );
}
