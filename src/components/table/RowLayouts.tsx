import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/dimensions';
import { useHasLargeText, useLayoutSize } from '../../hooks/useLayoutSize';
import { Text } from '../common/Text';
import type { Column, TableColumn } from './columns';

interface RowLayoutProps<Row> {
  columns: TableColumn<Row>[];
  row: Row;
  highlightedKey: string;
}

export function CellRow<Row>({ columns, row }: { columns: Column<Row>[]; row: Row }): ReactNode {
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={index} style={[{ flex: column.flex }, column.isNumeric && styles.numericCell]}>
          {column.renderCell(row)}
        </View>
      ))}
    </View>
  );
}

/** A fixed width keeps the fields of successive cards aligned. */
function useFieldWidth(): `${number}%` {
  const isCompact = useLayoutSize() === 'compact';
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return isCompact ? '100%' : '50%';
  return isCompact ? '50%' : '25%';
}

export function CardRow<Row>({ columns, row, highlightedKey }: RowLayoutProps<Row>): ReactNode {
  const fieldWidth = useFieldWidth();
  const [titleColumn, ...otherColumns] = columns;
  return (
    <View style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.cardTitle}>{titleColumn?.renderCell(row)}</View>
        {otherColumns.find(column => column.key === highlightedKey)?.renderCell(row)}
      </View>
      <View style={styles.fields}>
        {otherColumns
          .filter(column => column.key !== highlightedKey && column.getSortValue(row) !== null)
          .map(column => (
            <View key={column.key} style={[styles.field, { width: fieldWidth }]}>
              <Text variant="caption">{column.label}</Text>
              {column.renderCell(row)}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  numericCell: { alignItems: 'flex-end' },
  card: { gap: 8, padding: 14 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cardTitle: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  field: { paddingRight: 8 },
});
