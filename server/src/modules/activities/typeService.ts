import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import {
  insertActivityType,
  selectActivityType,
  selectActivityTypes,
  updateActivityTypeRow,
} from './typeQueries.ts';
import type { ActivityType, ActivityTypeChanges, NewActivityType } from './typeSchemas.ts';

const INCIDENT = { isIncident: true, minimumMinutes: 180, payCode: 'INT' };
const DEFAULT_TYPES = [
  { names: { fr: 'Incendie', en: 'Fire' }, ...INCIDENT },
  { names: { fr: 'Alarme', en: 'Alarm' }, ...INCIDENT },
  { names: { fr: 'Accident de la route', en: 'Road accident' }, ...INCIDENT },
  { names: { fr: 'Appel médical', en: 'Medical call' }, ...INCIDENT },
  { names: { fr: 'Entretien', en: 'Maintenance' }, payCode: 'ACT' },
  { names: { fr: 'Prévention', en: 'Prevention' }, payCode: 'ACT' },
  { names: { fr: 'Réunion', en: 'Meeting' }, payCode: 'ACT' },
];

export async function createDefaultActivityTypes(
  { db }: DepartmentContext,
  language: Language,
): Promise<void> {
  for (const { names, ...fields } of DEFAULT_TYPES) {
    await insertActivityType(db, { ...fields, name: names[language] });
  }
}

export function listActivityTypes({ db }: DepartmentContext): Promise<ActivityType[]> {
  return selectActivityTypes(db);
}

export async function getActiveActivityType(
  { db }: DepartmentContext,
  id: string,
): Promise<ActivityType> {
  const type = requireFound(await selectActivityType(db, id), 'activity type', id);
  if (type.archived) {
    throw new ApiError(409, 'activity_type_archived', `Activity type ${id} is archived`);
  }
  return type;
}

export function createActivityType(
  { db }: DepartmentContext,
  input: NewActivityType,
): Promise<ActivityType> {
  return insertActivityType(db, input);
}

export async function updateActivityType(
  { db }: DepartmentContext,
  id: string,
  changes: ActivityTypeChanges,
): Promise<ActivityType> {
  return requireFound(await updateActivityTypeRow(db, id, changes), 'activity type', id);
}
