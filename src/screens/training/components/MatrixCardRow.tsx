import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { Touchable } from '../../../components/common/Touchable';
import { useCourseNameLookup } from '../../../hooks/courses';
import { useAppNavigation } from '../../../navigation/hooks';
import type { MatrixRow } from '../../../services/compliance';
import { joinDetails } from '../../../utils/text';
import { getCellAppearance } from '../cellAppearance';

/** One member on a phone: a count of the valid courses, and a badge for each other one. */
export function MatrixCardRow({ row }: { row: MatrixRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getCourseName = useCourseNameLookup();
  const exceptions = row.cells.filter(cell => cell.status !== 'valid');
  const validCount = row.cells.filter(
    ({ status }) => status === 'valid' || status === 'expiring',
  ).length;

  return (
    <Touchable onPress={() => navigation.navigate('MemberTraining', { memberId: row.id })}>
      <ListRow
        title={row.displayName}
        subtitle={joinDetails(
          row.rank,
          row.cells.length > 0 &&
            t('training.matrix.validCount', { count: validCount, total: row.cells.length }),
        )}
        trailing={
          row.isCompliant ? (
            <StatusBadge tone="success" icon="check" label={t('training.compliance.compliant')} />
          ) : (
            <StatusBadge
              tone="error"
              icon="alert-outline"
              label={t('training.compliance.nonCompliant')}
            />
          )
        }
      />
      {exceptions.length > 0 && (
        <View style={styles.exceptions}>
          {exceptions.map(cell => (
            <StatusBadge
              key={cell.courseId}
              {...getCellAppearance(cell)}
              label={t('training.matrix.exception', {
                course: getCourseName(cell.courseId),
                status: t(`training.statuses.${cell.status}`),
              })}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  exceptions: { gap: 6, paddingHorizontal: 14, paddingBottom: 12 },
});
