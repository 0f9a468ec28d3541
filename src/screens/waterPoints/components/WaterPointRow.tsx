import type { ReactNode } from 'react';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { PendingBadge } from '../../../components/PendingBadge';
import { useHasPendingInspection } from '../../../hooks/inspections';
import { i18n } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { WaterPoint } from '../../../services/waterPoints';
import { joinDetails } from '../../../utils/text';
import { formatCapacity, formatWaterPointName } from '../../../utils/waterPointFormat';
import { InspectionDueBadge } from '../../prevention/components/InspectionDueBadge';
import { WaterPointStatusBadge } from './WaterPointStatusBadge';
import { WaterPointTile } from './WaterPointTile';

/** The most pressing exception, if any. */
function renderBadge(
  { status, dueStatus, flowTestDue }: WaterPoint,
  isPending: boolean,
): ReactNode {
  if (status !== 'usable') return <WaterPointStatusBadge status={status} />;
  if (isPending) return <PendingBadge />;
  if (dueStatus !== 'current') return <InspectionDueBadge dueStatus={dueStatus} />;
  return (
    flowTestDue && (
      <StatusBadge tone="warning" icon="gauge" label={i18n.t('waterPoints.flowTests.due')} />
    )
  );
}

export function WaterPointRow({ waterPoint }: { waterPoint: WaterPoint }): ReactNode {
  const navigation = useAppNavigation();
  const isPending = useHasPendingInspection(waterPoint.id);
  return (
    <ListRow
      leading={<WaterPointTile waterPoint={waterPoint} />}
      title={formatWaterPointName(waterPoint)}
      subtitle={joinDetails(waterPoint.address, formatCapacity(waterPoint))}
      trailing={renderBadge(waterPoint, isPending)}
      onPress={() => navigation.navigate('WaterPoint', { waterPointId: waterPoint.id })}
    />
  );
}
