import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/common/ActionMenu';
import { Button } from '../../components/common/Button';
import { TwoColumns } from '../../components/common/TwoColumns';
import { usePpeEvents, usePpeItem } from '../../hooks/ppe';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { PpeEventType, PpeItem } from '../../services/ppe';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectButton } from '../inspections/components/InspectButton';
import { InspectionHistory } from '../inspections/components/InspectionHistory';
import { PendingFailureNotice } from '../inspections/components/PendingFailureNotice';
import { EventSheet } from './components/EventSheet';
import { ItemDetails } from './components/ItemDetails';
import { ItemHistory } from './components/ItemHistory';
import { ItemMenu } from './components/ItemMenu';
import { ItemSummary } from './components/ItemSummary';
import { NextEventButton } from './components/NextEventButton';
import { EVENT_ICONS } from './eventIcons';
import { listPossibleEvents, proposeInspectionLevel } from './itemActions';
import { canInspectItem, canManageItem } from './permissions';

function ItemView({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const { data: history } = usePpeEvents(item.id);
  const [eventType, setEventType] = useState<PpeEventType>();
  const canManage = canManageItem(membership.member, item);

  const eventActions = listPossibleEvents(item, history).map((type): MenuAction => ({
    label: t(`ppe.actions.${type}`),
    icon: EVENT_ICONS[type],
    isDestructive: type === 'retired',
    onPress: () => setEventType(type),
  }));

  function renderMainAction(): ReactNode {
    if (!canInspectItem(membership, item)) {
      return canManage && eventActions[0] && <Button size="large" {...eventActions[0]} />;
    }
    const isAdvanced = proposeInspectionLevel(membership.member, item) === 'advanced';
    const label = isAdvanced ? t('ppe.recordAdvancedInspection') : undefined;
    return <InspectButton targetType="ppe" targetIds={[item.id]} label={label} />;
  }

  return (
    <Screen
      title={t(`ppe.types.${item.type}`)}
      headerActions={canManage && <ItemMenu item={item} eventActions={eventActions} />}
      footer={renderMainAction()}
    >
      <TwoColumns
        first={
          <>
            <ItemSummary item={item} />
            <PendingFailureNotice targetId={item.id} />
            {canManage && <NextEventButton item={item} onRecordEvent={setEventType} />}
            <DeficiencySection targetType="ppe" targetId={item.id} canResolve={canManage} />
            <ItemDetails item={item} />
          </>
        }
        second={
          <>
            <InspectionHistory targetType="ppe" targetId={item.id} />
            <ItemHistory itemId={item.id} canEdit={canManage} />
          </>
        }
      />
      {eventType && (
        <EventSheet type={eventType} items={[item]} onClose={() => setEventType(undefined)} />
      )}
    </Screen>
  );
}

export default function PpeItemScreen(): ReactNode {
  const { t } = useTranslation();
  const itemQuery = usePpeItem(useRouteParams<'PpeItem'>().itemId);
  return (
    <QueryScreen title={t('ppe.title')} query={itemQuery}>
      {item => <ItemView item={item} />}
    </QueryScreen>
  );
}
