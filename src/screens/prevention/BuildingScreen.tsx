import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../components/common/FactRow';
import { TwoColumns } from '../../components/common/TwoColumns';
import { useBuilding, useUpdateBuilding } from '../../hooks/buildings';
import { useOpenDeficiencies } from '../../hooks/deficiencies';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Building } from '../../services/buildings';
import { canEditPrevention } from '../../utils/preventionPermissions';
import { joinDetails } from '../../utils/text';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectButton } from '../inspections/components/InspectButton';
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

function BuildingView({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const updateBuilding = useUpdateBuilding();
  const { id, address, dueStatus } = building;
  const hasDeficiencies = useOpenDeficiencies({ targetType: 'building', targetId: id }).length > 0;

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
          <InspectButton
            targetType="building"
            targetIds={[id]}
            label={hasDeficiencies ? t('prevention.buildings.reinspect') : undefined}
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
            >
              <FactRow facts={listInspectionFacts(building)} />
            </SummaryCard>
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
      {building => <BuildingView building={building} />}
    </QueryScreen>
  );
}
