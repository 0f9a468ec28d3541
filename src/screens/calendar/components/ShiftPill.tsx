import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GridButton } from '../../../components/common/GridButton';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import type { ShiftSummary } from '../../../services/shifts';
import { countVacancies, getShiftIcon, getShiftTone } from '../../shifts/shiftAppearance';
import { useDragContext } from '../gestures/dragContext';
import { DeferredDragSource } from '../gestures/DragSource';
import { describeShift, getShortShiftName } from '../shiftText';
import { useStationLabel } from '../useStationLabel';

interface ShiftPillProps {
  shift: ShiftSummary;
  style?: StyleProp<ViewStyle>;
  /** Omits the icon and text. */
  isBlank?: boolean;
  /** Details under the first line. */
  children?: ReactNode;
}

function usePillStyle(shift: ShiftSummary): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.pill, styles[getShiftTone(shift)], shift.status === 'planned' && styles.draft];
}

function PillLine({ shift }: { shift: ShiftSummary }): ReactNode {
  const styles = useStyles();
  const stationLabel = useStationLabel(shift.stationId);
  const { foreground } = TONE_COLORS[getShiftTone(shift)];
  return (
    <>
      <Icon name={getShiftIcon(shift)} size={14} color={foreground} />
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        style={[styles.name, shift.status === 'cancelled' && styles.cancelled]}
      >
        {getShortShiftName(shift, stationLabel)}
      </Text>
      <Text
        variant="caption"
        color={shift.isMine && countVacancies(shift) > 0 ? 'warning' : foreground}
      >{`${shift.filledCount}/${shift.slotCount}`}</Text>
    </>
  );
}

export function ShiftPill({ shift, style, isBlank, children }: ShiftPillProps): ReactNode {
  const { canDragShift, openShift } = useDragContext();
  const stationLabel = useStationLabel(shift.stationId);
  return (
    <GridButton
      label={describeShift(shift, stationLabel)}
      style={[usePillStyle(shift), style]}
      onPress={() => openShift(shift)}
    >
      {!isBlank && <PillLine shift={shift} />}
      {children}
      {canDragShift(shift) && <DeferredDragSource shift={shift} />}
    </GridButton>
  );
}

/** The copy that follows the pointer during a drag. */
export function ShiftPillPreview({ shift }: { shift: ShiftSummary }): ReactNode {
  return (
    <View style={usePillStyle(shift)}>
      <PillLine shift={shift} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    minHeight: 24,
    paddingHorizontal: 5,
    borderRadius: 7,
  },
  neutral: { backgroundColor: colors.surfaceVariant },
  success: { backgroundColor: colors.successContainer },
  info: { backgroundColor: colors.infoContainer },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
  draft: { minHeight: 26, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  name: { flex: 1, fontSize: 12, lineHeight: 24 },
  cancelled: { textDecorationLine: 'line-through' },
}));
