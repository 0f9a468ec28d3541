import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves room for the section's title above the item. */
const TOP_MARGIN = 64;

interface ItemScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that wraps all the scrolling content. */
  contentRef: RefObject<View | null>;
  registerItem(index: number, view: View | null): void;
  /** An `index` of -1 scrolls to the end of the form. */
  scrollToItem(index: number): void;
}

export function useItemScroll(): ItemScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const itemViews = useRef(new Map<number, View | null>());
  return {
    scrollRef,
    contentRef,
    registerItem: (index, view) => void itemViews.current.set(index, view),
    scrollToItem: index => {
      if (index === -1) return scrollRef.current?.scrollToEnd();
      if (!contentRef.current) return;
      itemViews.current
        .get(index)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
        );
    },
  };
}
