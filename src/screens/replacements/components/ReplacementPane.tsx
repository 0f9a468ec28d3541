import type { ReactNode } from 'react';
import { QueryPane } from '../../../components/QueryPane';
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
    <QueryPane query={query}>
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
    </QueryPane>
  );
}
