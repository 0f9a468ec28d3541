import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card, CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { TimeRangeHeading } from '../../components/TimeRangeHeading';
import { useStationNameLookup } from '../../hooks/stations';
import { useTrainingSession } from '../../hooks/trainingSessions';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TrainingSessionDetail } from '../../services/trainingSessions';
import { toCalendarDate } from '../../utils/calendarDate';
import { OFFICER_ROLES } from '../../utils/permissions';
import { SessionActions } from './components/SessionActions';
import { SessionAttendees } from './components/SessionAttendees';

function SessionContent({ session }: { session: TrainingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { member } = useMembership();
  const getStationName = useStationNameLookup();
  const { id, stationId, start, end, location, instructor, notes } = session;
  const canRecord = OFFICER_ROLES.includes(member.role) && toCalendarDate(start) <= today;

  return (
    <Screen
      title={session.courseName}
      width="narrow"
      headerActions={<SessionActions session={session} />}
      footer={
        canRecord && (
          <Button
            size="large"
            icon="clipboard-check-outline"
            label={t(
              session.records.length > 0
                ? 'training.attendance.edit'
                : 'training.attendance.record',
            )}
            onPress={() => navigation.navigate('Attendance', { sessionId: id })}
          />
        )
      }
    >
      <TimeRangeHeading start={start} end={end} />
      <CardList>
        <DetailRow
          icon="fire-station"
          label={t('common.station')}
          value={stationId ? getStationName(stationId) : t('common.allStations')}
        />
        {location !== '' && (
          <DetailRow
            icon="map-marker-outline"
            label={t('training.fields.location')}
            value={location}
          />
        )}
        {instructor !== '' && (
          <DetailRow
            icon="human-male-board"
            label={t('training.fields.instructor')}
            value={instructor}
          />
        )}
      </CardList>
      {notes !== '' && (
        <Section title={t('training.fields.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <SessionAttendees session={session} />
    </Screen>
  );
}

export default function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingSession(useRouteParams<'TrainingSession'>().sessionId);
  return (
    <QueryScreen title={t('training.sessions.one')} query={query}>
      {session => <SessionContent session={session} />}
    </QueryScreen>
  );
}
