import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GridButton } from '../../../components/common/GridButton';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { describeDay, getDayOfMonth, type DayCellProps } from '../calendarDay';
import { useDropTarget } from '../gestures/dragContext';
import { OwnStatusMark } from './DayMarks';

export const CELL_PADDING = 5;

interface DayFrameProps extends DayCellProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A wide cell or column. Its button lies under `children`, since pressables cannot be nested. */
export function DayFrame({ day, onSelect, style, children }: DayFrameProps): ReactNode {
  const styles = useStyles();
  const dropTargetRef = useDropTarget(day.date);
  return (
    <View
      ref={dropTargetRef}
      collapsable={false}
      testID={`day-${day.date}`}
      style={[styles.frame, !day.isInPeriod && styles.adjacentMonth, style]}
    >
      <GridButton
        label={describeDay(day)}
        style={[styles.button, day.isSelected && styles.selected]}
        onPress={() => onSelect(day.date)}
      >
        <Text
          variant="label"
          color={day.isInPeriod ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.1}
          style={[styles.number, day.isToday && styles.today]}
        >
          {getDayOfMonth(day)}
        </Text>
        <OwnStatusMark day={day} />
      </GridButton>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: 3,
    padding: CELL_PADDING,
    paddingTop: 32,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
  },
  adjacentMonth: { backgroundColor: colors.background },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: CELL_PADDING,
  },
  selected: { borderRadius: 8, boxShadow: `inset 0 0 0 2px ${colors.onSurface}` },
  number: { minWidth: 24, lineHeight: 24, textAlign: 'center' },
  today: {
    color: colors.onPrimary,
    backgroundColor: colors.primary,
    borderRadius: 12,
    overflow: 'hidden',
  },
}));
