import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../hooks/useMembership';
import type { Candidate } from '../../../services/eligibility';
import { formatHours } from '../../../utils/numberFormat';

interface RankingSheetProps {
  title: string;
  ranking: Candidate;
  onClose(): void;
}

/** The member's own position, the figures behind it and the rules. */
export function RankingSheet({ ranking, ...sheetProps }: RankingSheetProps): ReactNode {
  const { t } = useTranslation();
  const limit = formatHours(useMembership().department.maxWeeklyHours);
  const { position, recentHours, weeklyHours, rank } = ranking;
  return (
    <Sheet {...sheetProps}>
      <CardList>
        <DetailRow
          icon="format-list-numbered"
          value={t('replacements.ranking.position', { position })}
          label={t('replacements.ranking.positionLabel')}
        />
        {recentHours !== null && (
          <DetailRow
            icon="history"
            value={formatHours(recentHours)}
            label={t('replacements.ranking.recentHours')}
          />
        )}
        {weeklyHours !== null && (
          <DetailRow
            icon="calendar-week-outline"
            value={formatHours(weeklyHours)}
            label={t('replacements.ranking.weeklyHours')}
          />
        )}
        {rank !== null && (
          <DetailRow icon="chevron-triple-up" value={rank} label={t('replacements.ranking.rank')} />
        )}
      </CardList>
      <Text variant="secondary">{t('shifts.candidates.eligibilityRule', { limit })}</Text>
      <Text variant="secondary">
        {`${t('shifts.candidates.rankingRule')} ${t('replacements.ranking.preferenceRule')}`}
      </Text>
    </Sheet>
  );
}
