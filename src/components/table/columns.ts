import type { ReactNode } from 'react';

export interface Column<Row> {
  label: string;
  /** Aligned to the right, and sorted from the greatest value first. */
  isNumeric?: boolean;
  /** The column's share of the table's width. */
  flex: number;
  renderCell(row: Row): ReactNode;
}

/** How a list is shown on a desktop. */
export interface ListTable<Row> {
  columns: Column<Row>[];
  onPressRow(row: Row): void;
}

export interface TableColumn<Row> extends Column<Row> {
  key: string;
  isNumeric: boolean;
  getSortValue(row: Row): string | number | null;
}

export interface TableSort {
  key: string;
  isDescending: boolean;
}

const collator = new Intl.Collator('fr-CA', { numeric: true });

/** Reverses the order of the sorted column, or starts sorting by another one. */
export function getNextSort<Row>(sort: TableSort, column: TableColumn<Row>): TableSort {
  return {
    key: column.key,
    isDescending: sort.key === column.key ? !sort.isDescending : column.isNumeric,
  };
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
