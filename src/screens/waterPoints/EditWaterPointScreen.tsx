import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateWaterPoint, useWaterPoint } from '../../hooks/waterPoints';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { formatWaterPointName } from '../../utils/waterPointFormat';
import { WaterPointFields } from './components/WaterPointFields';
import { toWaterPointFormValues, waterPointFormSchema } from './waterPointForm';

export default function EditWaterPointScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWaterPoint(useRouteParams<'EditWaterPoint'>().waterPointId);
  const updateWaterPoint = useUpdateWaterPoint();
  const title = t('waterPoints.edit');
  return (
    <QueryScreen title={title} query={query}>
      {point => (
        <EditRecordScreen
          title={title}
          subtitle={formatWaterPointName(point)}
          record={point}
          schema={waterPointFormSchema}
          initialValues={toWaterPointFormValues(point)}
          onSave={updateWaterPoint.mutateAsync}
        >
          <WaterPointFields />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
