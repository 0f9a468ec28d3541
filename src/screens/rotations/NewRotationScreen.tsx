import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useDepartmentTime';
import { useRouteParams } from '../../navigation/hooks';
import { StationTabs } from '../planning/components/StationTabs';
import { useDefaultStationId } from '../shifts/useDefaultStationId';
import { RotationForm } from './components/RotationForm';

export default function NewRotationScreen(): ReactNode {
  const stationId = useDefaultStationId(useRouteParams<'NewRotation'>()?.stationId);
  const today = useToday();
  return (
    <RotationForm
      key={stationId}
      stationId={stationId}
      initialValues={{
        pattern: 'weekly',
        anchorDate: today,
        cycleDays: '14',
        weekdays: ['0', '1', '2', '3', '4', '5', '6'],
        templates: [],
        teams: [],
      }}
    >
      <StationTabs stationId={stationId} />
    </RotationForm>
  );
}
