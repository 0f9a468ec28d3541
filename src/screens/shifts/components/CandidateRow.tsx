import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { CandidateEvaluation } from '../../../services/eligibility';
import { confirmAction } from '../../../store/confirmationStore';
import { formatExclusionReasons, formatRecentHours } from '../../../utils/eligibilityFormat';

interface CandidateRowProps {
  candidate: CandidateEvaluation['eligible' | 'excluded'][number];
  onAssign(memberId: string): void;
}

function RankingBadge({ position }: { position: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.ranking, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="secondaryStrong" allowFontScaling={false}>
        {position}
      </Text>
    </View>
  );
}

/** An eligible member is assigned in one tap, and an excluded one after a warning. */
export function CandidateRow({ candidate, onAssign }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { memberId, displayName: name } = candidate;
  const isExcluded = 'reasons' in candidate;

  async function confirmAssignment(): Promise<void> {
    // An overlap cannot be overridden, so the server's refusal is shown without a question.
    const needsConfirmation = isExcluded && !candidate.reasons.includes('overlap');
    const isConfirmed =
      !needsConfirmation ||
      (await confirmAction({
        title: t('shifts.candidates.confirmTitle', { name }),
        message: formatExclusionReasons(candidate.reasons),
        confirmLabel: t('shifts.candidates.confirm'),
      }));
    if (isConfirmed) onAssign(memberId);
  }

  return (
    <ListRow
      leading={isExcluded ? <Avatar name={name} /> : <RankingBadge position={candidate.position} />}
      title={name}
      subtitle={
        isExcluded ? formatExclusionReasons(candidate.reasons) : formatRecentHours(candidate)
      }
      control={
        <IconButton
          icon="plus-circle-outline"
          color={isExcluded ? 'onSurfaceVariant' : 'onSurface'}
          label={t('shifts.crew.assignMember', { name })}
          onPress={() => void confirmAssignment()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  ranking: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
});
