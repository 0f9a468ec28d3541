const DETAIL_SEPARATOR = ' · ';

/** Lower case, without accents, ligatures or typographic apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'");
}

/** True when `text` contains every word of `search`. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function splitDetails(text: string): string[] {
  return text.split(DETAIL_SEPARATOR);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `M. Gagnon` for "Marc Gagnon". */
export function abbreviateFirstName(name: string): string {
  return name.replace(/^(\S)\S*\s+(?=\S)/u, '$1. ');
}

/** `Lac-Supérieur` for "Caserne de Lac-Supérieur". */
export function removeStationPrefix(name: string): string {
  return name.replace(/^(Caserne|Station) (de la |de l[’']|des |de |du |d[’'])?/, '');
}

export function getInitials(name: string): string {
  const [first, ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1)]
    .map(word => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Orders ISO dates and times, without the locale data that `localeCompare` loads on first use. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
