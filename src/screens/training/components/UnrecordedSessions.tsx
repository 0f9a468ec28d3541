import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { useNearbySessions } from '../../../hooks/trainingSessions';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { toCalendarDate, type CalendarDate } from '../../../utils/calendarDate';
import { canManageStation } from '../../../utils/permissions';
import { TrainingSessionRow } from './TrainingSessionRow';

interface UnrecordedSessionsProps {
  /** The last date to list. */
  to: CalendarDate;
  onSelect(sessionId: string): void;
}

/** The recent sessions that have no attendance yet. For officers and administrators. */
export function UnrecordedSessions({ to, onSelect }: UnrecordedSessionsProps): ReactNode {
  const { t } = useTranslation();
  const { stationId } = useStationFilter();
  const { member } = useMembership();
  const { data: nearbySessions = [] } = useNearbySessions(useToday(), stationId);
  const sessions = nearbySessions
    .filter(session => session.attendeeCount === 0 && toCalendarDate(session.start) <= to)
    .filter(session => session.stationId === null || canManageStation(member, session.stationId));
  if (sessions.length === 0) return null;

  return (
    <Section title={t('training.sessions.unrecorded')}>
      <CardList>
        {sessions.map(session => (
          <TrainingSessionRow
            key={session.id}
            session={session}
            showsDate
            onPress={() => onSelect(session.id)}
          />
        ))}
      </CardList>
    </Section>
  );
}
