import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/common/Card';
import { NotFoundState } from '../../components/EmptyState';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useChecklists, useSaveChecklist } from '../../hooks/checklists';
import { useForm } from '../../hooks/useForm';
import { i18n } from '../../i18n';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Checklist, ChecklistItem } from '../../services/checklists';
import type { TargetType } from '../../services/inspections';
import { showToast } from '../../services/toast';
import { allowEmptyField, nameField } from '../../utils/validation';
import { INSPECTION_TARGETS } from '../inspections/targetRegistry';
import { SectionsField } from './components/SectionsField';

const MAX_ITEM_COUNT = 200;

const sectionSchema = z.object({
  title: nameField,
  items: z
    .array(z.custom<ChecklistItem>())
    .min(1, { error: () => i18n.t('inspections.checklists.itemRequired') }),
});

const checklistFormSchema = z.object({
  name: nameField,
  category: allowEmptyField(z.string()),
  sections: z
    .array(sectionSchema)
    .refine(sections => sections.flatMap(({ items }) => items).length <= MAX_ITEM_COUNT, {
      error: () => i18n.t('inspections.checklists.tooManyItems', { maximum: MAX_ITEM_COUNT }),
    }),
});

function ChecklistForm({
  targetType,
  checklist,
}: {
  targetType: TargetType;
  checklist?: Checklist;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveChecklist = useSaveChecklist();
  const [version] = useState(checklist?.version);
  const categoryOptions = INSPECTION_TARGETS[targetType].listChecklistCategories();
  const form = useForm({
    schema: checklistFormSchema,
    initialValues: {
      name: checklist?.name ?? '',
      category: checklist?.category ?? '',
      sections: checklist?.sections ?? [{ title: '', items: [] }],
    },
    onSubmit: async values => {
      await saveChecklist.mutateAsync({ ...values, targetType, id: checklist?.id, version });
      showToast({ message: t('inspections.checklists.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(checklist ? 'inspections.checklists.editTitle' : 'inspections.checklists.add')}
      subtitle={t(`inspections.targetTypes.${targetType}`)}
      form={form}
      submitLabel={t('common.save')}
    >
      <Card>
        <TextField name="name" label={t('inspections.checklists.name')} />
        {categoryOptions.length > 0 && (
          <SelectField
            name="category"
            label={t('inspections.checklists.category')}
            options={[
              ...categoryOptions,
              { value: '', label: t('inspections.checklists.anyCategory') },
            ]}
          />
        )}
      </Card>
      <SectionsField />
    </FormScreen>
  );
}

export default function EditChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const { targetType, checklistId } = useRouteParams<'EditChecklist'>();
  const title = t('inspections.fields.checklist');
  return (
    <QueryScreen title={title} query={useChecklists()}>
      {checklists => {
        const checklist = checklists.find(({ id }) => id === checklistId);
        return checklistId && !checklist ? (
          <Screen title={title} width="narrow">
            <NotFoundState />
          </Screen>
        ) : (
          <ChecklistForm targetType={targetType} checklist={checklist} />
        );
      }}
    </QueryScreen>
  );
}
