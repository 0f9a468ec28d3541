import { addDays } from '../../../time/calendarDate.ts';
import type { Cell } from '../readers/sheet.ts';
import type { Answers } from '../schemas.ts';
import { splitWords } from './text.ts';

type DateOrder = Answers['dateOrder'];

const EXCEL_EPOCH = '1899-12-30';
/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 50;
const TIME_SUFFIX = /(T|\s)\d{1,2}(:\d\d| ?h).*$/;
const ORDINAL_SUFFIX = /(?<=\d)(er|st|nd|rd|th)$/;
const WEEKDAY =
  /^((lun|mar|mercre|jeu|vendre|same)di|dimanche|[a-z]+day|mon|tue|wed|thu|fri|sat|sun|le)$/;
const MONTH_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^mar/,
  /^a[pv]r/,
  /^ma[iy]$/,
  /^jui?n/,
  /^jui?l/,
  /^(aou|aug)/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^dec/,
];

function formatMonth(year = '', month = ''): string | undefined {
  const text = `${year}-${month.padStart(2, '0')}`;
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text) ? text : undefined;
}

function formatDate(year = '', month = '', day = ''): string | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const yearMonth = formatMonth(year.length === 2 ? century + year : year, month);
  if (!yearMonth || !/^\d\d?$/.test(day)) return undefined;
  const date = addDays(`${yearMonth}-01`, Number(day) - 1);
  return date.startsWith(yearMonth) ? date : undefined;
}

function findMonthNumber(word: string): number | undefined {
  const index = MONTH_PATTERNS.findIndex(pattern => pattern.test(word));
  return index === -1 ? undefined : index + 1;
}

function parseNamedMonth(month: string, [first = '', second]: string[]): string | undefined {
  if (second === undefined) return formatMonth(first, month);
  return first.length === 4 ? formatDate(first, month, second) : formatDate(second, month, first);
}

function parseNumericDate(
  [first = '', second, third]: string[],
  order: DateOrder,
): string | undefined {
  const startsWithYear = first.length === 4;
  if (third === undefined) {
    return startsWithYear ? formatMonth(first, second) : formatMonth(second, first);
  }
  if (startsWithYear || order === 'ymd') return formatDate(first, second, third);
  return order === 'dmy' ? formatDate(third, second, first) : formatDate(third, first, second);
}

/** `YYYY-MM-DD`, or `YYYY-MM` for a month alone. A time of day is dropped without conversion. */
export function parseDate(cell: Cell, order: DateOrder): string | undefined {
  const text = String(cell).replace(TIME_SUFFIX, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(EXCEL_EPOCH, Number.parseInt(text, 10));
  if (/^\d{8}$/.test(text)) return formatDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const words = splitWords(text)
    .filter(word => !WEEKDAY.test(word))
    .map(word => word.replace(ORDINAL_SUFFIX, ''));
  if (words.length > 3) return undefined;
  const monthName = words.find(findMonthNumber);
  if (!monthName) return parseNumericDate(words, order);
  const numbers = words.filter(word => word !== monthName);
  return parseNamedMonth(String(findMonthNumber(monthName)), numbers);
}
