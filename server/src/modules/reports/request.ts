import type { Language } from '../../db/schema.generated.ts';
import { formatCellValue } from '../../tables/formatCellValue.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';

/** Returns the text in the report's language. */
export type Translate = (french: string, english: string) => string;

export interface ReportRequest {
  from: CalendarDate;
  to: CalendarDate;
  stationId?: string;
  memberId?: string;
  itemId?: string;
  language: Language;
  translate: Translate;
}

export function createTranslate(language: Language): Translate {
  return (french, english) => (language === 'fr' ? french : english);
}

/** `3 absences`. Each language has its singular, then its plural. */
export function formatCount(
  count: number,
  language: Language,
  nouns: Record<Language, [string, string]>,
): string {
  const isSingular = language === 'fr' ? count < 2 : count === 1;
  return `${formatCellValue('number', count, language)} ${nouns[language][isSingular ? 0 : 1]}`;
}

/** `12 sur 20` */
export function formatFraction(
  count: number,
  total: number,
  { language, translate }: ReportRequest,
): string {
  return [count, total]
    .map(value => formatCellValue('number', value, language))
    .join(translate(' sur ', ' of '));
}
