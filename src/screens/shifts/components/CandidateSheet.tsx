import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/common/SearchBar';
import { Sheet } from '../../../components/common/Sheet';
import { VirtualList } from '../../../components/common/VirtualList';
import { NoMatchState } from '../../../components/EmptyState';
import { QueryView, type QueryState } from '../../../components/QueryView';
import type { CandidateEvaluation } from '../../../services/eligibility';
import { matchesSearch } from '../../../utils/text';
import { CandidateRow } from './CandidateRow';

interface CandidateSheetProps {
  title: string;
  query: QueryState<CandidateEvaluation>;
  footer?: ReactNode;
  onAssign(memberId: string): void;
  onClose(): void;
}

/** The ranked eligible members, then the others with their reasons. */
export function CandidateSheet({ query, onAssign, ...sheetProps }: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Sheet {...sheetProps} containsList>
      <SearchBar value={search} placeholder={t('common.search')} onChange={setSearch} />
      <QueryView query={query}>
        {({ eligible, excluded }) => (
          <VirtualList
            items={[...eligible, ...excluded].filter(({ displayName }) =>
              matchesSearch(displayName, search),
            )}
            getKey={({ memberId }) => memberId}
            getGroupTitle={candidate =>
              t(
                'reasons' in candidate
                  ? 'shifts.candidates.excludedGroup'
                  : 'shifts.candidates.eligibleGroup',
              )
            }
            renderRow={candidate => <CandidateRow candidate={candidate} onAssign={onAssign} />}
            ListEmptyComponent={NoMatchState}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
