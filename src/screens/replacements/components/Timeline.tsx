import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { Section } from '../../../components/common/Section';
import type { StatusAppearance } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { ReplacementDetail, ReplacementEvent } from '../../../services/replacements';
import { formatDateTime } from '../../../utils/dateFormat';
import { STAGE_APPEARANCES } from '../replacementStage';
import { MatchingCard } from './MatchingCard';

const EVENT_APPEARANCES: Record<ReplacementEvent['kind'], StatusAppearance> = {
  created: { tone: 'neutral', icon: 'swap-horizontal' },
  approved: { tone: 'neutral', icon: 'account-check-outline' },
  offered: { tone: 'neutral', icon: 'send-outline' },
  widened: { tone: 'neutral', icon: 'arrow-expand-all' },
  restarted: { tone: 'neutral', icon: 'restart' },
  reversed: { tone: 'neutral', icon: 'undo' },
  no_candidate: STAGE_APPEARANCES.noCandidate,
  accepted: STAGE_APPEARANCES.filled,
  claimed: STAGE_APPEARANCES.filled,
  assigned: STAGE_APPEARANCES.filled,
  expired: STAGE_APPEARANCES.expired,
  withdrawn: STAGE_APPEARANCES.cancelled,
  cancelled: STAGE_APPEARANCES.cancelled,
};

export function Timeline({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeline, filledByName } = replacement;
  const connector = <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />;

  return (
    <Section title={t('replacements.timeline.title')}>
      <View role="list">
        {timeline.map(
          ({ id, kind, actorName, offerCount, createdAt, offers, evaluation }, index) => (
            <View key={id} role="listitem">
              {index > 0 && connector}
              <View style={styles.event}>
                <IconTile {...EVENT_APPEARANCES[kind]} />
                <View style={styles.text}>
                  <Text variant="secondaryStrong">
                    {t(`replacements.timeline.events.${kind}`, {
                      actorName,
                      filledByName,
                      count: offerCount,
                    })}
                  </Text>
                  <Text variant="secondary">{formatDateTime(createdAt)}</Text>
                </View>
              </View>
              {evaluation && <MatchingCard offers={offers ?? []} evaluation={evaluation} />}
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  connector: { width: 2, height: 16, marginLeft: 19 },
  event: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
