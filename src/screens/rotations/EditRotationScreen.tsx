import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRotation } from '../../hooks/rotations';
import { useToday } from '../../hooks/useDepartmentTime';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { RotationForm } from './components/RotationForm';
import { toRotationFormValues } from './rotationForm';

export default function EditRotationScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const rotationQuery = useRotation(useRouteParams<'EditRotation'>().rotationId);
  return (
    <QueryScreen title={t('rotations.edit.rotations')} query={rotationQuery}>
      {rotation => (
        <RotationForm id={rotation.id} initialValues={toRotationFormValues(rotation, today)} />
      )}
    </QueryScreen>
  );
}
