import type { Language } from '../../../db/schema.generated.ts';
import type { AuditAction } from '../schemas.ts';

export type Label = [french: string, english: string];

/** In `phrase`, `{column}` stands for that column's formatted value. */
type RecordWording = [
  typeLabel: string,
  phrase: string,
  verbs?: Partial<Record<AuditAction, string>>,
];

/** A sentence is an author, a verb, then the phrase of the event's table. */
export interface Wording {
  verbs: Record<AuditAction, string>;
  records: Record<string, RecordWording>;
  /** For the events of a table that a later migration has dropped. */
  unknownRecord: RecordWording;
}

export function translateLabel(label: Label | undefined, language: Language): string | undefined {
  return label?.[language === 'fr' ? 0 : 1];
}
