import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { ROW_TABLE_LAYOUT } from '../../pdf/document.ts';
import { sumBy } from '../../tables/aggregates.ts';

/** In points, on a landscape Letter page under the title and the weekday row. */
const GRID_HEIGHT = 425;
const CELL_WIDTH = 91;
const ROW_PADDING = 9;

const MAX_FONT_SIZE = 9;
const FONT_SCALE_STEP = 0.95;
/** Inter's metrics, as multiples of the font size. */
const LINE_HEIGHT = 1.22;
const CHARACTER_WIDTH = 0.54;

/** `phrases` are joined with commas, and a line never breaks inside one. */
export interface Paragraph {
  phrases: string[];
  bold?: boolean;
  color?: string;
}

type Week = Paragraph[][];

function wrapPhrases(phrases: string[], maxLength: number): string[] {
  const lines: string[] = [];
  for (const phrase of phrases.map(text => text.replaceAll(/\s+/g, ' '))) {
    const joined = `${lines.at(-1)}, ${phrase}`;
    if (lines.length > 0 && joined.length <= maxLength) lines[lines.length - 1] = joined;
    else lines.push(phrase.length > maxLength ? `${phrase.slice(0, maxLength - 1)}…` : phrase);
  }
  return lines;
}

/** Breaks the lines here rather than in pdfmake, so that the grid's height is known. */
function buildLines(day: Paragraph[], fontSize: number): Content[] {
  const maxLength = Math.floor(CELL_WIDTH / (fontSize * CHARACTER_WIDTH));
  return day.flatMap(({ phrases, ...style }) =>
    wrapPhrases(phrases, maxLength).map(text => ({ ...style, text, fontSize, noWrap: true })),
  );
}

function measureWeek(week: Week, fontSize: number): number {
  return Math.max(...week.map(day => buildLines(day, fontSize).length)) * fontSize * LINE_HEIGHT;
}

/** A calendar that fills one page, in the largest font size at which every day fits. */
export function buildMonthGrid(weekdayNames: string[], weeks: Week[]): Content {
  const getSpareHeight = (size: number): number =>
    GRID_HEIGHT - sumBy(weeks, week => measureWeek(week, size) + ROW_PADDING);
  let fontSize = MAX_FONT_SIZE;
  while (getSpareHeight(fontSize) < 0) fontSize *= FONT_SCALE_STEP;

  const spareRowHeight = getSpareHeight(fontSize) / weeks.length;
  const body: TableCell[][] = [
    weekdayNames.map(text => ({ text, bold: true })),
    ...weeks.map(week => week.map(day => ({ stack: buildLines(day, fontSize) }))),
  ];
  return {
    layout: ROW_TABLE_LAYOUT,
    table: {
      headerRows: 1,
      widths: weekdayNames.map(() => CELL_WIDTH),
      heights: ['auto', ...weeks.map(week => measureWeek(week, fontSize) + spareRowHeight)],
      body,
    },
  };
}
