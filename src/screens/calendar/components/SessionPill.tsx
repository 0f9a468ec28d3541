import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GridButton } from '../../../components/common/GridButton';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TrainingSession } from '../../../services/trainingSessions';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { TrainingMark } from './DayMarks';

interface SessionPillProps {
  session: TrainingSession;
  /** Details under the first line. */
  children?: ReactNode;
}

export function SessionPill({ session, children }: SessionPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, courseName, start, end } = session;
  const title = t('shifts.calendar.training');
  return (
    <GridButton
      label={joinDetails(title, formatTimeRange(start, end), courseName)}
      style={styles.pill}
      onPress={() => navigation.navigate('TrainingSession', { sessionId: id })}
    >
      <TrainingMark />
      <Text variant="caption" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </GridButton>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    paddingLeft: 4,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: 7,
  },
  title: { flex: 1, lineHeight: 22 },
}));
