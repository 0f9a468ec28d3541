import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/common/ActionMenu';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PREVENTION_TABS } from '../../constants/prevention';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { buildOptions } from '../../utils/options';
import { canEditPrevention } from '../../utils/preventionPermissions';
import { useImportAction } from '../imports/useImportAction';
import { PlansTab } from '../responsePlans/components/PlansTab';
import { WaterPointsTab } from '../waterPoints/components/WaterPointsTab';
import { BuildingsTab } from './components/BuildingsTab';

const TABS = {
  buildings: {
    Content: BuildingsTab,
    addRoute: 'NewBuilding',
    addLabelKey: 'prevention.buildings.add',
  },
  'water-points': {
    Content: WaterPointsTab,
    addRoute: 'NewWaterPoint',
    addLabelKey: 'waterPoints.add',
  },
  plans: { Content: PlansTab, addRoute: 'NewResponsePlan', addLabelKey: 'prevention.plans.add' },
} as const;

export default function PreventionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const params = useRouteParams<'Prevention'>();
  const tab = PREVENTION_TABS.find(name => name === params?.tab) ?? 'buildings';
  const { Content, addRoute, addLabelKey } = TABS[tab];
  const canEdit = canEditPrevention(member);
  const entityType = tab === 'water-points' ? 'water_point' : 'building';
  const importAction = useImportAction(entityType);

  return (
    <Screen
      title={t('prevention.title')}
      containsList
      width="full"
      addAction={
        canEdit
          ? { label: t(addLabelKey), onPress: () => navigation.navigate(addRoute) }
          : undefined
      }
      headerActions={
        <ActionMenu
          title={t('prevention.title')}
          actions={[
            canEdit && {
              icon: 'format-list-checks',
              label: t('inspections.checklists.title'),
              onPress: () => navigation.navigate('Checklists', { targetType: entityType }),
            },
            importAction ?? false,
            member.role === 'admin' && {
              icon: 'road-variant',
              label: t('waterPoints.streetMap.title'),
              onPress: () => navigation.navigate('StreetMap'),
            },
          ]}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('prevention.title')}
          isFullWidth={isCompact}
          options={buildOptions(PREVENTION_TABS, name => t(`prevention.tabs.${name}`))}
          value={tab}
          onChange={name => navigation.setParams({ tab: name, view: undefined })}
        />
      }
    >
      <Content />
    </Screen>
  );
}
