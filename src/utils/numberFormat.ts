import { getLanguage, type Language } from '../i18n';

/** Defers each `Intl.NumberFormat` to its first use, since its constructor loads locale data. */
function createNumberFormatter(options: Intl.NumberFormatOptions): (value: number) => string {
  const formats: Partial<Record<Language, Intl.NumberFormat>> = {};
  return value => {
    const language = getLanguage();
    formats[language] ??= new Intl.NumberFormat(`${language}-CA`, options);
    return formats[language].format(value);
  };
}

/** `1 500,5` */
export const formatNumber = createNumberFormatter({ maximumFractionDigits: 2 });

/** `1500,5`, as the initial value of a text field. */
export const formatNumberInput = createNumberFormatter({
  useGrouping: false,
  maximumFractionDigits: 6,
});

/** `98,8 %` for 0.988. */
export const formatPercentage = createNumberFormatter({
  style: 'percent',
  maximumFractionDigits: 1,
});

export const formatCurrency = createNumberFormatter({ style: 'currency', currency: 'CAD' });

/** `12,5 h` */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)}\u00a0h`;
}
