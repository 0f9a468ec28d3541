import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { Sheet } from '../../../components/common/Sheet';
import { TextInput } from '../../../components/common/TextInput';
import { Field } from '../../../components/forms/Field';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import type { Import, ImportField, ImportMappingChange } from '../../../services/imports';
import { toggleValue } from '../../../utils/options';
import { joinDetails } from '../../../utils/text';
import { SelectRow } from './SelectRow';

const MAX_FIXED_VALUE_LENGTH = 200;

interface FieldSheetProps {
  field: ImportField;
  columns: Import['columns'];
  onSave(change: ImportMappingChange): void;
  onClose(): void;
}

export function FieldSheet({ field, columns, onSave, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const { key, label, hint, options, acceptsSeveralColumns } = field;
  const [columnIndexes, setColumnIndexes] = useState(field.columnIndexes);
  const [fixedValue, setFixedValue] = useState(field.fixedValue);
  const fixedValueLabel = t(
    columnIndexes.length > 0 ? 'imports.field.emptyCellValue' : 'imports.field.fixedValue',
  );

  function toggleColumn(index: number): void {
    const toggled = toggleValue(columnIndexes, index);
    setColumnIndexes(acceptsSeveralColumns ? toggled : toggled.filter(other => other === index));
  }

  async function requestClose(): Promise<void> {
    const isUnchanged = columnIndexes === field.columnIndexes && fixedValue === field.fixedValue;
    if (isUnchanged || (await confirmDiscard())) onClose();
  }

  function saveField(): void {
    onSave({ key, columnIndexes, fixedValue });
    onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={() => void requestClose()}
      footer={<Button label={t('imports.field.apply')} onPress={saveField} />}
    >
      {options ? (
        <CardList>
          <SelectRow
            title={fixedValueLabel}
            options={[{ value: '', label: t('imports.field.noValue') }, ...options]}
            value={fixedValue}
            onSelect={setFixedValue}
          />
        </CardList>
      ) : (
        <Field label={fixedValueLabel} hint={hint} isOptional>
          <TextInput
            aria-label={fixedValueLabel}
            maxLength={MAX_FIXED_VALUE_LENGTH}
            value={fixedValue}
            onChangeText={setFixedValue}
          />
        </Field>
      )}
      <Field label={t(acceptsSeveralColumns ? 'imports.field.columns' : 'imports.field.column')}>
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
    </Sheet>
  );
}
