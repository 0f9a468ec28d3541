import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/dimensions';

export type LayoutSize = 'compact' | 'medium' | 'expanded';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.expanded) return 'expanded';
  return width >= BREAKPOINTS.medium ? 'medium' : 'compact';
}
