import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { SEVERITY_TONES } from '../../../constants/inspections';
import type { Deficiency } from '../../../services/deficiencies';

export function DeficiencyBadge({ deficiency }: { deficiency: Deficiency }): ReactNode {
  const { t } = useTranslation();
  const { status, overdue, severity } = deficiency;
  if (status === 'resolved') {
    return (
      <StatusBadge
        tone="success"
        icon="check"
        label={t('inspections.deficiencies.statuses.resolved')}
      />
    );
  }
  if (overdue) {
    return (
      <StatusBadge
        tone="error"
        icon="clock-alert-outline"
        label={t('inspections.deficiencies.overdue')}
      />
    );
  }
  return (
    <StatusBadge
      tone={SEVERITY_TONES[severity]}
      icon="alert-outline"
      label={t(`inspections.severities.${severity}`)}
    />
  );
}
