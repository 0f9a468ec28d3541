import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/dimensions';
import { Icon, type IconName } from '../common/Icon';
import { SelectChip } from '../common/SelectChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getNextSort, type TableColumn, type TableSort } from './columns';

interface SortControlProps<Row> {
  columns: TableColumn<Row>[];
  sort: TableSort;
  onChange(sort: TableSort): void;
}

function getSortIcon(sort: TableSort): IconName {
  return sort.isDescending ? 'arrow-down' : 'arrow-up';
}

export function TableHeader<Row>({ columns, sort, onChange }: SortControlProps<Row>): ReactNode {
  const { t } = useTranslation();
  const sortedLabelKey = sort.isDescending ? 'reports.table.descending' : 'reports.table.ascending';
  return (
    <View style={styles.header}>
      {columns.map(column => (
        <Touchable
          key={column.key}
          aria-label={t(column.key === sort.key ? sortedLabelKey : 'reports.table.sortByColumn', {
            column: column.label,
          })}
          style={[styles.cell, { flex: column.flex }, column.isNumeric && styles.numericCell]}
          onPress={() => onChange(getNextSort(sort, column))}
        >
          <Text
            variant="label"
            color="onSurfaceVariant"
            style={[styles.label, column.isNumeric && styles.numericLabel]}
          >
            {column.label}
          </Text>
          {column.key === sort.key && <Icon name={getSortIcon(sort)} size={14} />}
        </Touchable>
      ))}
    </View>
  );
}

/** Replaces the header when rows are shown as cards. */
export function SortButton<Row>({ columns, sort, onChange }: SortControlProps<Row>): ReactNode {
  const { t } = useTranslation();
  const findColumn = (key: string): TableColumn<Row> | undefined =>
    columns.find(column => column.key === key);

  function selectColumn(key: string): void {
    const column = findColumn(key);
    if (column) onChange(getNextSort(sort, column));
  }

  return (
    <SelectChip
      label={t('reports.table.sortedBy', { column: findColumn(sort.key)?.label })}
      trailingIcon={getSortIcon(sort)}
      title={t('reports.table.sortBy')}
      options={columns.map(({ key, label }) => ({ value: key, label }))}
      value={sort.key}
      onSelect={selectColumn}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 6, paddingHorizontal: 16 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET.standard },
  numericCell: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
  numericLabel: { textAlign: 'right' },
});
