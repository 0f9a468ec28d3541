import type { ReactNode } from 'react';

export interface Column<Row, Key extends string = string> {
  /** Makes the column sortable. */
  key?: Key;
  label: string;
  /** Aligned to the right, and sorted from the greatest value first. */
  isNumeric?: boolean;
  /** The column's share of the table's width. */
  flex: number;
  renderCell(row: Row): ReactNode;
}

export interface TableSort<Key extends string = string> {
  key: Key;
  isDescending: boolean;
}

export interface SortState<Key extends string = string> {
  sort?: TableSort<Key>;
  /** Absent while the order cannot be changed. */
  onSort?(sort: TableSort<Key>): void;
}

export interface ServerSort<Key extends string> extends SortState<Key> {
  /** The parameters to add to the list's request. */
  sortQuery?: { sort: Key; order: 'asc' | 'desc' };
}

/** How a list is shown on a desktop. */
export interface ListTable<Row, Key extends string = string> extends ServerSort<Key> {
  columns: Column<Row, Key>[];
  onPressRow(row: Row): void;
}

export interface TableColumn<Row> extends Column<Row> {
  key: string;
  isNumeric: boolean;
  getSortValue(row: Row): string | number | null;
}

const collator = new Intl.Collator('fr-CA', { numeric: true });

/** Reverses the order of the sorted column, or starts sorting by another one. */
export function getNextSort(
  sort: TableSort | undefined,
  key: string,
  isNumeric = false,
): TableSort {
  return { key, isDescending: sort?.key === key ? !sort.isDescending : isNumeric };
}

/** Rows without a value come last in both directions. */
export function sortRows<Row>(rows: Row[], columns: TableColumn<Row>[], sort: TableSort): Row[] {
  const column = columns.find(({ key }) => key === sort.key);
  if (!column) return rows;
  return [...rows].sort((firstRow, secondRow) => {
    const first = column.getSortValue(firstRow);
    const second = column.getSortValue(secondRow);
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    const order =
      typeof first === 'number' ? first - Number(second) : collator.compare(first, String(second));
    return sort.isDescending ? -order : order;
  });
}
