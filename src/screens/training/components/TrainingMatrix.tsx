import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchBar } from '../../../components/common/SearchBar';
import { NoMatchState } from '../../../components/EmptyState';
import { FilterButton } from '../../../components/FilterButton';
import { QueryList } from '../../../components/QueryList';
import { QueryView } from '../../../components/QueryView';
import { useComplianceSummary, useTrainingMatrix } from '../../../hooks/compliance';
import { useActiveCourses, useCourses } from '../../../hooks/courses';
import { useHasLargeText, useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStationFilter } from '../../../hooks/useStationFilter';
import type { MatrixQuery } from '../../../services/compliance';
import type { Course } from '../../../services/courses';
import { useMatrixColumns } from '../useMatrixColumns';
import { ComplianceCard } from './ComplianceCard';
import { NoCoursesState } from './CourseList';
import { MatrixCardRow } from './MatrixCardRow';
import { MatrixGridRow } from './MatrixGridRow';
import { MatrixHeader } from './MatrixHeader';
import { PendingSheetsNotice } from './PendingSheetsNotice';

function MatrixContent({ courses }: { courses: Course[] }): ReactNode {
  const { t } = useTranslation();
  const { stationId } = useStationFilter();
  const hasLargeText = useHasLargeText();
  const showsCards = useLayoutSize() === 'compact' || hasLargeText;
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<Pick<MatrixQuery, 'isCompliant'>>({});
  const matrix = useTrainingMatrix({ ...filters, stationId, search });
  const { data: summary } = useComplianceSummary(stationId);
  const columns = useMatrixColumns(courses);
  const showsGrid = !showsCards && columns.isMeasured;
  const complianceOptions = [
    { value: 'false', label: t('training.compliance.nonCompliant') },
    { value: 'true', label: t('training.compliance.compliant') },
  ];

  return (
    <View
      style={styles.container}
      onLayout={event => columns.setWidth(event.nativeEvent.layout.width)}
    >
      <PendingSheetsNotice />
      <SearchBar
        defaultValue={search}
        placeholder={t('members.searchPlaceholder')}
        onChange={setSearch}
      >
        <FilterButton
          groups={[
            {
              name: 'isCompliant',
              label: t('training.compliance.title'),
              options: complianceOptions,
            },
          ]}
          filters={filters}
          onChange={setFilters}
        />
      </SearchBar>
      {showsGrid && <MatrixHeader columns={columns} summary={summary} />}
      {(showsCards || showsGrid) && (
        <QueryList
          query={matrix}
          emptyState={<NoMatchState />}
          ListHeaderComponent={
            showsCards && summary ? (
              <View style={styles.summary}>
                <ComplianceCard summary={summary} />
              </View>
            ) : null
          }
          renderRow={row =>
            showsCards ? (
              <MatrixCardRow row={row} />
            ) : (
              <MatrixGridRow row={row} courses={columns.courses} />
            )
          }
        />
      )}
    </View>
  );
}

/** Members by courses: a grid on wide screens, and each member's exceptions on phones. */
export function TrainingMatrix(): ReactNode {
  const query = useCourses();
  const courses = useActiveCourses();
  return (
    <QueryView query={query}>
      {() => (courses.length === 0 ? <NoCoursesState /> : <MatrixContent courses={courses} />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 12 },
  summary: { paddingBottom: 12 },
});
