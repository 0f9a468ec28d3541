import { isDeepStrictEqual } from 'node:util';
import type { CatalogColumn } from '../../db/catalog.ts';
import type { JsonObject } from '../../db/schema.generated.ts';
import { idSchema } from '../../http/schemas.ts';
import { formatReference, formatValue, type FormatContext } from './formatValue.ts';
import type { EventRecord } from './queries.ts';
import type { AuditAction, AuditEvent } from './schemas.ts';
import { COLUMN_LABELS } from './wording/columns.ts';
import { ENGLISH_WORDING } from './wording/english.ts';
import { FRENCH_WORDING } from './wording/french.ts';
import { UPDATE_VERBS } from './wording/updateVerbs.ts';
import { translateLabel, type Label } from './wording/wording.ts';

/** The author of a change that a job made. */
const SYSTEM_NAME = 'Tocsin';
const PLACEHOLDER = /(\bde )?\{(\w+)\}/g;
const LEADING_VOWEL = /^[aeiouàâéèêîô]/i;

export const WORDINGS = { fr: FRENCH_WORDING, en: ENGLISH_WORDING };

interface RowVersions {
  before?: JsonObject;
  after?: JsonObject;
}

/** A tombstone counts as no row. */
function parseRow(json: string | null): JsonObject | undefined {
  const row = json === null ? undefined : (JSON.parse(json) as JsonObject);
  return row?.deleted === true ? undefined : row;
}

function getAction({ before, after }: RowVersions): AuditAction {
  if (!after) return 'deleted';
  return before ? 'updated' : 'created';
}

function findUpdateVerb({ before, after }: RowVersions): Label | undefined {
  if (!before || !after) return undefined;
  for (const [columnName, value] of Object.entries(after)) {
    if (typeof value === 'object' || value === before[columnName]) continue;
    const verb = UPDATE_VERBS[`${columnName}=${value}`];
    if (verb) return verb;
  }
  return undefined;
}

/** Replaces each `{column}`, and elides the French « de » before a vowel. */
function fillPhrase(
  phrase: string,
  row: JsonObject,
  columns: CatalogColumn[],
  context: FormatContext,
): string {
  return phrase
    .replace(PLACEHOLDER, (_match, preposition: string | undefined, columnName: string) => {
      const column = columns.find(candidate => candidate.columnName === columnName);
      const text = (column && formatValue(row[columnName], column, context)) ?? '';
      if (!preposition) return text;
      return LEADING_VOWEL.test(text) ? `d’${text}` : preposition + text;
    })
    .trimEnd();
}

function listChanges(
  { before, after }: RowVersions,
  columns: CatalogColumn[],
  context: FormatContext,
): AuditEvent['changes'] {
  return columns.flatMap(column => {
    const { tableName, columnName } = column;
    const label = translateLabel(
      COLUMN_LABELS[`${tableName}.${columnName}`] ?? COLUMN_LABELS[columnName],
      context.language,
    );
    if (!label || isDeepStrictEqual(before?.[columnName], after?.[columnName])) return [];
    const change = {
      label,
      before: formatValue(before?.[columnName], column, context) ?? null,
      after: formatValue(after?.[columnName], column, context) ?? null,
    };
    return change.before === null && change.after === null ? [] : [change];
  });
}

/** `columns` are those of the event's table. */
export function describeEvent(
  event: EventRecord,
  columns: CatalogColumn[],
  context: FormatContext,
): AuditEvent {
  const { verbs, records, unknownRecord } = WORDINGS[context.language];
  const [, phrase, recordVerbs] = records[event.entityType] ?? unknownRecord;
  const versions = { before: parseRow(event.beforeJson), after: parseRow(event.afterJson) };
  const latestRow = JSON.parse(event.afterJson ?? event.beforeJson ?? '{}') as JsonObject;
  const action = getAction(versions);
  const author = event.actorId ? formatReference(event.actorId, context) : SYSTEM_NAME;
  const verb =
    translateLabel(findUpdateVerb(versions), context.language) ??
    recordVerbs?.[action] ??
    verbs[action];
  return {
    id: String(event.id),
    createdAt: event.createdAt,
    action,
    sentence: `${author} ${verb} ${fillPhrase(phrase, latestRow, columns, context)}`,
    changes: listChanges(versions, columns, context),
    recordType: event.entityType,
    recordId: idSchema.safeParse(event.entityId).data ?? null,
  };
}
