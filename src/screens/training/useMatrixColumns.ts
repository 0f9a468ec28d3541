import { useState } from 'react';
import type { Course } from '../../services/courses';

export const NAME_COLUMN_WIDTH = 210;
const MIN_COURSE_COLUMN_WIDTH = 116;

export interface MatrixColumns {
  courses: Course[];
  /** False until `setWidth` is called. */
  isMeasured: boolean;
  firstIndex: number;
  totalCount: number;
  setFirstIndex(index: number): void;
  setWidth(width: number): void;
}

/** The courses that fit the grid's width. Paging through them keeps the names in view. */
export function useMatrixColumns(courses: Course[]): MatrixColumns {
  const [width, setWidth] = useState(0);
  const [requestedIndex, setFirstIndex] = useState(0);
  const columnCount = Math.max(
    1,
    Math.floor((width - NAME_COLUMN_WIDTH) / MIN_COURSE_COLUMN_WIDTH),
  );
  const firstIndex = Math.max(0, Math.min(requestedIndex, courses.length - columnCount));
  return {
    courses: courses.slice(firstIndex, firstIndex + columnCount),
    isMeasured: width > 0,
    firstIndex,
    totalCount: courses.length,
    setFirstIndex,
    setWidth,
  };
}
