import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import type { ComplianceSummary } from '../../../services/compliance';
import { NAME_COLUMN_WIDTH, type MatrixColumns } from '../useMatrixColumns';

interface MatrixHeaderProps {
  columns: MatrixColumns;
  summary: ComplianceSummary | undefined;
}

export function MatrixHeader({ columns, summary }: MatrixHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { courses, firstIndex, totalCount, setFirstIndex } = columns;
  const endIndex = firstIndex + courses.length;

  return (
    <View style={styles.header}>
      <View style={styles.corner}>
        {summary && summary.mandatoryCourseCount > 0 && (
          <Text variant="secondaryStrong">
            {t('training.compliance.shortSummary', {
              count: summary.compliantCount,
              total: summary.memberCount,
            })}
          </Text>
        )}
        {courses.length < totalCount && (
          <View style={styles.pager}>
            <Text variant="caption" style={styles.fill}>
              {t('training.matrix.columnRange', {
                first: firstIndex + 1,
                last: endIndex,
                total: totalCount,
              })}
            </Text>
            <IconButton
              icon="chevron-left"
              label={t('training.matrix.previousCourses')}
              disabled={firstIndex === 0}
              onPress={() => setFirstIndex(firstIndex - courses.length)}
            />
            <IconButton
              icon="chevron-right"
              label={t('training.matrix.nextCourses')}
              disabled={endIndex === totalCount}
              onPress={() => setFirstIndex(endIndex)}
            />
          </View>
        )}
      </View>
      {courses.map(course => (
        <View key={course.id} style={styles.course}>
          <Text variant="label" style={styles.centered}>
            {course.name}
          </Text>
          <Text variant="caption" style={styles.centered}>
            {t(course.mandatory ? 'training.courses.mandatory' : 'training.courses.optional')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  corner: { width: NAME_COLUMN_WIDTH, paddingLeft: 2 },
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: -12 },
  fill: { flex: 1 },
  course: { flex: 1, paddingHorizontal: 2 },
  centered: { textAlign: 'center' },
});
