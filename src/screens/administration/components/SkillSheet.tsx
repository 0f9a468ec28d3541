import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useSaveSkill } from '../../../hooks/skills';
import { useForm } from '../../../hooks/useForm';
import type { Skill } from '../../../services/skills';
import { nameField } from '../../../utils/validation';

const skillFormSchema = z.object({ name: nameField, archived: z.boolean() });

interface SkillSheetProps {
  /** Empty for a new skill. */
  skill: Partial<Skill>;
  onClose(): void;
}

export function SkillSheet({ skill, onClose }: SkillSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, name = '', archived = false } = skill;
  const saveSkill = useSaveSkill();
  const form = useForm({
    schema: skillFormSchema,
    initialValues: { name, archived },
    onSubmit: values => saveSkill.mutateAsync({ ...values, id }).then(onClose),
  });

  return (
    <FormSheet
      title={t(id ? 'administration.skills.edit' : 'administration.skills.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('administration.name')} />
      {id !== undefined && (
        <SwitchField
          name="archived"
          label={t('administration.archived')}
          hint={t('administration.skills.archivedHint')}
        />
      )}
    </FormSheet>
  );
}
