import { getLanguage } from '../i18n';

/** For a text that a grid repeats in many cells. It must depend only on `values` and the language. */
export function memoizeText<Values extends (string | number)[]>(
  formatText: (...values: Values) => string,
): (...values: Values) => string {
  const texts = new Map<string, string>();
  return (...values) => {
    const key = JSON.stringify([getLanguage(), values]);
    const text = texts.get(key) ?? formatText(...values);
    texts.set(key, text);
    return text;
  };
}
