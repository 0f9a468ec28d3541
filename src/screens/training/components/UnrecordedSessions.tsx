import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { useTrainingSessions } from '../../../hooks/trainingSessions';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { addDays, type CalendarDate } from '../../../utils/calendarDate';
import { TrainingSessionRow } from './TrainingSessionRow';

const LOOKBACK_DAY_COUNT = 30;

interface UnrecordedSessionsProps {
  /** The last date to list. */
  to: CalendarDate;
  onSelect(sessionId: string): void;
}

/** The recent sessions that have no attendance yet. For officers and administrators. */
export function UnrecordedSessions({ to, onSelect }: UnrecordedSessionsProps): ReactNode {
  const { t } = useTranslation();
  const { stationId } = useStationFilter();
  const from = addDays(to, -LOOKBACK_DAY_COUNT);
  const { data: recentSessions = [] } = useTrainingSessions({ stationId, from, to });
  const sessions = recentSessions.filter(session => session.attendeeCount === 0);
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
