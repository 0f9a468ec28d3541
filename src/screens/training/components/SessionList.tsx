import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useActiveCourses } from '../../../hooks/courses';
import { usePagedTrainingSessions } from '../../../hooks/trainingSessions';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { useAppNavigation } from '../../../navigation/hooks';
import { addDays } from '../../../utils/calendarDate';
import { formatMonth } from '../../../utils/dateFormat';
import { buildOptions } from '../../../utils/options';
import { capitalizeFirstLetter } from '../../../utils/text';
import { useTrainingActions } from '../useTrainingActions';
import { NoCoursesState } from './CourseList';
import { TrainingSessionRow } from './TrainingSessionRow';
import { UnrecordedSessions } from './UnrecordedSessions';

const PERIODS = ['upcoming', 'past'] as const;

type Period = (typeof PERIODS)[number];

export function SessionList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { stationId } = useStationFilter();
  const { planSession } = useTrainingActions();
  const hasCourses = useActiveCourses().length > 0;
  const [period, setPeriod] = useState<Period>('upcoming');
  const sessions = usePagedTrainingSessions(
    period === 'upcoming'
      ? { stationId, from: today }
      : { stationId, to: yesterday, order: 'desc' },
  );

  return (
    <QueryList
      query={sessions}
      ListHeaderComponent={
        <View style={styles.header}>
          <ChipGroup<Period>
            label={t('training.tabs.sessions')}
            options={buildOptions(PERIODS, value => t(`training.sessions.${value}`))}
            selectedValues={[period]}
            onPress={setPeriod}
          />
          {planSession && period === 'upcoming' && (
            <UnrecordedSessions
              to={yesterday}
              onSelect={sessionId => navigation.navigate('TrainingSession', { sessionId })}
            />
          )}
        </View>
      }
      emptyState={
        hasCourses ? (
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`training.sessions.emptyTitles.${period}`)}
            message={t(
              planSession ? 'training.sessions.emptyMessage' : 'training.sessions.emptyReadOnly',
            )}
            action={planSession}
          />
        ) : (
          <NoCoursesState />
        )
      }
      getGroupTitle={session => capitalizeFirstLetter(formatMonth(session.start))}
      renderRow={session => <TrainingSessionRow session={session} showsDate />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
});
