import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import type { ReplacementDetail } from '../../../services/replacements';
import { formatTime } from '../../../utils/dateFormat';
import { getStage, STAGE_APPEARANCES } from '../replacementStage';
import { formatParticipants } from '../replacementText';

/** The request's stage, and what happens next. */
export function RequestNotice({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const { offerCount, nextBatchAt, assignmentId, requesterName } = replacement;
  const stage = getStage(replacement);

  function getText(): { message: string; detail?: string } {
    switch (stage) {
      case 'awaitingApproval':
        return {
          message: t('replacements.list.groups.awaitingApproval'),
          detail: t('replacements.request.hints.awaitingApproval'),
        };
      case 'noCandidate':
        return {
          message: t('replacements.stages.noCandidate'),
          detail: t('replacements.request.hints.noCandidate'),
        };
      case 'offered':
        return {
          message: t('replacements.request.offered', { count: offerCount }),
          detail: nextBatchAt
            ? t('replacements.request.hints.nextBatch', { time: formatTime(nextBatchAt) })
            : t('replacements.request.hints.offered'),
        };
      case 'filled':
        return { message: formatParticipants(replacement) };
      case 'expired':
        return {
          message: t('replacements.request.expired'),
          detail: assignmentId
            ? t('replacements.request.hints.expired', { name: requesterName })
            : undefined,
        };
      case 'cancelled':
        return { message: t('replacements.request.cancelled') };
    }
  }

  return <Notice {...STAGE_APPEARANCES[stage]} {...getText()} />;
}
