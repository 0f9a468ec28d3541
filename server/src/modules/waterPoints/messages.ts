import type { Language } from '../../db/schema.generated.ts';
import type { WaterPoint } from './schemas.ts';

const KIND_LABELS: Record<Language, Record<WaterPoint['kind'], string>> = {
  fr: { dry_hydrant: 'Borne sèche', hydrant: 'Borne d’incendie', pond: 'Étang', tank: 'Réservoir' },
  en: { dry_hydrant: 'Dry hydrant', hydrant: 'Hydrant', pond: 'Pond', tank: 'Tank' },
};

/** `Borne sèche BS-04`. A name that already starts with the kind is not prefixed. */
export function formatWaterPointName(
  { kind, number }: Pick<WaterPoint, 'kind' | 'number'>,
  language: Language,
): string {
  const kindLabel = KIND_LABELS[language][kind];
  return number.startsWith(kindLabel) ? number : `${kindLabel} ${number}`.trim();
}
