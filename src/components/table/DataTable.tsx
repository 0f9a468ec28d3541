import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Touchable } from '../common/Touchable';
import { VirtualList } from '../common/VirtualList';
import { sortRows, type TableColumn, type TableSort } from './columns';
import { CardRow, CellRow } from './RowLayouts';
import { SortButton, TableHeader } from './SortControls';

const HEADER_ITEM = 'header';

interface DataTableProps<Row> {
  /** The first column is the title of each card. */
  columns: TableColumn<Row>[];
  /** The column that a card shows beside its title. */
  highlightedKey: string;
  rows: Row[];
  /** Stays last, and is not pressable. */
  totalRow?: Row;
  initialSort: TableSort;
  onPressRow(row: Row): void;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A sortable, virtualized table, shown as cards on phones and tablets. Use it in `<Screen containsList>`. */
export function DataTable<Row extends { id: string }>({
  columns,
  highlightedKey,
  rows,
  totalRow,
  initialSort,
  onPressRow,
  header,
  emptyState,
}: DataTableProps<Row>): ReactNode {
  const showsCards = useLayoutSize() !== 'expanded';
  const pullToRefresh = usePullToRefresh();
  const [sort, setSort] = useState(initialSort);
  const sortedRows = useMemo(() => sortRows(rows, columns, sort), [rows, columns, sort]);
  const sortProps = { columns, sort, onSort: setSort };
  const RowLayout = showsCards ? CardRow<Row> : CellRow<Row>;

  const items: (Row | typeof HEADER_ITEM)[] = [...sortedRows];
  if (rows.length > 0 && !showsCards) items.unshift(HEADER_ITEM);
  if (rows.length > 0 && totalRow) items.push(totalRow);

  function renderItem(item: Row | typeof HEADER_ITEM): ReactNode {
    if (item === HEADER_ITEM) return <TableHeader {...sortProps} />;
    const content = <RowLayout columns={columns} row={item} highlightedKey={highlightedKey} />;
    return item === totalRow ? (
      content
    ) : (
      <Touchable onPress={() => onPressRow(item)}>{content}</Touchable>
    );
  }

  return (
    <VirtualList
      {...pullToRefresh}
      items={items}
      getKey={item => (item === HEADER_ITEM ? item : item.id)}
      renderRow={renderItem}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {showsCards && rows.length > 1 && <SortButton {...sortProps} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
});
