import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface ReorderButtonsProps<Item> {
  items: readonly Item[];
  index: number;
  /** The item's name, for screen readers. */
  name: string;
  onReorder(items: Item[]): void;
}

/** Moves the item at `index` up or down by one. */
export function ReorderButtons<Item>({
  items,
  index,
  name,
  onReorder,
}: ReorderButtonsProps<Item>): ReactNode {
  const { t } = useTranslation();

  function moveItem(targetIndex: number): void {
    const reordered = [...items];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    onReorder(reordered);
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('common.moveUp', { name })}
        disabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('common.moveDown', { name })}
        disabled={index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </>
  );
}
