import { useTranslation } from 'react-i18next';
import { TextCell, TitleCell } from '../../components/table/Cells';
import type { ListTable } from '../../components/table/columns';
import { useServerSort } from '../../components/table/useServerSort';
import { useAppNavigation } from '../../navigation/hooks';
import type { Schemas } from '../../services/apiTypes';
import type { Building } from '../../services/buildings';
import { formatDate } from '../../utils/dateFormat';
import { BuildingTile } from './components/BuildingRow';
import { InspectionDueBadge } from './components/InspectionDueBadge';

type SortKey = Schemas['BuildingSortKey'];

export function useBuildingTable(): ListTable<Building, SortKey> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    ...useServerSort<SortKey>(),
    onPressRow: ({ id }) => navigation.navigate('Building', { buildingId: id }),
    columns: [
      {
        key: 'address',
        label: t('prevention.fields.address'),
        flex: 2.4,
        renderCell: building => (
          <TitleCell
            leading={<BuildingTile building={building} />}
            title={building.address}
            subtitle={building.name || building.municipality}
          />
        ),
      },
      {
        key: 'riskLevel',
        label: t('prevention.fields.riskLevel'),
        flex: 1.1,
        renderCell: ({ riskLevel }) => <TextCell text={t(`prevention.riskLevels.${riskLevel}`)} />,
      },
      {
        key: 'openDeficiencyCount',
        label: t('prevention.buildings.views.deficiencies'),
        flex: 0.9,
        renderCell: ({ openDeficiencyCount: count }) => (
          <TextCell
            color="warning"
            text={count > 0 ? t('prevention.buildings.deficiencyCount', { count }) : null}
          />
        ),
      },
      {
        key: 'nextInspection',
        label: t('prevention.fields.nextInspection'),
        flex: 1.2,
        renderCell: ({ nextInspection }) => (
          <TextCell text={nextInspection && formatDate(nextInspection)} />
        ),
      },
      {
        label: t('assets.fields.status'),
        flex: 1.2,
        renderCell: ({ dueStatus }) => <InspectionDueBadge dueStatus={dueStatus} />,
      },
    ],
  };
}
