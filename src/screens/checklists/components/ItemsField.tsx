import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { ReorderButtons } from '../../../components/common/ReorderButtons';
import { Field } from '../../../components/forms/Field';
import { useFormField } from '../../../hooks/useFormField';
import type { ChecklistItem } from '../../../services/checklists';
import { joinDetails } from '../../../utils/text';
import { ItemSheet } from './ItemSheet';

export function ItemsField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { value: items, error, setValue } = useFormField<ChecklistItem[]>(name);
  const [editedIndex, setEditedIndex] = useState<number>();
  const closeSheet = (): void => setEditedIndex(undefined);

  function replaceItem(index: number, replacements: ChecklistItem[]): void {
    setValue([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    closeSheet();
  }

  return (
    <Field label={t('inspections.checklists.items')} error={error}>
      {items.length > 0 && (
        <CardList>
          {items.map(({ label, unit, codeReference }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={joinDetails(unit && t('inspections.form.reading', { unit }), codeReference)}
              control={
                <ReorderButtons items={items} index={index} name={label} onReorder={setValue} />
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </CardList>
      )}
      <Button
        variant="outlined"
        icon="plus"
        label={t('inspections.checklists.addItem')}
        onPress={() => setEditedIndex(items.length)}
      />
      {editedIndex !== undefined && (
        <ItemSheet
          item={items[editedIndex]}
          onReplace={replacements => replaceItem(editedIndex, replacements)}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
