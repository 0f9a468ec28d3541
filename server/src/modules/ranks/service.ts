import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import {
  deleteRankRow,
  insertRank,
  isRankHeld,
  selectCourseScopedToRank,
  selectRanks,
  updateRankRow,
} from './queries.ts';
import type { Rank } from './schemas.ts';

const DEFAULT_RANKS: Record<Language, string>[] = [
  { fr: 'Recrue', en: 'Recruit' },
  { fr: 'Pompier', en: 'Firefighter' },
  { fr: 'Lieutenant', en: 'Lieutenant' },
  { fr: 'Capitaine', en: 'Captain' },
  { fr: 'Chef aux opérations', en: 'Operations Chief' },
  { fr: 'Directeur adjoint', en: 'Deputy Chief' },
  { fr: 'Directeur', en: 'Fire Chief' },
];

export async function createDefaultRanks(
  { db }: DepartmentContext,
  language: Language,
): Promise<void> {
  for (const [level, names] of DEFAULT_RANKS.entries()) {
    await insertRank(db, { name: names[language], level });
  }
}

export function listRanks({ db }: DepartmentContext): Promise<Rank[]> {
  return selectRanks(db);
}

export async function getRankByName({ db }: DepartmentContext, name: string): Promise<Rank> {
  const ranks = await selectRanks(db);
  const rank = ranks.find(candidate => candidate.name.toLowerCase() === name.toLowerCase());
  if (!rank) throw new ApiError(404, 'not_found', `No rank with name "${name}"`);
  return rank;
}

/** The new rank is the most senior one until the ranks are reordered. */
export async function createRank({ db }: DepartmentContext, name: string): Promise<Rank> {
  const highestLevel = (await selectRanks(db)).at(-1)?.level ?? -1;
  return insertRank(db, { name, level: highestLevel + 1 });
}

export async function renameRank(
  { db }: DepartmentContext,
  id: string,
  name: string,
): Promise<Rank> {
  return requireFound(await updateRankRow(db, id, { name }), 'rank', id);
}

export async function reorderRanks({ db }: DepartmentContext, rankIds: string[]): Promise<Rank[]> {
  const ranks = await selectRanks(db);
  if (rankIds.length !== ranks.length || !ranks.every(({ id }) => rankIds.includes(id))) {
    throw new ApiError(409, 'version_conflict', `rankIds must list all ${ranks.length} ranks once`);
  }
  for (const [level, id] of rankIds.entries()) await updateRankRow(db, id, { level });
  return selectRanks(db);
}

export async function deleteRank({ db }: DepartmentContext, id: string): Promise<void> {
  if (await isRankHeld(db, id)) throw new ApiError(409, 'rank_in_use', `A member holds rank ${id}`);
  const course = await selectCourseScopedToRank(db, id);
  if (course) {
    throw new ApiError(409, 'rank_in_course_scope', `A course's scopeRankIds has rank ${id}`, {
      courseName: course.name,
    });
  }
  requireFound(await deleteRankRow(db, id), 'rank', id);
}
