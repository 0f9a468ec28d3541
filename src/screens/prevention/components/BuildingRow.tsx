import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { PendingBadge } from '../../../components/PendingBadge';
import { BUILDING_USE_ICONS, RISK_APPEARANCES } from '../../../constants/prevention';
import { useHasPendingInspection } from '../../../hooks/inspections';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Schemas } from '../../../services/apiTypes';
import type { Building } from '../../../services/buildings';
import { joinDetails } from '../../../utils/text';
import { InspectionDueBadge } from './InspectionDueBadge';

interface BuildingRowProps {
  building: Schemas['PlanBuilding'] & Partial<Building>;
  /** Replaces opening the building. */
  onPress?(): void;
}

export function BuildingTile({ building }: Pick<BuildingRowProps, 'building'>): ReactNode {
  return (
    <IconTile
      icon={BUILDING_USE_ICONS[building.use ?? 'other']}
      tone={RISK_APPEARANCES[building.riskLevel].tone}
    />
  );
}

export function BuildingRow({ building, onPress }: BuildingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { riskLevel, dueStatus = 'current', openDeficiencyCount = 0 } = building;
  const isPending = useHasPendingInspection(building.id);
  const dueBadge = dueStatus !== 'current' && <InspectionDueBadge dueStatus={dueStatus} />;
  return (
    <ListRow
      leading={<BuildingTile building={building} />}
      title={building.address}
      subtitle={joinDetails(
        building.name || building.municipality,
        t(`prevention.riskLevels.${riskLevel}`),
        openDeficiencyCount > 0 &&
          t('prevention.buildings.deficiencyCount', { count: openDeficiencyCount }),
      )}
      trailing={isPending ? <PendingBadge /> : dueBadge}
      onPress={onPress ?? (() => navigation.navigate('Building', { buildingId: building.id }))}
    />
  );
}
