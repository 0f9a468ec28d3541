import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

const TOP_MARGIN = 16;

interface ErrorScroll {
  /** For the view that wraps all the scrolling content. */
  contentRef: RefObject<View | null>;
  /** The views of the fields that show an error. */
  invalidFields: Set<View>;
  scrollToFirstError(): Promise<void>;
}

export const ErrorScrollContext = createContext<ErrorScroll | undefined>(undefined);

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

/** For a screen or sheet to provide to its fields and its submit button. */
export function useErrorScroll(scrollRef: RefObject<ScrollView | null>): ErrorScroll {
  const contentRef = useRef<View>(null);
  return useMemo(() => {
    const invalidFields = new Set<View>();
    async function scrollToFirstError(): Promise<void> {
      const content = contentRef.current;
      if (!content || invalidFields.size === 0) return;
      const offsets = await Promise.all(
        [...invalidFields].map(field => measureOffset(field, content)),
      );
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - TOP_MARGIN) });
    }
    return { contentRef, invalidFields, scrollToFirstError };
  }, [scrollRef]);
}
