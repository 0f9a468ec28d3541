import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useCourseNameLookup } from '../../hooks/courses';
import { usePendingSheets } from '../../hooks/trainingRecords';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm, type Form } from '../../hooks/useForm';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Member } from '../../services/members';
import { enqueueWrite } from '../../services/offline/writeQueue';
import { showToast } from '../../services/toast';
import type { AttendanceInput } from '../../services/trainingRecords';
import type { TrainingSessionDetail } from '../../services/trainingSessions';
import { parseWallClock, toCalendarDate } from '../../utils/calendarDate';
import { formatDate } from '../../utils/dateFormat';
import { formatHours, formatNumberInput } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { createNumberField, requireField } from '../../utils/validation';
import { createPastDateField } from './formFields';

export interface AttendanceValues {
  courseId: string;
  completedOn: string;
  hours: string;
  memberIds: string[];
}

/** A pending sheet comes first, then the stored records, then the session's own date and duration. */
function toSessionValues(
  session: TrainingSessionDetail,
  pending?: AttendanceInput,
): AttendanceValues {
  const saved = pending ?? session.records[0];
  const durationHours = parseWallClock(session.end).diff(
    parseWallClock(session.start),
    'hour',
    true,
  );
  return {
    courseId: session.courseId,
    completedOn: saved?.completedOn ?? toCalendarDate(session.start),
    hours: formatNumberInput(saved?.hours ?? Number(durationHours.toFixed(2))),
    memberIds: pending?.memberIds ?? session.records.map(record => record.memberId),
  };
}

export function useAttendanceForm(
  members: Member[],
  session?: TrainingSessionDetail,
): Form<AttendanceValues> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const getCourseName = useCourseNameLookup();
  const { courseId = '', memberId } = useRouteParams<'Attendance'>() ?? {};
  const [sheetId] = useState(() => session?.id ?? createUuid());
  const pendingSheet = usePendingSheets().find(sheet => sheet.id === sheetId);
  // Fixed on opening, so that a member whom someone else adds meanwhile is not reported absent.
  const [initialValues] = useState(() =>
    session
      ? toSessionValues(session, pendingSheet?.body)
      : { courseId, completedOn: today, hours: '', memberIds: memberId ? [memberId] : [] },
  );
  const recordedIds = session ? initialValues.memberIds : [];

  return useForm({
    schema: z.object({
      courseId: requireField(z.string()),
      completedOn: createPastDateField(today),
      hours: createNumberField(z.number().min(0).max(2000)),
      memberIds: z
        .array(z.string())
        .min(recordedIds.length > 0 ? 0 : 1)
        .max(1000),
    }),
    initialValues,
    onSubmit: async sheet => {
      const attendees = members.filter(member => sheet.memberIds.includes(member.id));
      await enqueueWrite('put', '/attendance-sheets/{id}', {
        id: sheetId,
        body: {
          ...sheet,
          absentMemberIds: recordedIds.filter(id => !sheet.memberIds.includes(id)),
        },
        summary: {
          title: joinDetails(t('training.attendance.title'), getCourseName(sheet.courseId)),
          details: [
            joinDetails(formatDate(sheet.completedOn), formatHours(sheet.hours)),
            attendees.map(member => member.displayName).join(', '),
          ],
        },
      });
      showToast({ message: t('training.attendance.saved') });
      navigation.goBack();
    },
  });
}
