import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { Card, CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useActiveMembers } from '../../../hooks/members';
import { usePendingSheets } from '../../../hooks/trainingRecords';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TrainingRecord } from '../../../services/trainingRecords';
import type { TrainingSessionDetail } from '../../../services/trainingSessions';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatHours } from '../../../utils/numberFormat';
import { OFFICER_ROLES } from '../../../utils/permissions';
import { PendingAttendanceBadge } from './TrainingSessionRow';

function PendingAttendees({ memberIds }: { memberIds: string[] }): ReactNode {
  const { data: members = [] } = useActiveMembers();
  return (
    <CardList>
      {members
        .filter(member => memberIds.includes(member.id))
        .map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            trailing={<PendingAttendanceBadge />}
          />
        ))}
    </CardList>
  );
}

function NoAttendeesCard({ session }: { session: TrainingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const officerKey = toCalendarDate(session.start) > useToday() ? 'notOpen' : 'empty';
  return (
    <Card>
      <Text variant="secondary">
        {t(`training.attendance.${isOfficer ? officerKey : 'emptyOwn'}`)}
      </Text>
    </Card>
  );
}

function RecordedAttendees({ records }: { records: TrainingRecord[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardList>
      {records.map(({ id, memberName, hours, certificationId }) => (
        <ListRow
          key={id}
          leading={<Avatar name={memberName} />}
          title={memberName}
          subtitle={t('training.attendance.completed', { hours: formatHours(hours) })}
          onPress={() => navigation.navigate('Certification', { certificationId })}
        />
      ))}
    </CardList>
  );
}

export function SessionAttendees({ session }: { session: TrainingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const pendingIds = usePendingSheets().find(sheet => sheet.id === session.id)?.body.memberIds;
  const count = pendingIds?.length ?? session.attendeeCount;

  function renderAttendees(): ReactNode {
    if ((pendingIds ?? session.records).length === 0) return <NoAttendeesCard session={session} />;
    return pendingIds ? (
      <PendingAttendees memberIds={pendingIds} />
    ) : (
      <RecordedAttendees records={session.records} />
    );
  }

  return (
    <Section
      title={t('training.attendance.section')}
      detail={count > 0 ? t('training.attendance.count', { count }) : undefined}
    >
      {renderAttendees()}
    </Section>
  );
}
