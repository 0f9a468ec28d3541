import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../hooks/useForm';
import type { ChecklistItem } from '../../../services/checklists';
import { allowEmptyField } from '../../../utils/validation';

const itemFormSchema = z.object({
  label: z.string().trim().min(1).max(200),
  unit: allowEmptyField(z.string().max(20)),
  codeReference: allowEmptyField(z.string().max(120)),
});

interface ItemSheetProps {
  /** Undefined for a new item. */
  item: ChecklistItem | undefined;
  /** Receives the edited item, or none when it is removed. */
  onReplace(items: ChecklistItem[]): void;
  onClose(): void;
}

export function ItemSheet({ item, onReplace, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: itemFormSchema,
    initialValues: {
      label: item?.label ?? '',
      unit: item?.unit ?? '',
      codeReference: item?.codeReference ?? '',
    },
    onSubmit: async editedItem => onReplace([editedItem]),
  });
  return (
    <FormSheet
      title={t(item ? 'inspections.checklists.editItem' : 'inspections.checklists.addItem')}
      form={form}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <TextField name="label" label={t('inspections.checklists.itemLabel')} autoFocus={!item} />
      <TextField
        name="unit"
        label={t('inspections.checklists.unit')}
        hint={t('inspections.checklists.unitHint')}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField name="codeReference" label={t('inspections.fields.codeReference')} isOptional />
      {item && (
        <Button
          variant="destructive"
          label={t('inspections.checklists.removeItem')}
          onPress={() => onReplace([])}
        />
      )}
    </FormSheet>
  );
}
