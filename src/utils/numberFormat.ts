import { getLanguage } from '../i18n';

function createNumberFormatter(options: Intl.NumberFormatOptions): (value: number) => string {
  const formats = {
    fr: new Intl.NumberFormat('fr-CA', options),
    en: new Intl.NumberFormat('en-CA', options),
  };
  return value => formats[getLanguage()].format(value);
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
