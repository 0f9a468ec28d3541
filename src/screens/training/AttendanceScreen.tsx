import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSection } from '../../components/forms/FormSection';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { QueryView } from '../../components/QueryView';
import { useCourseOptions } from '../../hooks/courses';
import { useActiveMembers } from '../../hooks/members';
import { useTrainingSession } from '../../hooks/trainingSessions';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TrainingSessionDetail } from '../../services/trainingSessions';
import { canManageMember } from '../../utils/permissions';
import { MemberPicker } from '../members/components/MemberPicker';
import { UnrecordedSessions } from './components/UnrecordedSessions';
import { useAttendanceForm } from './useAttendanceForm';

function AttendanceForm({ session }: { session?: TrainingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { member: viewer } = useMembership();
  const { stationId } = useStationFilter();
  const courseOptions = useCourseOptions();
  const membersQuery = useActiveMembers();
  const members = membersQuery.data?.filter(member => canManageMember(viewer, member)) ?? [];
  const form = useAttendanceForm(members, session);
  const count = form.values.memberIds.length;

  return (
    <FormScreen
      title={t('training.attendance.title')}
      containsList
      form={form}
      submitLabel={count > 0 ? t('training.attendance.submit', { count }) : t('common.save')}
    >
      <QueryView query={membersQuery}>
        {() => (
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
              {!session && (
                <SelectField
                  name="courseId"
                  label={t('training.fields.course')}
                  options={courseOptions}
                />
              )}
              <DateTimeField name="completedOn" mode="date" label={t('training.fields.date')} />
              <TextField
                name="hours"
                label={t('training.fields.hours')}
                hint={t('training.attendance.hint')}
                inputMode="decimal"
              />
            </FormSection>
          </MemberPicker>
        )}
      </QueryView>
    </FormScreen>
  );
}

function SessionAttendanceForm({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingSession(sessionId);
  return (
    <QueryScreen title={t('training.attendance.title')} query={query}>
      {session => <AttendanceForm session={session} />}
    </QueryScreen>
  );
}

export default function AttendanceScreen(): ReactNode {
  const sessionId = useRouteParams<'Attendance'>()?.sessionId;
  return sessionId ? <SessionAttendanceForm sessionId={sessionId} /> : <AttendanceForm />;
}
