import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../common/Card';
import { RecyclingList, type RecyclingListProps } from '../common/RecyclingList';
import { Touchable } from '../common/Touchable';
import type { ListTable } from './columns';
import { CellRow } from './RowLayouts';
import { TableHeader } from './SortControls';

interface VirtualTableProps<Row> extends Omit<RecyclingListProps<Row>, 'renderRow'> {
  table: ListTable<Row>;
}

/** A card that fills its parent, with rows that scroll under a pinned header. */
export function VirtualTable<Row>({ table, ...listProps }: VirtualTableProps<Row>): ReactNode {
  const { columns, sort, onSort, onPressRow } = table;
  return (
    <Card style={styles.card}>
      <TableHeader columns={columns} sort={sort} onSort={onSort} />
      <Divider bold />
      <RecyclingList
        // A new order starts from the top.
        key={JSON.stringify(sort)}
        {...listProps}
        renderRow={row => (
          <>
            <Touchable onPress={() => onPressRow(row)}>
              <CellRow columns={columns} row={row} />
            </Touchable>
            <Divider bold />
          </>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, marginBottom: 16, overflow: 'hidden' },
});
