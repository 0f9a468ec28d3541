import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deficiency } from '../../../services/deficiencies';
import { formatDayAndMonth } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { InspectionDueBadge } from './InspectionDueBadge';

interface OpenDeficiencyRowProps {
  deficiency: Pick<Deficiency, 'item' | 'description' | 'deadline' | 'overdue'> & {
    buildingId: string;
    address: string;
  };
}

/** A deficiency on the dashboard. It opens its building. */
export function OpenDeficiencyRow({ deficiency }: OpenDeficiencyRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { buildingId, address, item, description, deadline, overdue } = deficiency;
  return (
    <ListRow
      leading={<IconTile icon="alert-outline" tone={overdue ? 'error' : 'warning'} />}
      title={address}
      subtitle={joinDetails(
        item || description,
        deadline && t('inspections.deficiencies.dueOn', { date: formatDayAndMonth(deadline) }),
      )}
      trailing={overdue && <InspectionDueBadge dueStatus="overdue" />}
      onPress={() => navigation.navigate('Building', { buildingId })}
    />
  );
}
