import type { CatalogColumn } from '../../db/catalog.ts';
import type { JsonValue, Language } from '../../db/schema.generated.ts';
import { formatCellValue } from '../../tables/formatCellValue.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { formatDate, formatTime } from '../../time/formatting.ts';
import { toLocalDateTime } from '../../time/zonedTime.ts';
import { createTranslate, formatCount } from '../reports/request.ts';
import type { RecordName } from './queries.ts';
import { VALUE_LABELS, WEEKDAY_LABELS } from './wording/values.ts';
import { translateLabel } from './wording/wording.ts';

const SKILL_COLUMNS = ['skill', 'linked_skill', 'scope_skills'];

export interface FormatContext {
  language: Language;
  timeZone: string;
  namesByKey: Map<string, RecordName>;
}

function formatDateTime(instant: string, { language, timeZone }: FormatContext): string {
  const dateTime = toLocalDateTime(new Date(instant), timeZone);
  const separator = createTranslate(language)(' à ', ' at ');
  return formatDate(dateTime.slice(0, 10), language) + separator + formatTime(dateTime, language);
}

export function formatReference(key: string, context: FormatContext): string {
  const record = context.namesByKey.get(key);
  if (!record) return createTranslate(context.language)('(élément supprimé)', '(deleted record)');
  return record.isInstant ? formatDateTime(record.name, context) : record.name;
}

function formatNumber(value: number, columnName: string, language: Language): string | undefined {
  if (columnName === 'week_start_day') return translateLabel(WEEKDAY_LABELS[value], language);
  if (columnName.endsWith('cost')) return formatCellValue('currency', value, language);
  if (columnName.endsWith('_minutes')) {
    return formatCellValue('hours', convertMinutesToHours(value), language);
  }
  return language === 'fr' ? String(value).replace('.', ',') : String(value);
}

function formatString(
  value: string,
  { columnName, typeName }: CatalogColumn,
  context: FormatContext,
): string | undefined {
  const { language } = context;
  if (columnName.endsWith('_key'))
    return createTranslate(language)('Fichier joint', 'File attached');
  if (typeName.endsWith('uuid') || SKILL_COLUMNS.includes(columnName)) {
    return formatReference(value, context);
  }
  if (typeName === 'enum') return translateLabel(VALUE_LABELS[value], language);
  if (typeName === 'timestamptz') return formatDateTime(value, context);
  if (typeName === 'date') return formatDate(value, language);
  if (typeName === 'time') return formatTime(`1970-01-01T${value}`, language);
  return value;
}

function formatArray(items: JsonValue[], column: CatalogColumn, context: FormatContext): string {
  if (column.typeName === 'jsonb' || column.columnName.endsWith('_keys')) {
    return formatCount(items.length, context.language, {
      fr: ['élément', 'éléments'],
      en: ['item', 'items'],
    });
  }
  return items.map(item => formatValue(item, column, context)).join(', ');
}

/** Undefined for an empty value, and for one that has no readable form. */
export function formatValue(
  value: JsonValue | undefined,
  column: CatalogColumn,
  context: FormatContext,
): string | undefined {
  const translate = createTranslate(context.language);
  if (typeof value === 'boolean') return value ? translate('Oui', 'Yes') : translate('Non', 'No');
  if (typeof value === 'number') return formatNumber(value, column.columnName, context.language);
  if (typeof value === 'string' && value !== '') return formatString(value, column, context);
  if (Array.isArray(value) && value.length > 0) return formatArray(value, column, context);
  return undefined;
}
