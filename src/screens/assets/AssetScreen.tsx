import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { TwoColumns } from '../../components/common/TwoColumns';
import { useAsset } from '../../hooks/assets';
import { useStationNameLookup } from '../../hooks/stations';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { Asset } from '../../services/assets';
import { canManageStation } from '../../utils/permissions';
import { DeficiencySection } from '../inspections/components/DeficiencySection';
import { InspectButton } from '../inspections/components/InspectButton';
import { InspectionHistory } from '../inspections/components/InspectionHistory';
import { PendingFailureNotice } from '../inspections/components/PendingFailureNotice';
import { AssetChangeSheet, type AssetChange } from './components/AssetChangeSheet';
import { AssetMenu } from './components/AssetMenu';
import { AssetSummary } from './components/AssetSummary';
import { EventSection } from './components/EventSection';
import { RecordSection } from './components/RecordSection';
import { ScheduleSection } from './components/ScheduleSection';
import { canInspectAsset } from './permissions';

function AssetView({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const getStationName = useStationNameLookup();
  const [change, setChange] = useState<AssetChange>();
  const isManager = canManageStation(membership.member, asset.stationId);
  const canEdit = isManager && !asset.archived;

  return (
    <Screen
      title={asset.name}
      subtitle={getStationName(asset.stationId)}
      headerActions={isManager && <AssetMenu asset={asset} onChange={setChange} />}
      footer={
        canInspectAsset(membership, asset) && (
          <InspectButton targetType="asset" targetIds={[asset.id]} />
        )
      }
    >
      <TwoColumns
        first={
          <>
            <AssetSummary asset={asset}>
              <PendingFailureNotice targetId={asset.id} />
              {canEdit && asset.status === 'out_of_service' && (
                <Button
                  variant="outlined"
                  icon="check"
                  label={t('assets.changes.in_service.action')}
                  onPress={() => setChange('in_service')}
                />
              )}
            </AssetSummary>
            <DeficiencySection targetType="asset" targetId={asset.id} canResolve={isManager} />
            <ScheduleSection asset={asset} canEdit={canEdit} />
          </>
        }
        second={
          <>
            <InspectionHistory targetType="asset" targetId={asset.id} />
            <RecordSection assetId={asset.id} canEdit={canEdit} />
            <EventSection assetId={asset.id} />
          </>
        }
      />
      {change && (
        <AssetChangeSheet asset={asset} change={change} onClose={() => setChange(undefined)} />
      )}
    </Screen>
  );
}

export default function AssetScreen(): ReactNode {
  const { t } = useTranslation();
  const assetQuery = useAsset(useRouteParams<'Asset'>().assetId);
  return (
    <QueryScreen title={t('assets.title')} query={assetQuery}>
      {asset => <AssetView key={asset.id} asset={asset} />}
    </QueryScreen>
  );
}
