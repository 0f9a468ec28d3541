import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { TwoColumns } from '../../components/common/TwoColumns';
import { useBuilding, useUpdateBuilding } from '../../hooks/buildings';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Building } from '../../services/buildings';
import { canEditPrevention } from '../../utils/preventionPermissions';
import { joinDetails } from '../../utils/text';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectionHistory } from '../inspections/components/InspectionHistory';
import { ArchivedNotice } from './components/ArchivedNotice';
import { BuildingDetails } from './components/BuildingDetails';
import { BuildingMap } from './components/BuildingMap';
import { BuildingPlans } from './components/BuildingPlans';
import { ContactSection } from './components/ContactSection';
import { InspectionDueBadge } from './components/InspectionDueBadge';
import { NoticeCard } from './components/NoticeCard';
import { RecordActions } from './components/RecordActions';
import { RiskBadge } from './components/RiskBadge';
import { SummaryCard } from './components/SummaryCard';
import { listInspectionFacts } from './inspectionFacts';

function BuildingContent({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const updateBuilding = useUpdateBuilding();
  const { id, address, dueStatus } = building;
  const hasDeficiencies = building.openDeficiencyCount > 0;

  return (
    <Screen
      title={address}
      subtitle={joinDetails(building.name, building.municipality)}
      headerActions={
        <RecordActions
          title={address}
          record={building}
          onUpdate={updateBuilding.mutateAsync}
          onEdit={() => navigation.navigate('EditBuilding', { buildingId: id })}
        />
      }
      footer={
        canEdit &&
        !building.archived && (
          <Button
            size="large"
            icon="clipboard-check-outline"
            label={t(hasDeficiencies ? 'prevention.buildings.reinspect' : 'inspections.record')}
            onPress={() =>
              navigation.navigate('NewInspection', { targetType: 'building', targetIds: id })
            }
          />
        )
      }
    >
      {building.archived && <ArchivedNotice />}
      <TwoColumns
        first={
          <>
            <SummaryCard
              badges={
                <>
                  <RiskBadge riskLevel={building.riskLevel} />
                  <InspectionDueBadge dueStatus={dueStatus} />
                </>
              }
              facts={listInspectionFacts(building)}
            />
            <DeficiencySection targetType="building" targetId={id} canResolve={canEdit} />
            {canEdit && hasDeficiencies && <NoticeCard building={building} />}
            <BuildingPlans buildingId={id} />
            <InspectionHistory targetType="building" targetId={id} />
          </>
        }
        second={
          <>
            <BuildingMap building={building} />
            <ContactSection contacts={building.contacts} />
            <BuildingDetails building={building} />
          </>
        }
      />
    </Screen>
  );
}

export default function BuildingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBuilding(useRouteParams<'Building'>().buildingId);
  return (
    <QueryScreen title={t('prevention.buildings.title')} query={query}>
      {building => <BuildingContent building={building} />}
    </QueryScreen>
  );
}
