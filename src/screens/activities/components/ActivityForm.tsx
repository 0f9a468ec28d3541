import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useActiveMembers } from '../../../hooks/members';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { FormScreen } from '../../../layout/FormScreen';
import { QueryScreen } from '../../../layout/QueryScreen';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Activity, NewActivity } from '../../../services/activities';
import { showToast } from '../../../services/toast';
import { canManageMember } from '../../../utils/permissions';
import { resolveTimeRange, timeRangeFields } from '../../../utils/timeRangeForm';
import { notesField, requireField } from '../../../utils/validation';
import { MemberPicker } from '../../members/components/MemberPicker';
import { LockedPeriodNotice } from './LockedPeriodNotice';

const activityFormSchema = z.object({
  ...timeRangeFields,
  typeId: requireField(z.string()),
  stationId: requireField(z.string()),
  number: z.string().trim().max(40),
  notes: notesField,
  memberIds: z.array(z.string()).min(1),
});

/** An officer may remove all of their own members from another station's activity. */
const attendeesFormSchema = activityFormSchema.extend({ memberIds: z.array(z.string()) });

interface ActivityFormProps {
  title: string;
  initialValues: z.input<typeof activityFormSchema>;
  onSave(activity: NewActivity): Promise<Activity>;
  /** Omitted to edit the attendees only. */
  fields?: ReactNode;
  isLocked?: boolean;
}

export function ActivityForm({
  title,
  initialValues,
  onSave,
  fields,
  isLocked,
}: ActivityFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member: viewer } = useMembership();
  const membersQuery = useActiveMembers();
  const form = useForm({
    schema: fields ? activityFormSchema : attendeesFormSchema,
    initialValues,
    onSubmit: async values => {
      const { id } = await onSave(resolveTimeRange(values));
      showToast({ message: t('activities.saved') });
      navigation.popTo('Activity', { activityId: id });
    },
  });
  const count = form.values.memberIds.length;

  return (
    <QueryScreen title={title} query={membersQuery}>
      {members => (
        <FormScreen
          title={title}
          containsList
          form={form}
          submitLabel={count > 0 ? t('training.attendance.submit', { count }) : t('common.save')}
        >
          <MemberPicker
            title={t('training.attendance.members')}
            members={members.filter(member => canManageMember(viewer, member))}
          >
            {isLocked && <LockedPeriodNotice />}
            {fields}
          </MemberPicker>
        </FormScreen>
      )}
    </QueryScreen>
  );
}
