import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useDepartmentTime';
import { useRouteParams } from '../../navigation/hooks';
import { useDefaultStationId } from '../shifts/useDefaultStationId';
import { RotationForm } from './components/RotationForm';
import { getDefaultRotationValues } from './rotationForm';

export default function NewRotationScreen(): ReactNode {
  const stationId = useDefaultStationId(useRouteParams<'NewRotation'>()?.stationId);
  const today = useToday();
  return <RotationForm initialValues={getDefaultRotationValues(stationId, today)} />;
}
