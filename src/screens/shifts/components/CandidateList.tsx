import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { CandidateEvaluation } from '../../../services/eligibility';
import { joinDetails } from '../../../utils/text';
import { CandidateRow } from './CandidateRow';

const COLLAPSED_ROW_COUNT = 5;

export function CandidateList({
  eligible,
  excluded,
  onAssign,
}: CandidateEvaluation & { onAssign(memberId: string): void }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const candidates = isExpanded
    ? [...eligible, ...excluded]
    : eligible.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenEligibleCount = eligible.length - COLLAPSED_ROW_COUNT;
  const toggleLabel = joinDetails(
    hiddenEligibleCount > 0 && t('shifts.candidates.more', { count: hiddenEligibleCount }),
    excluded.length > 0 && t('shifts.candidates.excluded', { count: excluded.length }),
  );

  return (
    <CardList>
      {eligible.length === 0 && (
        <ListRow
          leading={<IconTile icon="account-alert-outline" tone="warning" />}
          title={t('shifts.candidates.none')}
          subtitle={t('shifts.candidates.noneHint')}
        />
      )}
      {candidates.map(candidate => (
        <CandidateRow key={candidate.memberId} candidate={candidate} onAssign={onAssign} />
      ))}
      {toggleLabel !== '' && (
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="secondary" style={styles.toggleLabel}>
            {toggleLabel}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  toggleLabel: { flex: 1 },
});
