import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { TIMESHEET_STATUS_APPEARANCES } from '../../../constants/payroll';
import type { Timesheet } from '../../../services/timesheets';

export function TimesheetStatusBadge({ status }: Pick<Timesheet, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge
      {...TIMESHEET_STATUS_APPEARANCES[status]}
      label={t(`timesheets.statuses.${status}`)}
    />
  );
}
