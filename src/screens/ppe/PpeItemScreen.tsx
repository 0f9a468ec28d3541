import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/common/ActionMenu';
import { Button } from '../../components/common/Button';
import { TwoColumns } from '../../components/common/TwoColumns';
import { usePpeEvents, usePpeItem } from '../../hooks/ppe';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { PpeEventType, PpeItem } from '../../services/ppe';
import { showToast } from '../../services/toast';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectionHistory } from '../inspections/components/InspectionHistory';
import { EventSheet } from './components/EventSheet';
import { ItemDetails } from './components/ItemDetails';
import { ItemHistory } from './components/ItemHistory';
import { ItemMenu } from './components/ItemMenu';
import { ItemSummary } from './components/ItemSummary';
import { EVENT_ICONS } from './eventIcons';
import { listPossibleEvents } from './itemActions';
import { canInspectItem, canManageItem } from './permissions';

const ISSUE_REFUSALS = {
  retired: 'ppe.errors.ppe_retired',
  repair: 'ppe.errors.ppe_in_repair',
} as const;

function ItemDetail({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
  const inspectAction: MenuAction = {
    label: t('inspections.record'),
    icon: 'clipboard-check-outline',
    onPress: () => navigation.navigate('NewInspection', { targetType: 'ppe', targetIds: item.id }),
  };
  const mainAction = canInspectItem(membership, item)
    ? inspectAction
    : canManage && eventActions[0];

  function issueItem(): void {
    if (item.status === 'in_service') setEventType('issued');
    else showToast({ message: t(ISSUE_REFUSALS[item.status]), tone: 'error' });
  }

  return (
    <Screen
      title={t(`ppe.types.${item.type}`)}
      headerActions={canManage && <ItemMenu item={item} eventActions={eventActions} />}
      footer={mainAction && <Button size="large" {...mainAction} />}
    >
      <TwoColumns
        first={
          <>
            <ItemSummary item={item} />
            {canManage && item.status === 'repair' && (
              <Button
                variant="outlined"
                icon={EVENT_ICONS.repaired}
                label={t('ppe.returnToService')}
                onPress={() => setEventType('repaired')}
              />
            )}
            {canManage && item.memberId === null && (
              <Button
                variant="outlined"
                icon={EVENT_ICONS.issued}
                label={t('ppe.actions.issued')}
                onPress={issueItem}
              />
            )}
            <ItemDetails item={item} />
          </>
        }
        second={
          <>
            <DeficiencySection targetType="ppe" targetId={item.id} canResolve={canManage} />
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
      {item => <ItemDetail item={item} />}
    </QueryScreen>
  );
}
