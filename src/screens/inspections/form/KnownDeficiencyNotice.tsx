import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useFormField } from '../../../hooks/useFormField';
import type { Deficiency } from '../../../services/deficiencies';
import { formatDate } from '../../../utils/dateFormat';

export function KnownDeficiencyNotice({ deficiency }: { deficiency: Deficiency }): ReactNode {
  const { t } = useTranslation();
  const { value: resolvedIds } = useFormField<string[]>('resolvedDeficiencyIds');
  const { id, foundOn, description } = deficiency;

  return resolvedIds.includes(id) ? (
    <Notice tone="success" message={t('inspections.form.willBeResolved')} detail={description} />
  ) : (
    <Notice
      tone="warning"
      message={t('inspections.form.alreadyReported', { date: formatDate(foundOn) })}
      detail={description}
    />
  );
}
