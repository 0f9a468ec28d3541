import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useDeleteDeadline, useUpdateDueDate } from '../../../hooks/availabilityDeadlines';
import { useForm } from '../../../hooks/useForm';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deadline } from '../../../services/availabilityDeadlines';
import { confirmAction } from '../../../store/confirmationStore';
import { dateField } from '../../../utils/validation';

const dueDateFormSchema = z.object({ dueOn: dateField });

function DueDateSheet({ deadline, onClose }: { deadline: Deadline; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const updateDueDate = useUpdateDueDate(deadline.id);
  const form = useForm({
    schema: dueDateFormSchema,
    initialValues: { dueOn: deadline.dueOn },
    onSubmit: ({ dueOn }) => updateDueDate.mutateAsync(dueOn).then(onClose),
  });
  return (
    <FormSheet title={t('availabilityDeadlines.edit')} form={form} onClose={onClose}>
      <DateTimeField name="dueOn" mode="date" label={t('availabilityDeadlines.dueDate')} />
    </FormSheet>
  );
}

export function DeadlineMenu({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteDeadline = useDeleteDeadline();
  const [isEditing, setIsEditing] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('availabilityDeadlines.deleteTitle'),
      message: t('availabilityDeadlines.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteDeadline.mutate(deadline.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <ActionMenu
        title={t('availabilityDeadlines.detailTitle')}
        actions={[
          {
            icon: 'calendar-edit-outline',
            label: t('availabilityDeadlines.edit'),
            onPress: () => setIsEditing(true),
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      {isEditing && <DueDateSheet deadline={deadline} onClose={() => setIsEditing(false)} />}
    </>
  );
}
