import type { Cell } from '../readers/sheet.ts';
import type { Answers } from '../schemas.ts';

const FORMATS = {
  comma: {
    pattern: /^[-+]?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?(e[-+]?\d+)?$/i,
    grouping: /[. ']/g,
  },
  point: {
    pattern: /^[-+]?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?(e[-+]?\d+)?$/i,
    grouping: /[, ']/g,
  },
};

/** Replaces typographic minus signs and spaces with their ASCII forms. */
export function normalizeNumberText(text: string): string {
  return text.replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
}

export function parseNumber(
  cell: Cell,
  separator: Answers['decimalSeparator'],
): number | undefined {
  if (typeof cell === 'number') return cell;
  const text = normalizeNumberText(cell.replace(/\$|\bCAD?\b/g, ''));
  const { pattern, grouping } = FORMATS[separator];
  if (!pattern.test(text)) return undefined;
  const value = Number.parseFloat(text.replace(grouping, '').replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}
