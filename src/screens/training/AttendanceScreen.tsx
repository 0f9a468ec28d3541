import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSection } from '../../components/forms/FormSection';
import { TextField } from '../../components/forms/TextField';
import { useActiveMembers } from '../../hooks/members';
import { useTrainingSession } from '../../hooks/trainingSessions';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Member } from '../../services/members';
import type { TrainingSessionDetail } from '../../services/trainingSessions';
import { canManageMember } from '../../utils/permissions';
import { MemberPicker } from '../members/components/MemberPicker';
import { CourseSelectField } from './components/CourseSelectField';
import { UnrecordedSessions } from './components/UnrecordedSessions';
import { useAttendanceForm } from './useAttendanceForm';

function AttendanceForm({
  members,
  session,
}: {
  members: Member[];
  session?: TrainingSessionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { stationId } = useStationFilter();
  const form = useAttendanceForm(members, session);
  const count = form.values.memberIds.length;

  return (
    <FormScreen
      title={t('training.attendance.title')}
      containsList
      form={form}
      submitLabel={count > 0 ? t('training.attendance.submit', { count }) : t('common.save')}
    >
      <MemberPicker
        title={t('training.attendance.members')}
        members={members}
        initialStationId={session?.stationId ?? stationId}
      >
        {!session && form.initialValues.memberIds.length === 0 && (
          <UnrecordedSessions
            to={today}
            onSelect={sessionId => navigation.setParams({ sessionId })}
          />
        )}
        <FormSection title={session?.courseName ?? t('training.attendance.withoutSession')}>
          {!session && <CourseSelectField />}
          <DateTimeField name="completedOn" mode="date" label={t('training.fields.date')} />
          <TextField
            name="hours"
            label={t('training.fields.hours')}
            hint={t('training.attendance.hint')}
            inputMode="decimal"
          />
        </FormSection>
      </MemberPicker>
    </FormScreen>
  );
}

function SessionAttendanceForm({
  members,
  sessionId,
}: {
  members: Member[];
  sessionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingSession(sessionId);
  return (
    <QueryScreen title={t('training.attendance.title')} query={query}>
      {session => <AttendanceForm members={members} session={session} />}
    </QueryScreen>
  );
}

export default function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const sessionId = useRouteParams<'Attendance'>()?.sessionId;
  const membersQuery = useActiveMembers();

  function renderForm(activeMembers: Member[]): ReactNode {
    const members = activeMembers.filter(member => canManageMember(viewer, member));
    return sessionId ? (
      <SessionAttendanceForm members={members} sessionId={sessionId} />
    ) : (
      <AttendanceForm members={members} />
    );
  }

  return (
    <QueryScreen title={t('training.attendance.title')} query={membersQuery}>
      {renderForm}
    </QueryScreen>
  );
}
