import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../components/QueryList';
import { usePpeItems, usePpeSets } from '../../../hooks/ppe';
import type { PpeQuery, PpeSetQuery } from '../../../services/ppe';
import { PpeItemRow } from './PpeItemRow';
import { SetPreview } from './SetPreview';

export function SetList({
  query,
  emptyState,
}: {
  query: PpeSetQuery;
  emptyState: ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  // Kept here because the list recycles its rows.
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  return (
    <QueryList
      query={usePpeSets(query)}
      emptyState={emptyState}
      getGroupTitle={set => set.displayName}
      getGroupDetail={set => t('ppe.itemCount', { count: set.items.length })}
      renderRow={set => (
        <SetPreview
          set={set}
          isExpanded={expandedIds.includes(set.id)}
          onExpand={() => setExpandedIds([...expandedIds, set.id])}
        />
      )}
    />
  );
}

export function ItemList({
  query,
  emptyState,
}: {
  query: PpeQuery;
  emptyState: ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryList
      query={usePpeItems(query)}
      emptyState={emptyState}
      isFiltered={Boolean(query.search || query.type)}
      getGroupTitle={item => item.memberName ?? t('ppe.unissued')}
      renderRow={item => <PpeItemRow item={item} showsSerial />}
    />
  );
}
