import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/common/SearchBar';
import { Sheet } from '../../../components/common/Sheet';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { VirtualList } from '../../../components/common/VirtualList';
import { NoMatchState } from '../../../components/EmptyState';
import { QueryView, type QueryState } from '../../../components/QueryView';
import { useStationOptions } from '../../../hooks/stations';
import type { CandidateEvaluation } from '../../../services/eligibility';
import { matchesSearch } from '../../../utils/text';
import { CandidateRow } from './CandidateRow';

interface CandidateSheetProps {
  title: string;
  query: QueryState<CandidateEvaluation>;
  allStations: boolean;
  onChangeAllStations(allStations: boolean): void;
  onAssign(memberId: string): void;
  onClose(): void;
}

/** The ranked eligible members, then the others with their reasons. */
export function CandidateSheet({
  query,
  allStations,
  onChangeAllStations,
  onAssign,
  ...sheetProps
}: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const stationSwitch = useStationOptions().length > 1 && (
    <SwitchRow label={t('common.allStations')} value={allStations} onChange={onChangeAllStations} />
  );
  return (
    <Sheet {...sheetProps} containsList footer={stationSwitch}>
      <SearchBar defaultValue={search} placeholder={t('common.search')} onChange={setSearch} />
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
