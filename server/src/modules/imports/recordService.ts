import type { MemberContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { getToday } from '../../time/today.ts';
import { findAssets } from '../assets/service.ts';
import { findMembers } from '../members/service.ts';
import { findPpeItems } from '../ppe/service.ts';
import { listRanks } from '../ranks/service.ts';
import { listSkills } from '../skills/service.ts';
import { listStations } from '../stations/service.ts';
import { listCourses } from '../training/courseService.ts';
import type { FieldValues, References } from './entities/definition.ts';
import {
  selectBuildingIdentities,
  selectBuildingRecords,
  selectCertificationRecords,
  selectWaterPointRecords,
} from './queries.ts';
import type { EntityType } from './schemas.ts';
import { buildKey } from './values/text.ts';

const RECORD_LOADERS: Record<EntityType, (context: MemberContext) => Promise<FieldValues[]>> = {
  station: listStations,
  member: async context => {
    const members = await findMembers(context, {});
    return members.map(member => ({ ...member, archived: !member.active }));
  },
  asset: async context => [
    ...(await findAssets(context, { archived: false })),
    ...(await findAssets(context, { archived: true })),
  ],
  ppe: async context => {
    const items = await findPpeItems(context, {});
    return items.map(item => ({ ...item, initialAdvancedInspection: item.lastAdvancedInspection }));
  },
  certification: ({ db, actor }) => selectCertificationRecords(db, actor),
  building: ({ db }) => selectBuildingRecords(db),
  water_point: ({ db }) => selectWaterPointRecords(db),
};

/** The records that the actor may read, keyed as in the create schema, with an `archived` flag. */
export function loadRecords(
  context: MemberContext,
  entityType: EntityType,
): Promise<FieldValues[]> {
  return RECORD_LOADERS[entityType](context);
}

/** What duplicates are detected against. Buildings are too many to load with every column. */
export function loadExistingRecords(
  context: MemberContext,
  entityType: EntityType,
): Promise<FieldValues[]> {
  return entityType === 'building'
    ? selectBuildingIdentities(context.db)
    : loadRecords(context, entityType);
}

export async function loadReferences(
  context: MemberContext,
  language: Language,
): Promise<References> {
  const members = await findMembers(context, {});
  const courses = await listCourses(context);
  return {
    actor: context.actor,
    today: getToday(context),
    language,
    stations: await listStations(context),
    ranks: await listRanks(context),
    skills: await listSkills(context),
    membersById: new Map(members.map(member => [member.id, member])),
    coursesByKey: new Map(courses.map(course => [buildKey(course.name), course])),
  };
}
