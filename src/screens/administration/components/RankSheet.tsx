import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useDeleteRank, useSaveRank } from '../../../hooks/ranks';
import { useForm } from '../../../hooks/useForm';
import type { Rank } from '../../../services/ranks';
import { nameField } from '../../../utils/validation';

const rankFormSchema = z.object({ name: nameField });

interface RankSheetProps {
  /** Empty for a new rank. */
  rank: Partial<Rank>;
  onClose(): void;
}

export function RankSheet({ rank: { id, name = '' }, onClose }: RankSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveRank = useSaveRank();
  const deleteRank = useDeleteRank();
  const form = useForm({
    schema: rankFormSchema,
    initialValues: { name },
    onSubmit: values => saveRank.mutateAsync({ ...values, id }).then(onClose),
  });

  return (
    <FormSheet
      title={t(id ? 'administration.ranks.edit' : 'administration.ranks.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('administration.name')} />
      {id !== undefined && (
        <Button
          variant="destructive"
          label={t('common.delete')}
          isBusy={deleteRank.isPending}
          onPress={() => deleteRank.mutate(id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
