import type { Labels } from '../entities/definition.ts';
import type { Cell } from '../readers/sheet.ts';
import type { Answers } from '../schemas.ts';
import { buildKey } from './text.ts';

type UnitKey = 'flowUnit' | 'volumeUnit';

export interface Unit<Value = string> {
  value: Value;
  labels: Labels;
  /** Converts to litres per minute, or to litres. */
  factor: number;
  /** Matches a text that names this unit. "gpm" and "gallons" alone name none. */
  namePattern: RegExp;
}

const US_GALLON = { factor: 3.785411784, namePattern: /\bus(gpm|gal)?\b/ };
const IMPERIAL_GALLON = {
  factor: 4.54609,
  namePattern: /\b(imp|imperial|imperiaux|igpm|gipm)\b/,
};

export const UNITS: { [Key in UnitKey]: Unit<Answers[Key]>[] } = {
  flowUnit: [
    {
      value: 'lpm',
      labels: { fr: 'Litres par minute', en: 'Litres per minute' },
      factor: 1,
      namePattern: /lpm\b|\b(l|litres?) ?(par |per )?min/,
    },
    {
      value: 'lps',
      labels: { fr: 'Litres par seconde', en: 'Litres per second' },
      factor: 60,
      namePattern: /lps\b|\bl s(ec)?\b/,
    },
    {
      value: 'us_gpm',
      labels: { fr: 'Gallons US par minute', en: 'US gallons per minute' },
      ...US_GALLON,
    },
    {
      value: 'imperial_gpm',
      labels: { fr: 'Gallons impériaux par minute', en: 'Imperial gallons per minute' },
      ...IMPERIAL_GALLON,
    },
  ],
  volumeUnit: [
    {
      value: 'litre',
      labels: { fr: 'Litres', en: 'Litres' },
      factor: 1,
      namePattern: /\bl$|lit(re|er)s?$/,
    },
    {
      value: 'cubic_metre',
      labels: { fr: 'Mètres cubes', en: 'Cubic metres' },
      factor: 1000,
      namePattern: /\bm3$/,
    },
    { value: 'us_gallon', labels: { fr: 'Gallons US', en: 'US gallons' }, ...US_GALLON },
    {
      value: 'imperial_gallon',
      labels: { fr: 'Gallons impériaux', en: 'Imperial gallons' },
      ...IMPERIAL_GALLON,
    },
  ],
};

export function findHeaderUnit(unitKey: UnitKey, header: string): Unit | undefined {
  return UNITS[unitKey].find(({ namePattern }) => namePattern.test(buildKey(header)));
}

/** `45000 L` gives `45000`, but only when `unit` is the litre. */
export function stripUnit(cell: Cell, unit: Unit): Cell {
  const [, amount, suffix] = /^([^a-z]+)([a-z].*)$/i.exec(String(cell)) ?? [];
  return amount && unit.namePattern.test(buildKey(suffix)) ? amount : cell;
}
