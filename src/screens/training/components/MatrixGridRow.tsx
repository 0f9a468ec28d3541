import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridButton } from '../../../components/common/GridButton';
import { Icon } from '../../../components/common/Icon';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { TOUCH_TARGET } from '../../../constants/dimensions';
import { i18n } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { MatrixRow } from '../../../services/compliance';
import type { Course } from '../../../services/courses';
import { joinDetails } from '../../../utils/text';
import { getCellAppearance } from '../cellAppearance';
import { NAME_COLUMN_WIDTH } from '../useMatrixColumns';

function GridCell({ row, course }: { row: MatrixRow; course: Course }): ReactNode {
  const navigation = useAppNavigation();
  const cell = row.cells.find(({ courseId }) => courseId === course.id);
  if (!cell) {
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="secondary">—</Text>
      </View>
    );
  }

  const { certificationId } = cell;
  const label = i18n.t(`training.statuses.${cell.status}`);
  return (
    <GridButton
      label={joinDetails(row.displayName, course.name, label)}
      style={styles.cell}
      onPress={() =>
        certificationId
          ? navigation.navigate('Certification', { certificationId })
          : navigation.navigate('Attendance', { memberId: row.id, courseId: course.id })
      }
    >
      {cell.status === 'valid' ? (
        <>
          <Icon name="check" size={16} color="success" />
          <Text variant="caption">{label}</Text>
        </>
      ) : (
        <StatusBadge {...getCellAppearance(cell)} label={label} />
      )}
    </GridButton>
  );
}

export function MatrixGridRow({ row, courses }: { row: MatrixRow; courses: Course[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.member}
        onPress={() => navigation.navigate('MemberTraining', { memberId: row.id })}
      >
        <Text variant="secondaryStrong">{row.displayName}</Text>
        <Text variant="caption" color={row.isCompliant ? 'onSurfaceVariant' : 'error'}>
          {joinDetails(row.rank, !row.isCompliant && t('training.compliance.nonCompliant'))}
        </Text>
      </Touchable>
      {courses.map(course => (
        <GridCell key={course.id} row={row} course={course} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: TOUCH_TARGET.standard },
  member: {
    width: NAME_COLUMN_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
