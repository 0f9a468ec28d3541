// Builds PostgreSQL regular expressions. Each letter lists its own variants, because character
// classes and case folding depend on the locale of the database.
const WORD_CHARACTERS = '[:alnum:]À-ÿ';
const SEPARATOR = `[^${WORD_CHARACTERS}]+`;
const WORD_START = `(?<![${WORD_CHARACTERS}])`;
const WORD_END = `(?![${WORD_CHARACTERS}])`;

export interface IdentityPatterns {
  /** Matches whole words only. */
  pattern: string;
  /** Has no word boundaries, so it is faster and also matches inside serialized JSON. */
  searchPattern: string;
  /** A row or JSON object whose text matches it is left unchanged. */
  exemptPattern?: string;
}

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function buildLetterPattern(letter: string): string {
  const variants = letter + letter.normalize('NFD').replace(/\p{M}/gu, '');
  return `[${variants.toLowerCase()}${variants.toUpperCase()}]`;
}

/** A single word keeps its case, since in lower case it may be a common word or a stored code. */
function buildTextPattern(text: string): string {
  const words = splitWords(text);
  if (words.length === 1) return words.join('');
  return words.map(word => Array.from(word, buildLetterPattern).join('')).join(SEPARATOR);
}

/** `Marc Roy` must not match inside `Jean-Marc Roy` or `Marc Roy fils`, when those are members. */
function buildBoundedPattern(text: string, otherNames: string[]): string {
  let pattern = WORD_START + buildTextPattern(text) + WORD_END;
  for (const otherName of otherNames.filter(name => name.includes(text))) {
    const [prefix, suffix] = otherName.split(text).map(buildTextPattern);
    if (prefix) pattern = `(?<!${prefix}${SEPARATOR})${pattern}`;
    if (suffix) pattern += `(?!${SEPARATOR}${suffix}${WORD_END})`;
  }
  return pattern;
}

/** Undefined when none of `identifiers` has a letter or a digit. */
export function buildIdentityPatterns(
  identifiers: string[],
  otherNames: string[],
): IdentityPatterns | undefined {
  const texts = identifiers.filter(text => splitWords(text).length > 0);
  if (texts.length === 0) return undefined;
  return {
    pattern: texts.map(text => buildBoundedPattern(text, otherNames)).join('|'),
    searchPattern: texts.map(buildTextPattern).join('|'),
  };
}

/** Matches a text that contains one of `homonymIds`, and not `memberId`. */
export function buildExemptPattern(memberId: string, homonymIds: string[]): string {
  return `^(?!.*${memberId}).*(${homonymIds.join('|')})`;
}
