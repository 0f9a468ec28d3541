import type { ReactNode } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { DUE_APPEARANCES } from '../../../constants/assets';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { DueMaintenance } from '../../../services/maintenance';
import { joinDetails } from '../../../utils/text';
import { formatTimeUntilDue } from '../assetText';
import { DueStatusBadge } from './AssetBadges';

export function DueMaintenanceRow({ maintenance }: { maintenance: DueMaintenance }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { assetId, assetName, name, nextDue, dueStatus } = maintenance;
  return (
    <ListRow
      leading={<IconTile icon="wrench-outline" tone={DUE_APPEARANCES[dueStatus].tone} />}
      title={assetName}
      subtitle={joinDetails(name, formatTimeUntilDue(nextDue, today))}
      trailing={<DueStatusBadge dueStatus={dueStatus} />}
      onPress={() => navigation.navigate('Asset', { assetId })}
    />
  );
}
