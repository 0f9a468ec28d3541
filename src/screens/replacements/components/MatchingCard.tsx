import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { VirtualList } from '../../../components/common/VirtualList';
import type { CandidateEvaluation } from '../../../services/eligibility';
import type { ReplacementOffer } from '../../../services/replacements';
import { formatExclusionReasons } from '../../../utils/eligibilityFormat';
import { joinDetails } from '../../../utils/text';
import { RankedMemberRow } from './RankedMemberRow';

interface MatchingCardProps {
  offers: ReplacementOffer[];
  /** The members who got no offer in this run. */
  evaluation: CandidateEvaluation;
}

function OtherMemberList({ eligible, excluded }: CandidateEvaluation): ReactNode {
  const { t } = useTranslation();
  return (
    <VirtualList
      items={[...eligible, ...excluded]}
      getKey={({ memberId }) => memberId}
      getGroupTitle={member =>
        t(`replacements.timeline.groups.${'reasons' in member ? 'excluded' : 'waiting'}`)
      }
      renderRow={member =>
        'reasons' in member ? (
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={formatExclusionReasons(member.reasons)}
          />
        ) : (
          <RankedMemberRow member={member} />
        )
      }
    />
  );
}

/** One matching run, for officers: who was offered, who waits and who was excluded. */
export function MatchingCard({ offers, evaluation }: MatchingCardProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { eligible, excluded } = evaluation;
  const otherCounts = joinDetails(
    eligible.length > 0 && t('replacements.timeline.waitingCount', { count: eligible.length }),
    excluded.length > 0 && t('replacements.timeline.excludedCount', { count: excluded.length }),
  );
  if (offers.length === 0 && otherCounts === '') return null;

  const title = t('replacements.timeline.withoutOffer');
  return (
    <View style={styles.container}>
      <CardList>
        {offers.map(offer => (
          <RankedMemberRow key={offer.memberId} member={offer} />
        ))}
        {otherCounts !== '' && (
          <DetailRow
            icon="account-multiple-outline"
            value={title}
            label={otherCounts}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </CardList>
      {isSheetOpen && (
        <Sheet title={title} containsList onClose={() => setIsSheetOpen(false)}>
          <OtherMemberList {...evaluation} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: 10 } });
