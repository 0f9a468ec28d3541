import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/dimensions';
import { Icon, type IconName } from '../common/Icon';
import { SelectChip } from '../common/SelectChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import {
  getNextSort,
  type Column,
  type SortState,
  type TableColumn,
  type TableSort,
} from './columns';

function getSortIcon(sort: TableSort): IconName {
  return sort.isDescending ? 'arrow-down' : 'arrow-up';
}

function HeaderCell<Row>({ column, sort, onSort }: SortState & { column: Column<Row> }): ReactNode {
  const { t } = useTranslation();
  const { key, label, flex, isNumeric } = column;
  const isSorted = sort !== undefined && sort.key === key;
  const cellStyle = [styles.cell, { flex }, isNumeric && styles.numericCell];
  const content = (
    <>
      <Text
        variant="label"
        color={isSorted ? 'onSurface' : 'onSurfaceVariant'}
        style={[styles.label, isNumeric && styles.numericLabel]}
      >
        {label}
      </Text>
      {isSorted && <Icon name={getSortIcon(sort)} size={14} color="onSurface" />}
    </>
  );
  if (key === undefined || !onSort) return <View style={cellStyle}>{content}</View>;

  const direction = sort?.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={t(`common.sort.${isSorted ? direction : 'sortByColumn'}`, { column: label })}
      style={cellStyle}
      onPress={() => onSort(getNextSort(sort, key, isNumeric))}
    >
      {content}
      {!isSorted && !isNumeric && <Icon name="unfold-more-horizontal" size={14} color="outline" />}
    </Touchable>
  );
}

export function TableHeader<Row>({
  columns,
  sort,
  onSort,
}: SortState & { columns: Column<Row>[] }): ReactNode {
  return (
    <View style={styles.header}>
      {columns.map((column, index) => (
        <HeaderCell key={index} column={column} sort={sort} onSort={onSort} />
      ))}
    </View>
  );
}

/** Replaces the header when rows are shown as cards. */
export function SortButton<Row>({
  columns,
  sort,
  onSort,
}: Required<SortState> & { columns: TableColumn<Row>[] }): ReactNode {
  const { t } = useTranslation();
  const findColumn = (key: string): TableColumn<Row> | undefined =>
    columns.find(column => column.key === key);

  return (
    <SelectChip
      label={t('common.sort.sortedBy', { column: findColumn(sort.key)?.label })}
      trailingIcon={getSortIcon(sort)}
      title={t('common.sort.sortBy')}
      options={columns.map(({ key, label }) => ({ value: key, label }))}
      value={sort.key}
      onSelect={key => onSort(getNextSort(sort, key, findColumn(key)?.isNumeric))}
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
