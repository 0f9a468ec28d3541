import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import type { ReplacementDetail } from '../../../services/replacements';
import { formatExclusionReasons, formatRecentHours } from '../../../utils/eligibilityFormat';
import { RankingSheet } from './RankingSheet';

/** Why matching ranked or excluded the signed-in member. Renders nothing if it did neither. */
export function OwnPositionCard({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { ownOffer, ownRanking, ownExclusionReasons } = replacement;

  if (ownExclusionReasons.length > 0) {
    return (
      <CardList>
        <DetailRow
          icon="account-cancel-outline"
          value={t('replacements.ranking.excluded')}
          label={formatExclusionReasons(ownExclusionReasons)}
        />
      </CardList>
    );
  }
  if (!ownRanking) return null;

  const title = t('replacements.ranking.ownPosition', { position: ownRanking.position });
  return (
    <>
      <CardList>
        <DetailRow
          icon="format-list-numbered"
          value={title}
          label={ownOffer ? formatRecentHours(ownRanking) : t('replacements.ranking.waiting')}
          onPress={() => setIsExplaining(true)}
        />
      </CardList>
      {isExplaining && (
        <RankingSheet title={title} ranking={ownRanking} onClose={() => setIsExplaining(false)} />
      )}
    </>
  );
}
