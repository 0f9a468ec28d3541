import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../../constants/dimensions';

const MIN_WIDTHS = { dayPanel: 1240, extraWide: 1400 };
const HEIGHT_AROUND_GRID = 132;
const MAX_GRID_HEIGHT = 768;

interface CalendarLayout {
  /** Cells show only a date and marks, and the shifts are listed under them. */
  hasCompactCells: boolean;
  fitsDayPanel: boolean;
  /** The controls fit beside the title, and whole names fit in a week's columns. */
  isExtraWide: boolean;
  /** What the rows of wide cells share, unless their content needs more. */
  gridHeight: number;
}

export function useCalendarLayout(): CalendarLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const widthForText = width / Math.max(fontScale, 1);
  return {
    hasCompactCells: widthForText < BREAKPOINTS.twoColumns,
    fitsDayPanel: widthForText >= MIN_WIDTHS.dayPanel,
    isExtraWide: widthForText >= MIN_WIDTHS.extraWide,
    gridHeight: Math.min(height - HEIGHT_AROUND_GRID, MAX_GRID_HEIGHT),
  };
}
