import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useId, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { LIST_ID_PREFIX, LIST_ROW_ID_PREFIX } from '../../constants/elementIds';

const DRAW_DISTANCE = 400;

export interface RecyclingListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'contentContainerStyle'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item, index: number): ReactNode;
}

/** The unstyled list under VirtualList and VirtualTable. */
export function RecyclingList<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: RecyclingListProps<Item>): ReactNode {
  const id = useId();
  // The rows beyond the viewport render after the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      {...listProps}
      id={`${LIST_ID_PREFIX}${id}`}
      data={items}
      drawDistance={drawDistance}
      tabIndex={0}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View id={`${LIST_ROW_ID_PREFIX}${id}${index}`}>{renderRow(item, index)}</View>
      )}
    />
  );
}
