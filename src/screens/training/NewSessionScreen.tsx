import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { canManageStation } from '../../utils/permissions';
import { SessionForm } from './components/SessionForm';

export default function NewSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { member } = useMembership();
  const { stationId: filteredId } = useStationFilter();
  const defaultId = member.role === 'admin' ? null : member.stationIds[0];
  const stationId = filteredId && canManageStation(member, filteredId) ? filteredId : defaultId;
  return (
    <SessionForm
      title={t('training.sessions.add')}
      initial={{ stationId, start: `${today}T19:00`, end: `${today}T22:00` }}
    />
  );
}
