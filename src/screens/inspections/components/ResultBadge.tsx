import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { RESULT_APPEARANCES } from '../../../constants/inspections';
import type { Inspection } from '../../../services/inspections';

export function ResultBadge({ result }: Pick<Inspection, 'result'>): ReactNode {
  const { t } = useTranslation();
  const key = result ?? 'none';
  return <StatusBadge {...RESULT_APPEARANCES[key]} label={t(`inspections.results.${key}`)} />;
}
