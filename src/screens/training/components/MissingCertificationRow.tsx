import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionMenu';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useCourseNameLookup } from '../../../hooks/courses';
import { useAppNavigation } from '../../../navigation/hooks';
import type { MatrixCell } from '../../../services/compliance';
import { getCellAppearance } from '../cellAppearance';

interface MissingCertificationRowProps {
  memberId: string;
  cell: MatrixCell;
  canEdit: boolean;
}

export function MissingCertificationRow({
  memberId,
  cell,
  canEdit,
}: MissingCertificationRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getCourseName = useCourseNameLookup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getCourseName(cell.courseId);
  const appearance = getCellAppearance(cell);

  return (
    <>
      <ListRow
        leading={<IconTile icon="certificate-outline" tone={appearance.tone} />}
        title={name}
        subtitle={t(
          cell.isRequired
            ? 'training.certifications.missingMandatory'
            : 'training.certifications.missingForSkill',
        )}
        trailing={<StatusBadge {...appearance} label={t('training.statuses.missing')} />}
        onPress={canEdit ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              icon: 'clipboard-check-outline',
              label: t('training.records.add'),
              onPress: () =>
                navigation.navigate('Attendance', { memberId, courseId: cell.courseId }),
            },
            {
              icon: 'certificate-outline',
              label: t('training.certifications.add'),
              onPress: () => navigation.navigate('NewCertification', { memberId, name }),
            },
          ]}
        />
      )}
    </>
  );
}
