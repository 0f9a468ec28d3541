import type { Language } from '../db/schema.generated.ts';
import type { CellValue, ValueType } from './table.ts';

function createFormats(options: Intl.NumberFormatOptions): Record<Language, Intl.NumberFormat> {
  return {
    fr: new Intl.NumberFormat('fr-CA', options),
    en: new Intl.NumberFormat('en-CA', options),
  };
}

const DECIMAL_FORMATS = createFormats({ maximumFractionDigits: 2 });
const PERCENTAGE_FORMATS = createFormats({ style: 'percent', maximumFractionDigits: 1 });
const CURRENCY_FORMATS = createFormats({ style: 'currency', currency: 'CAD' });

export function formatCellValue(type: ValueType, value: CellValue, language: Language): string {
  if (value === null) return '—';
  if (typeof value === 'string') return value;
  if (type === 'percentage') return PERCENTAGE_FORMATS[language].format(value);
  if (type === 'currency') return CURRENCY_FORMATS[language].format(value);
  const text = DECIMAL_FORMATS[language].format(value);
  return type === 'hours' ? `${text}\u00a0h` : text;
}
