import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { usePpeSet } from '../../../hooks/ppe';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import { QueryScreen } from '../../../layout/QueryScreen';
import { Screen } from '../../../layout/Screen';
import type { PpeEventType, PpeSet } from '../../../services/ppe';
import { canManageMember } from '../../../utils/permissions';
import { InspectButton } from '../../inspections/components/InspectButton';
import { EVENT_ICONS } from '../eventIcons';
import { canInspectItem } from '../permissions';
import { EventSheet } from './EventSheet';
import { SetCard } from './SetCard';
import { SetMenu } from './SetMenu';

function SetView({ set, title }: { set: PpeSet; title: string }): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const [eventType, setEventType] = useState<PpeEventType>();
  const canManage = canManageMember(membership.member, set);
  const usableItems = set.items.filter(item => item.status !== 'retired');

  function renderMainAction(): ReactNode {
    if (canManage && !set.active && set.items.length > 0) {
      return (
        <Button
          size="large"
          icon={EVENT_ICONS.returned}
          label={t('ppe.actions.returned')}
          onPress={() => setEventType('returned')}
        />
      );
    }
    const ids = set.items.filter(item => canInspectItem(membership, item)).map(item => item.id);
    return (
      ids.length > 0 && (
        <InspectButton targetType="ppe" targetIds={ids} label={t('ppe.set.inspect')} />
      )
    );
  }

  return (
    <Screen
      title={title}
      subtitle={set.id === membership.member.id ? undefined : set.displayName}
      width="narrow"
      headerActions={canManage && <SetMenu set={set} onRecordEvent={setEventType} />}
      footer={renderMainAction()}
    >
      <SetCard set={set} showsSerials={!isCompact} />
      {canManage && set.items.some(item => item.cleaningStatus !== 'current') && (
        <Button
          variant="outlined"
          icon={EVENT_ICONS.cleaned}
          label={t('ppe.actions.cleaned')}
          onPress={() => setEventType('cleaned')}
        />
      )}
      {eventType && (
        <EventSheet
          type={eventType}
          items={eventType === 'cleaned' ? usableItems : set.items}
          onClose={() => setEventType(undefined)}
        />
      )}
    </Screen>
  );
}

/** The screen of one member's PPE. */
export function SetDetail({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwnSet = memberId === useMembership().member.id;
  const title = t(isOwnSet ? 'ppe.set.ownTitle' : 'ppe.title');

  return (
    <QueryScreen title={title} query={usePpeSet(memberId)}>
      {set => <SetView set={set} title={title} />}
    </QueryScreen>
  );
}
