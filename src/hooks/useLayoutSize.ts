import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/dimensions';

const LARGE_FONT_SCALE = 1.4;
const SHORT_WINDOW_HEIGHT = 480;

export type LayoutSize = 'compact' | 'medium' | 'expanded';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.expanded) return 'expanded';
  return width >= BREAKPOINTS.medium ? 'medium' : 'compact';
}

export function useIsWideEnough(breakpoint: keyof typeof BREAKPOINTS): boolean {
  return useWindowDimensions().width >= BREAKPOINTS[breakpoint];
}

/** True for a phone in landscape, where a pinned footer and the keyboard would hide every field. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= BREAKPOINTS.medium && height < SHORT_WINDOW_HEIGHT;
}

/** True when the system's text size leaves no room for labels side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
