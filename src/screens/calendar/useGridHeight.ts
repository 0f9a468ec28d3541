import { useWindowDimensions } from 'react-native';

const HEIGHT_AROUND_GRID = 132;
const MAX_GRID_HEIGHT = 768;

/** The height that the rows of a wide month or week share, unless their content needs more. */
export function useGridHeight(): number {
  return Math.min(useWindowDimensions().height - HEIGHT_AROUND_GRID, MAX_GRID_HEIGHT);
}
