/** Lowercase words, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equal for values that differ only by case, accents, spacing or punctuation. */
export function buildKey(...values: (string | null | undefined)[]): string {
  return values.map(value => splitWords(value ?? '').join(' ') || value).join('|');
}

/** Also ignores word order and leading zeros: `Tremblay, Léa` is `Léa Tremblay`, and `03` is `3`. */
export function buildLooseKey(text: string): string {
  return splitWords(text)
    .map(word => word.replace(/^0+(?=\d)/, ''))
    .sort()
    .join(' ');
}

/** True for what people type in place of a missing date, number or option. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—?]*|#?n[/.]?[ad]\.?|s[/.]o\.?|null|none|aucune?|inconnue?|unknown)$/i.test(text);
}
