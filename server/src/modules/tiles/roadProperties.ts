import type { RoadClass } from '../../db/schema.generated.ts';

type Properties = Record<string, unknown>;

/** In order of preference, in lower case and without accents or separators. */
const NAME_KEYS = [
  'name',
  'nom',
  'nomrte',
  'nomrue',
  'nomtopo',
  'odonyme',
  'toponyme',
  'fullname',
  'streetname',
  'stname',
  'lstnamec',
  'nomvoie',
  'street',
  'rue',
];
const CLASS_KEYS = ['class', 'classe', 'highway', 'roadclass', 'clsrte', 'hierarchie', 'streetuse'];

/** The first match wins: a "collectrice principale" is a collector. */
const CLASS_PATTERNS: [RoadClass, RegExp][] = [
  ['highway', /autoroute|motorway|freeway|expressway|highway|trunk/],
  ['collector', /collect|tertiary/],
  ['arterial', /arter|primary|secondary|nationale|regionale/],
];

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll(/[^a-z]/g, '');
}

function findText(properties: Properties, keys: string[]): string {
  const valuesByKey = new Map(
    Object.entries(properties).map(([key, value]) => [normalizeText(key), value]),
  );
  for (const key of keys) {
    const value = valuesByKey.get(key);
    if (typeof value === 'number') return String(value);
    if (typeof value === 'string' && value.trim() !== '') return value;
  }
  return '';
}

/** Control characters and unpaired surrogates become spaces: PostgreSQL refuses some of them. */
export function getRoadName(properties: Properties): string {
  return findText(properties, NAME_KEYS)
    .normalize('NFC')
    .slice(0, 120)
    .replaceAll(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
}

export function getRoadClass(properties: Properties): RoadClass {
  const text = normalizeText(findText(properties, CLASS_KEYS));
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'local';
}
