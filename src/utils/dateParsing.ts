import { addMonths, parseWallClock, type CalendarDate } from './calendarDate';
import { formatMonthName } from './dateFormat';
import { normalizeSearchText } from './text';

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/. ](?<month>\d{1,2})[-/. ](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(er)? +(?<month>[a-z]+)\.? +(?<year>\d{4})$/,
  /^(?<month>[a-z]+)\.? +(?<day>\d{1,2}),? +(?<year>\d{4})$/,
];
const TIME_PATTERN = /^([01]?\d|2[0-3])[h:]?([0-5]\d)?$/i;

/** From 1 to 12 for digits or for the start of exactly one month's name, and otherwise NaN. */
function parseMonth(text: string): number {
  const matches = Array.from({ length: 12 }, (_, index) => index + 1).filter(month =>
    normalizeSearchText(formatMonthName(addMonths('2000-01-01', month - 1))).startsWith(text),
  );
  return Number(matches.length === 1 ? matches[0] : text);
}

function padDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Reads `2027-01-15` or `15 janvier 2027`. It refuses `01/02/2027`, whose order is ambiguous. */
export function parseTypedDate(text: string): CalendarDate | undefined {
  const normalized = normalizeSearchText(text).trim();
  const match = DATE_PATTERNS.map(pattern => pattern.exec(normalized)).find(Boolean);
  const { year, month, day } = match?.groups ?? {};
  if (!year || !month || !day) return undefined;
  const date = `${year}-${padDigits(parseMonth(month))}-${padDigits(day)}`;
  return parseWallClock(date).format('YYYY-MM-DD') === date ? date : undefined;
}

/** Reads a 24-hour time such as `6`, `1830`, `18:30` or `18 h 30`, and returns `HH:mm`. */
export function parseTypedTime(text: string): string | undefined {
  const [, hours, minutes = '00'] = TIME_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  return hours === undefined ? undefined : `${padDigits(hours)}:${minutes}`;
}
