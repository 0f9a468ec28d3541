import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useMembership } from '../../../hooks/useMembership';
import type { ReplacementDetail } from '../../../services/replacements';
import { formatExclusionReasons } from '../../../utils/eligibilityFormat';

/** What became of the member's offer. Renders nothing while it can simply be answered. */
export function OfferNotice({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { status, filledBy, ownOffer, ownExclusionReasons } = replacement;

  function renderOutcome(
    outcome: 'accepted' | 'declined' | 'filled' | 'expired' | 'cancelled',
  ): ReactNode {
    return (
      <Notice
        tone={outcome === 'accepted' ? 'success' : 'neutral'}
        message={t(`replacements.offer.outcomes.${outcome}.title`)}
        detail={t(`replacements.offer.outcomes.${outcome}.detail`)}
      />
    );
  }

  if (status === 'filled' && filledBy === member.id) return renderOutcome('accepted');
  if (status !== 'open' && status !== 'offered') return renderOutcome(status);
  if (ownExclusionReasons.length > 0) {
    return (
      <Notice
        tone="warning"
        message={t('replacements.offer.noLongerEligible')}
        detail={formatExclusionReasons(ownExclusionReasons)}
      />
    );
  }
  return ownOffer === 'declined' ? renderOutcome('declined') : null;
}
