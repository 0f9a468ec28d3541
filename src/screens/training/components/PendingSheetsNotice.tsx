import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useCourseNameLookup } from '../../../hooks/courses';
import { usePendingSheets } from '../../../hooks/trainingRecords';
import { joinDetails } from '../../../utils/text';

/** Lists the attendance sheets that are still on the device, for everyone or for one member. */
export function PendingSheetsNotice({ memberId }: { memberId?: string }): ReactNode {
  const { t } = useTranslation();
  const getCourseName = useCourseNameLookup();
  const sheets = usePendingSheets().filter(
    ({ body }) => !memberId || body.memberIds.includes(memberId),
  );
  if (sheets.length === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      message={t('training.attendance.pending', { count: sheets.length })}
      detail={joinDetails(...sheets.map(({ body }) => getCourseName(body.courseId)))}
    />
  );
}
