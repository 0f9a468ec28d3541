import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { TONE_COLORS } from '../../../constants/colors';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ShiftSummary } from '../../../services/shifts';
import type { TrainingSession } from '../../../services/trainingSessions';
import { formatDay, formatTime, formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import {
  countVacancies,
  formatStaffing,
  getShiftIcon,
  getShiftTone,
} from '../../shifts/shiftAppearance';
import { useStationLabel } from '../useStationLabel';

interface ShiftPillProps {
  shift: ShiftSummary;
  /** Omitted for the copy that follows the pointer during a drag. */
  onPress?(): void;
  /** Details under the first line. */
  children?: ReactNode;
}

/** `C12` for "Caserne 12", and `Village` for "Caserne du Village". */
function abbreviateStationName(name: string): string {
  const number = /\d+/.exec(name)?.[0];
  return number ? `${name.charAt(0)}${number}` : name.slice(name.lastIndexOf(' ') + 1);
}

export function ShiftPill({ shift, onPress, children }: ShiftPillProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stationLabel = useStationLabel(shift.stationId);
  const name = stationLabel ? abbreviateStationName(stationLabel) : shift.name;
  const { foreground, background } = TONE_COLORS[getShiftTone(shift)];
  const style = [
    styles.pill,
    { backgroundColor: colors[background] },
    shift.status === 'planned' && [styles.draft, { borderColor: colors[foreground] }],
  ];
  const content = (
    <>
      <View style={styles.line}>
        <Icon name={getShiftIcon(shift)} size={14} color={foreground} />
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          style={[styles.name, shift.status === 'cancelled' && styles.cancelled]}
        >
          {shift.isMine ? t('shifts.you') : (name ?? formatTime(shift.start))}
        </Text>
        <Text
          variant="caption"
          color={shift.isMine && countVacancies(shift) > 0 ? 'warning' : foreground}
        >{`${shift.filledCount}/${shift.slotCount}`}</Text>
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;

  const label = joinDetails(
    formatTimeRange(shift.start, shift.end),
    formatDay(shift.start),
    shift.name,
    stationLabel,
    shift.isMine ? t(`shifts.own.${shift.type}`) : t(`shifts.types.${shift.type}`),
    t(`shifts.statuses.${shift.status}`),
    formatStaffing(shift),
  );
  return (
    <Touchable aria-label={label} style={style} onPress={onPress}>
      {content}
    </Touchable>
  );
}

export function SessionPill({ session }: { session: TrainingSession }): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={[styles.pill, styles.line, styles.session, { borderColor: colors.outlineVariant }]}
      onPress={() => navigation.navigate('TrainingSession', { sessionId: session.id })}
    >
      <Icon name="school-outline" size={14} />
      <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
        {session.courseName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 5, borderRadius: 7 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 24 },
  name: { flex: 1, fontSize: 12 },
  draft: { borderWidth: 1, borderStyle: 'dashed' },
  cancelled: { textDecorationLine: 'line-through' },
  session: { borderWidth: 1 },
});
