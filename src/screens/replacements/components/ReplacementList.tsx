import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../../components/common/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { usePendingSwaps } from '../../../hooks/swaps';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import type { Replacement } from '../../../services/replacements';
import { formatMonth } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { PendingSwaps } from '../../swaps/components/PendingSwaps';
import { getStage, needsAnswer } from '../replacementStage';
import { OfferSummary } from './OfferCard';
import { ReplacementRow } from './ReplacementRow';

export const LIST_TABS = ['active', 'filled', 'expired', 'cancelled'] as const;
export type ListTab = (typeof LIST_TABS)[number];

interface ReplacementListProps {
  tab: ListTab;
  query: PagedQuery<Replacement>;
  addAction: Action;
  /** Shows `addAction` above the active requests. */
  hasAddButton: boolean;
  /** Set when a pane beside the list shows one request. */
  selection?: { id: string; onChange(id: string): void };
}

export function ReplacementList({
  tab,
  query,
  addAction,
  hasAddButton,
  selection,
}: ReplacementListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { data: swaps = [] } = usePendingSwaps();

  function getGroupTitle(replacement: Replacement): string {
    if (needsAnswer(replacement)) return t('replacements.list.groups.ownOffers');
    const stage = getStage(replacement);
    return stage === 'awaitingApproval' || stage === 'noCandidate' || stage === 'offered'
      ? t(`replacements.list.groups.${stage}`)
      : capitalizeFirstLetter(formatMonth(replacement.start));
  }

  function renderRow(replacement: Replacement): ReactNode {
    const Row = needsAnswer(replacement) && !selection ? OfferSummary : ReplacementRow;
    const isSelected = replacement.id === selection?.id;
    return (
      <View key={replacement.id} style={isSelected && { backgroundColor: colors.surfaceVariant }}>
        <Row
          replacement={replacement}
          onPress={selection && (() => selection.onChange(replacement.id))}
        />
      </View>
    );
  }

  const header = (
    <>
      {hasAddButton && query.data?.length !== 0 && (
        <Button variant="outlined" icon="plus" style={styles.addButton} {...addAction} />
      )}
      <PendingSwaps swaps={swaps} />
    </>
  );

  return (
    <QueryList
      query={query}
      getGroupTitle={getGroupTitle}
      renderRow={renderRow}
      ListHeaderComponent={tab === 'active' ? header : null}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t(`replacements.list.emptyTitles.${tab}`)}
          message={t(`replacements.list.emptyMessages.${tab}`)}
          action={tab === 'active' ? addAction : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ addButton: { marginBottom: 16 } });
