/** Leading apostrophes are included, so that text which already has one survives a round trip. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
