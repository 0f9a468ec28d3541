import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';
import { Section } from './Section';

export interface VirtualListProps<Item> extends RecyclingListProps<Item> {
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same title share one card, under that title. */
  getGroupTitle?(item: Item): string;
  /** Shown beside the title. It receives the group's first item. */
  getGroupDetail?(item: Item): string;
}

/** A list of any length that looks like a CardList. It scrolls, so its parent must not. */
export function VirtualList<Item>({
  items,
  renderRow,
  getGroupTitle,
  getGroupDetail,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const { colors } = useAppTheme();

  function isSameGroup(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getGroupTitle?.(item) === getGroupTitle?.(neighbor);
  }

  return (
    <RecyclingList
      {...listProps}
      items={items}
      contentContainerStyle={styles.content}
      renderRow={(item, index) => {
        const isFirst = !isSameGroup(item, items[index - 1]);
        const isLast = !isSameGroup(item, items[index + 1]);
        return (
          <View style={[styles.item, isLast && styles.lastItem]}>
            {isFirst && getGroupTitle && (
              <Section title={getGroupTitle(item)} detail={getGroupDetail?.(item)} />
            )}
            <View
              style={[
                styles.row,
                isFirst && styles.firstRow,
                isLast && styles.lastRow,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
              ]}
            >
              {renderRow(item)}
            </View>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Leaves the last row clear of a floating button.
  content: { paddingBottom: 72 },
  item: { gap: 8 },
  lastItem: { paddingBottom: 16 },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
