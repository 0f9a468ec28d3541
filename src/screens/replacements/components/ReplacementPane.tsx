import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '../../../components/QueryView';
import { useReplacement } from '../../../hooks/replacements';
import { needsAnswer } from '../replacementStage';
import { OfferButtons } from './OfferButtons';
import { OfferDetails } from './OfferDetails';
import { RequestButtons } from './RequestButtons';
import { RequestDetails } from './RequestDetails';
import { Timeline } from './Timeline';

/** The selected request, beside the list on a wide screen. */
export function ReplacementPane({ replacementId }: { replacementId: string }): ReactNode {
  const query = useReplacement(replacementId);
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <QueryView query={query}>
        {replacement => (
          <>
            {needsAnswer(replacement) ? (
              <>
                <OfferDetails replacement={replacement} />
                <OfferButtons replacement={replacement} size="large" />
              </>
            ) : (
              <>
                <RequestDetails replacement={replacement} />
                <RequestButtons replacement={replacement} />
              </>
            )}
            <Timeline replacement={replacement} />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: 16, paddingBottom: 24 },
});
