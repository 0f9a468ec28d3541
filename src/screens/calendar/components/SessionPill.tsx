import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TrainingSession } from '../../../services/trainingSessions';
import { formatTime, formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { TrainingMark } from './DayMarks';
import { GridButton } from './GridButton';

interface SessionPillProps {
  session: TrainingSession;
  /** Shows the end time and the course's whole name. */
  isDetailed?: boolean;
}

export function SessionPill({ session, isDetailed }: SessionPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, courseName, start, end } = session;
  const timeRange = formatTimeRange(start, end);
  return (
    <GridButton
      label={joinDetails(t('shifts.calendar.training'), timeRange, courseName)}
      style={styles.pill}
      onPress={() => navigation.navigate('TrainingSession', { sessionId: id })}
    >
      <TrainingMark />
      <Text variant="label" color="onSurfaceVariant" style={styles.time}>
        {isDetailed ? timeRange : formatTime(start)}
      </Text>
      <Text variant="caption" numberOfLines={isDetailed ? undefined : 1} style={styles.course}>
        {courseName}
      </Text>
    </GridButton>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: 7,
  },
  time: { flex: 1, fontSize: 12, lineHeight: 16 },
  course: { width: '100%' },
}));
