import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { LazyBoundary } from '../../../components/LazyBoundary';
import { QueryView } from '../../../components/QueryView';
import { useShiftReplacements } from '../../../hooks/replacements';
import type { RequestTarget } from '../useRequestTargets';

/** Keeps the form libraries out of the browser's first load. */
const RequestForm = lazy(() => import('./RequestForm'));

export function RequestSheet({
  shiftId,
  assignment,
  slotId,
  onClose,
}: RequestTarget & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const query = useShiftReplacements(shiftId);
  const period =
    assignment?.blockRange ??
    assignment ??
    query.data?.vacancies.find(vacancy => vacancy.slotId === slotId);
  if (!period) {
    return (
      <Sheet title={t('replacements.form.slot.title')} onClose={onClose}>
        <QueryView query={query}>
          {() => <Notice tone="neutral" message={t('replacements.errors.already_filled')} />}
        </QueryView>
      </Sheet>
    );
  }
  const target = assignment ? { assignmentId: assignment.id } : { slotId };
  return (
    <LazyBoundary name="RequestForm">
      <RequestForm shiftId={shiftId} target={target} period={period} onClose={onClose} />
    </LazyBoundary>
  );
}
