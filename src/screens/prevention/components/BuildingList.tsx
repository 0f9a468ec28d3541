import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useBuildings } from '../../../hooks/buildings';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { BuildingQuery } from '../../../services/buildings';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { useBuildingTable } from '../useBuildingTable';
import { useImportAction } from '../../imports/useImportAction';
import { BuildingRow } from './BuildingRow';

interface BuildingListProps {
  filters: BuildingQuery;
  showsDueOnly: boolean;
}

export function BuildingList({ filters, showsDueOnly }: BuildingListProps): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('building');
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const table = useBuildingTable();
  const query = useBuildings({
    ...filters,
    ...table.sortQuery,
    due: showsDueOnly ? 'true' : undefined,
  });
  const addAction = {
    label: t('prevention.buildings.addFirst'),
    onPress: () => navigation.navigate('NewBuilding'),
  };

  return (
    <QueryList
      query={query}
      table={table}
      isFiltered={Object.values(filters).some(Boolean)}
      renderRow={building => <BuildingRow building={building} />}
      emptyState={
        showsDueOnly ? (
          <EmptyState
            icon="check-circle-outline"
            title={t('prevention.buildings.noneDueTitle')}
            message={t('prevention.buildings.noneDueMessage')}
          />
        ) : (
          <EmptyState
            icon="office-building-outline"
            title={t('prevention.buildings.emptyTitle')}
            message={t('prevention.buildings.emptyMessage')}
            action={canEdit ? addAction : undefined}
            secondaryAction={importAction}
          />
        )
      }
    />
  );
}
