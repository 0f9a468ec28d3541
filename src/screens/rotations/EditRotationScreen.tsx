import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useRotation } from '../../hooks/rotations';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { RotationForm } from './components/RotationForm';
import { toRotationFormValues } from './rotationForm';

export default function EditRotationScreen(): ReactNode {
  const { t } = useTranslation();
  const rotationQuery = useRotation(useRouteParams<'EditRotation'>().rotationId);
  return (
    <QueryScreen title={t('rotations.edit.rotations')} query={rotationQuery}>
      {rotation => (
        <RotationForm
          id={rotation.id}
          stationId={rotation.stationId}
          initialValues={toRotationFormValues(rotation)}
        >
          <Notice tone="info" message={t('rotations.editNotice')} />
        </RotationForm>
      )}
    </QueryScreen>
  );
}
