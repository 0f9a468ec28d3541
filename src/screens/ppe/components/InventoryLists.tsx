import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Notice } from '../../../components/common/Notice';
import { QueryList } from '../../../components/QueryList';
import { usePpeItems, usePpeSets } from '../../../hooks/ppe';
import { isStoredCopy } from '../../../hooks/useStoredList';
import type { PpeItem, PpeQuery, PpeSetQuery } from '../../../services/ppe';
import { useItemTable, useSetTable } from '../inventoryTables';
import { OpenSetRow } from './FooterRow';
import { PpeItemRow } from './PpeItemRow';
import { SetPreview } from './SetPreview';

/** The device stores the PPE of the member's own stations only. */
function StoredCopyNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Notice tone="info" message={t('ppe.notices.storedCopy')} />
    </View>
  );
}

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
  const setsQuery = usePpeSets(query);
  return (
    <>
      {isStoredCopy(setsQuery) && <StoredCopyNotice />}
      <QueryList
        query={setsQuery}
        emptyState={emptyState}
        table={useSetTable()}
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
    </>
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
  const table = useItemTable();
  const itemsQuery = usePpeItems({ ...query, ...table.sortQuery });
  const lastItemIdsByWearer = new Map(itemsQuery.data?.map(item => [item.memberId, item.id]));

  function renderItem(item: PpeItem): ReactNode {
    const { id, memberId } = item;
    return (
      <>
        <PpeItemRow item={item} showsSerial />
        {memberId !== null && lastItemIdsByWearer.get(memberId) === id && (
          <>
            <Divider bold />
            <OpenSetRow memberId={memberId} />
          </>
        )}
      </>
    );
  }

  return (
    <>
      {isStoredCopy(itemsQuery) && <StoredCopyNotice />}
      <QueryList
        query={itemsQuery}
        emptyState={emptyState}
        isFiltered={Boolean(query.search || query.type)}
        table={table}
        getGroupTitle={item => item.memberName ?? t('ppe.unissued')}
        renderRow={renderItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: 12 },
});
