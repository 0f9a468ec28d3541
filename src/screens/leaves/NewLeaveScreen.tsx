import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice } from '../../components/common/Notice';
import { NotesField } from '../../components/forms/NotesField';
import { PeriodFields, validatePeriod } from '../../components/forms/PeriodFields';
import { SelectField } from '../../components/forms/SelectField';
import { useRequestLeave } from '../../hooks/leaves';
import { useActiveMembers } from '../../hooks/members';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { canViewPrivateRecords } from '../../utils/permissions';
import { dateField, notesField } from '../../utils/validation';

const leaveFormSchema = z
  .object({ memberId: z.string(), startsOn: dateField, endsOn: dateField, reason: notesField })
  .superRefine(validatePeriod);

export default function NewLeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const { data: members = [] } = useActiveMembers();
  const memberOptions = members
    .filter(other => canViewPrivateRecords(member, other))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const requestLeave = useRequestLeave();
  const form = useForm({
    schema: leaveFormSchema,
    initialValues: { memberId: member.id, startsOn: '', endsOn: '', reason: '' },
    onSubmit: async values => {
      const { id } = await requestLeave.mutateAsync(values);
      showToast({ message: t('leaves.form.sent') });
      navigation.replace('Leave', { leaveId: id });
    },
  });

  return (
    <FormScreen title={t('leaves.form.title')} form={form} submitLabel={t('leaves.form.submit')}>
      {memberOptions.length > 1 && (
        <SelectField name="memberId" label={t('leaves.form.member')} options={memberOptions} />
      )}
      <PeriodFields />
      <NotesField
        name="reason"
        label={t('replacements.form.reason')}
        hint={t('replacements.form.reasonHint')}
        isOptional
      />
      <Notice tone="neutral" message={t('leaves.shifts.hints.pending')} />
    </FormScreen>
  );
}
