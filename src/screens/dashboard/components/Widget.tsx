import type { ReactNode } from 'react';
import type { WidgetData, WidgetName } from '../../../services/dashboard';
import { DueMaintenanceRow } from '../../assets/components/DueMaintenanceRow';
import { BuildingRow } from '../../prevention/components/BuildingRow';
import { OpenDeficiencyRow } from '../../prevention/components/OpenDeficiencyRow';
import { IssueRow } from '../../readiness/components/IssueRow';
import { ReplacementRow } from '../../replacements/components/ReplacementRow';
import { OwnHoursCard } from '../../shifts/components/HoursSummary';
import { ShiftRow } from '../../shifts/components/ShiftRow';
import { CertificationRow } from '../../training/components/CertificationRow';
import { ComplianceCard } from '../../training/components/ComplianceCard';
import { WaterPointRow } from '../../waterPoints/components/WaterPointRow';
import { ListWidget } from './ListWidget';

const RENDERERS: { [Name in WidgetName]: (data: WidgetData[Name]) => ReactNode } = {
  upcomingShifts: summary => (
    <ListWidget
      name="upcomingShifts"
      icon="calendar-blank-outline"
      summary={summary}
      renderRow={shift => <ShiftRow shift={shift} />}
      onSeeAll={({ navigate }) => navigate('Calendar', { filter: 'mine' })}
    />
  ),
  openReplacements: summary => (
    <ListWidget
      name="openReplacements"
      icon="swap-horizontal"
      summary={summary}
      renderRow={replacement => <ReplacementRow replacement={replacement} />}
      onSeeAll={({ navigate }) => navigate('Replacements')}
    />
  ),
  readiness: summary => (
    <ListWidget
      name="readiness"
      icon="shield-check-outline"
      summary={summary}
      renderRow={issue => <IssueRow issue={issue} showsContext />}
      onSeeAll={({ navigate }) => navigate('Readiness')}
    />
  ),
  dueMaintenance: summary => (
    <ListWidget
      name="dueMaintenance"
      icon="wrench-outline"
      summary={summary}
      renderRow={maintenance => <DueMaintenanceRow maintenance={maintenance} />}
      onSeeAll={({ navigate }) => navigate('Assets', { maintenanceDue: 'true' })}
    />
  ),
  expiringCertifications: summary => (
    <ListWidget
      name="expiringCertifications"
      icon="certificate-outline"
      summary={summary}
      renderRow={certification => <CertificationRow certification={certification} />}
      onSeeAll={({ navigate }) => navigate('Training', { tab: 'renewals' })}
    />
  ),
  hoursThisMonth: totals => <OwnHoursCard totals={totals} />,
  compliance: summary => <ComplianceCard summary={summary} />,
  dueBuildings: summary => (
    <ListWidget
      name="dueBuildings"
      icon="home-search-outline"
      summary={summary}
      renderRow={building => <BuildingRow building={building} />}
      onSeeAll={({ navigate }) => navigate('Prevention', { tab: 'buildings', view: 'due' })}
    />
  ),
  buildingDeficiencies: summary => (
    <ListWidget
      name="buildingDeficiencies"
      icon="clipboard-check-outline"
      summary={summary}
      renderRow={deficiency => <OpenDeficiencyRow deficiency={deficiency} />}
      onSeeAll={({ navigate }) =>
        navigate('Prevention', { tab: 'buildings', view: 'deficiencies' })
      }
    />
  ),
  unusableWaterPoints: summary => (
    <ListWidget
      name="unusableWaterPoints"
      icon="fire-hydrant"
      summary={summary}
      renderRow={waterPoint => <WaterPointRow waterPoint={waterPoint} />}
      onSeeAll={({ navigate }) => navigate('Prevention', { tab: 'water-points', view: 'unusable' })}
    />
  ),
};

export function Widget<Name extends WidgetName>({
  name,
  data,
}: {
  name: Name;
  data: WidgetData[Name] | undefined;
}): ReactNode {
  return data ? RENDERERS[name](data) : null;
}
