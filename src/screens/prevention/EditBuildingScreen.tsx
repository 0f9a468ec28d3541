import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding, useUpdateBuilding } from '../../hooks/buildings';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { buildingFormSchema, toBuildingFormValues } from './buildingForm';
import { BuildingFields } from './components/BuildingFields';

export default function EditBuildingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBuilding(useRouteParams<'EditBuilding'>().buildingId);
  const updateBuilding = useUpdateBuilding();
  const title = t('prevention.buildings.edit');
  return (
    <QueryScreen title={title} query={query}>
      {building => (
        <EditRecordScreen
          title={title}
          subtitle={building.address}
          record={building}
          schema={buildingFormSchema}
          initialValues={toBuildingFormValues(building)}
          onSave={updateBuilding.mutateAsync}
        >
          <BuildingFields />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
