import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Section } from './Section';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same title share one card, under that title. */
  getGroupTitle?(item: Item): string;
  /** Shown beside the title. It receives the group's first item. */
  getGroupDetail?(item: Item): string;
  /** The first row of each card, such as column labels. */
  cardHeader?: ReactNode;
}

/** A list of any length that looks like a CardList. It scrolls, so its parent must not. */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  getGroupTitle,
  getGroupDetail,
  cardHeader,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const { colors } = useAppTheme();

  function isSameGroup(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getGroupTitle?.(item) === getGroupTitle?.(neighbor);
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      tabIndex={0}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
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
              {isFirst && cardHeader ? (
                <>
                  {cardHeader}
                  <Divider bold />
                </>
              ) : null}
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
