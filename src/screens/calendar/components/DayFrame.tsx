import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { describeDay, type DayCellProps } from '../calendarDay';
import { useDropTarget } from '../gestures/dragContext';
import { DayHeading } from './DayMarks';

interface DayFrameProps extends DayCellProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A wide cell or column. Its button lies under `children`, since pressables cannot be nested. */
export function DayFrame({ day, onSelect, style, children }: DayFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const dropTargetRef = useDropTarget(day.date);
  return (
    <View
      ref={dropTargetRef}
      collapsable={false}
      testID={`day-${day.date}`}
      style={[
        styles.frame,
        { borderColor: colors.outlineVariant },
        !day.isInPeriod && { backgroundColor: colors.background },
        style,
      ]}
    >
      <Touchable
        aria-label={describeDay(day)}
        style={[
          styles.button,
          day.isSelected && { boxShadow: `inset 0 0 0 2px ${colors.onSurface}` },
        ]}
        onPress={() => onSelect(day.date)}
      >
        <DayHeading day={day} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: 3,
    padding: 5,
    paddingTop: 32,
    borderTopWidth: 1,
    borderRightWidth: 1,
  },
  button: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: 8 },
});
