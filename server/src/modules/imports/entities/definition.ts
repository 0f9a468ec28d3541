import type { Insertable } from 'kysely';
import type { z } from 'zod';
import type { Actor } from '../../../context.ts';
import type { DB, Language } from '../../../db/schema.generated.ts';
import type { CalendarDate } from '../../../time/calendarDate.ts';
import type { Member } from '../../members/schemas.ts';
import type { Rank } from '../../ranks/schemas.ts';
import type { Skill } from '../../skills/schemas.ts';
import type { Station } from '../../stations/schemas.ts';
import type { Course } from '../../training/courseSchemas.ts';

export type Labels = Record<Language, string>;
export type FieldValues = Record<string, unknown>;
/** Rows to insert. A table comes after those that it references. */
export type TableRows = { [Table in keyof DB]?: Insertable<DB[Table]>[] };

/** What a row is checked against. The child process has no database connection. */
export interface References {
  actor: Actor;
  today: CalendarDate;
  language: Language;
  stations: Station[];
  ranks: Rank[];
  skills: Skill[];
  membersById: Map<string, Member>;
  /** By `buildKey` of the name. */
  coursesByKey: Map<string, Course>;
}

export interface Choice {
  value: string;
  label: string;
  aliases: string[];
  /** Recognized in a file, but not offered. */
  isArchived?: boolean;
}

export interface Field {
  /** The property of the entity's create schema. */
  key: string;
  type: 'text' | 'number' | 'date' | 'pastDate' | 'choice' | 'list' | 'coordinate' | 'point';
  /** The header in templates and exports. */
  labels: Labels;
  /** Other headers, separated by commas, most specific first. */
  aliases?: string;
  /** Tested against `buildHeaderKey` of a header. */
  headerPattern?: RegExp;
  /** The aliases of each column that the value may be split over, in reading order. */
  parts?: string[];
  hints?: Labels;
  isRequired?: boolean;
  unitKey?: 'flowUnit' | 'volumeUnit';
  listChoices?: (references: References) => Choice[];
  /** The fixed value to suggest when the file has no such column. */
  suggestValue?: (references: References) => string | undefined;
}

export interface EntityDefinition<Input = FieldValues> {
  fields: Field[];
  /** The schema of the entity's create route. */
  schema: z.ZodType<Input>;
  /** Derives missing values before `schema` applies. */
  completeValues?(values: FieldValues): FieldValues;
  /** Two records that share a key are the same, unless `isSameRecord` denies it. */
  listIdentityKeys(input: Input): string[];
  isSameRecord?(input: Input, other: Input): boolean;
  /** True when identical rows stand for distinct objects. */
  isRepeatable?(input: Input): boolean;
  /** Throws a CellError, or the ApiError of one of the module's rules. */
  buildRows(input: Input, references: References): TableRows;
}
