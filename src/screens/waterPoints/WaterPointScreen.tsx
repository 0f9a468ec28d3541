import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoColumns } from '../../components/common/TwoColumns';
import { WaterPointMap } from '../../components/map/WaterPointMap';
import { useIsWideEnough } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { useUpdateWaterPoint, useWaterPoint } from '../../hooks/waterPoints';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { WaterPoint } from '../../services/waterPoints';
import { canInspectWaterPoint } from '../../utils/preventionPermissions';
import { formatWaterPointName } from '../../utils/waterPointFormat';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectButton } from '../inspections/components/InspectButton';
import { InspectionHistory } from '../inspections/components/InspectionHistory';
import { PendingFailureNotice } from '../inspections/components/PendingFailureNotice';
import { ArchivedNotice } from '../prevention/components/ArchivedNotice';
import { DetailsSection } from '../prevention/components/DetailsSection';
import { RecordActions } from '../prevention/components/RecordActions';
import { FlowTestSection } from './components/FlowTestSection';
import { ReturnToServiceButton } from './components/ReturnToServiceButton';
import { WaterPointSummary } from './components/WaterPointSummary';

function WaterPointView({ waterPoint }: { waterPoint: WaterPoint }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateWaterPoint = useUpdateWaterPoint();
  const { id, archived } = waterPoint;
  const canInspect = canInspectWaterPoint(useMembership().member, waterPoint) && !archived;
  const name = formatWaterPointName(waterPoint);
  const hasTwoColumns = useIsWideEnough('twoColumns');
  const map = <WaterPointMap waterPoints={[waterPoint]} />;

  return (
    <Screen
      title={name}
      subtitle={waterPoint.address}
      headerActions={
        <RecordActions
          title={name}
          record={waterPoint}
          onUpdate={updateWaterPoint.mutateAsync}
          onEdit={() => navigation.navigate('EditWaterPoint', { waterPointId: id })}
        />
      }
      footer={canInspect && <InspectButton targetType="water_point" targetIds={[id]} />}
    >
      {archived && <ArchivedNotice />}
      <TwoColumns
        first={
          <>
            <WaterPointSummary waterPoint={waterPoint} />
            <PendingFailureNotice targetId={id} />
            {canInspect && waterPoint.status !== 'usable' && (
              <ReturnToServiceButton waterPoint={waterPoint} />
            )}
            <DeficiencySection targetType="water_point" targetId={id} canResolve={canInspect} />
            {!hasTwoColumns && map}
            <DetailsSection
              record={waterPoint}
              rows={[
                {
                  icon: 'road-variant',
                  label: t('waterPoints.fields.accessNotes'),
                  text: waterPoint.accessNotes,
                },
              ]}
            />
          </>
        }
        second={
          <>
            {hasTwoColumns && map}
            <InspectionHistory targetType="water_point" targetId={id} />
            <FlowTestSection waterPointId={id} canAdd={canInspect} />
          </>
        }
      />
    </Screen>
  );
}

export default function WaterPointScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWaterPoint(useRouteParams<'WaterPoint'>().waterPointId);
  return (
    <QueryScreen title={t('waterPoints.title')} query={query}>
      {waterPoint => <WaterPointView waterPoint={waterPoint} />}
    </QueryScreen>
  );
}
