import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CardList } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { Field } from '../../../components/forms/Field';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../hooks/useForm';
import type { Import, ImportField, ImportMappingChange } from '../../../services/imports';
import { toggleValue } from '../../../utils/options';
import { joinDetails } from '../../../utils/text';

const mappingFormSchema = z.object({
  columnIndexes: z.array(z.number()).max(20),
  fixedValue: z.string().max(200),
});

interface FieldSheetProps {
  field: ImportField;
  columns: Import['columns'];
  onSave(change: ImportMappingChange): void;
  onClose(): void;
}

export function FieldSheet({ field, columns, onSave, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const { key, label, hint, options, acceptsSeveralColumns } = field;
  const form = useForm({
    schema: mappingFormSchema,
    initialValues: { columnIndexes: field.columnIndexes, fixedValue: field.fixedValue },
    onSubmit: async values => {
      onSave({ key, ...values });
      onClose();
    },
  });
  const { columnIndexes } = form.values;
  const fixedValueLabel = t(
    columnIndexes.length > 0 ? 'imports.field.emptyCellValue' : 'imports.field.fixedValue',
  );

  function toggleColumn(index: number): void {
    const toggled = toggleValue(columnIndexes, index);
    void form.setFieldValue(
      'columnIndexes',
      acceptsSeveralColumns ? toggled : toggled.filter(other => other === index),
    );
  }

  return (
    <FormSheet title={label} form={form} submitLabel={t('imports.field.apply')} onClose={onClose}>
      {options ? (
        <SelectField name="fixedValue" label={fixedValueLabel} options={options} isOptional />
      ) : (
        <TextField name="fixedValue" label={fixedValueLabel} hint={hint} isOptional />
      )}
      <Field
        label={t(acceptsSeveralColumns ? 'imports.field.columns' : 'imports.field.column')}
        error={form.errors.columnIndexes?.toString()}
      >
        <CardList>
          {columns.map(({ name, samples }, index) => {
            const position = columnIndexes.indexOf(index) + 1;
            const showsPosition = position > 0 && columnIndexes.length > 1;
            return (
              <OptionRow
                key={index}
                role="checkbox"
                option={{
                  value: String(index),
                  label: showsPosition ? `${position}. ${name}` : name,
                  description: joinDetails(...samples) || t('imports.field.emptyColumn'),
                }}
                isSelected={position > 0}
                onPress={() => toggleColumn(index)}
              />
            );
          })}
        </CardList>
      </Field>
    </FormSheet>
  );
}
