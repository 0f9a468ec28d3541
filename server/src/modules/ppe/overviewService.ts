import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { getToday } from '../../time/today.ts';
import type { Member } from '../members/schemas.ts';
import { findMembers, getMember } from '../members/service.ts';
import { selectRetirementYears, selectSummary, selectWearerPage } from './overviewQueries.ts';
import { assertCanReadPpeOf } from './permissions.ts';
import { listMissingTypes } from './rules.ts';
import type { PpeItem, PpeSet, PpeSetQuery, PpeSummary, RetirementYear } from './schemas.ts';
import { findPpeItems } from './service.ts';

/** The current year, and the ten in which an item made today can retire. */
const FORECAST_YEAR_COUNT = 11;

function buildSet({ id, displayName, active, stationIds }: Member, items: PpeItem[] = []): PpeSet {
  return {
    id,
    displayName,
    active,
    stationIds,
    items,
    missingTypes: active ? listMissingTypes(items) : [],
  };
}

export async function listPpeSets(
  context: DepartmentContext,
  query: PpeSetQuery,
): Promise<Page<PpeSet>> {
  const page = await selectWearerPage(context.db, query, getToday(context));
  const ids = page.items.map(({ id }) => id);
  const [members, items] = await Promise.all([
    findMembers(context, { ids }),
    findPpeItems(context, { memberIds: ids }),
  ]);
  const itemsByMember = groupBy(items, item => item.memberId);
  return { ...page, items: members.map(member => buildSet(member, itemsByMember.get(member.id))) };
}

export async function getPpeSet(context: MemberContext, memberId: string): Promise<PpeSet> {
  assertCanReadPpeOf(context.actor, memberId);
  return buildSet(await getMember(context, memberId), await findPpeItems(context, { memberId }));
}

export function getPpeSummary(
  context: DepartmentContext,
  stationId: string | undefined,
): Promise<PpeSummary> {
  return selectSummary(context.db, stationId, getToday(context));
}

export async function listRetirementYears(
  context: DepartmentContext,
  stationId: string | undefined,
): Promise<RetirementYear[]> {
  const today = getToday(context);
  const rows = await selectRetirementYears(context.db, stationId, today);
  return Array.from({ length: FORECAST_YEAR_COUNT }, (_, index) => {
    const year = Number(today.slice(0, 4)) + index;
    return (
      rows.find(row => row.year === year) ?? {
        year,
        itemCount: 0,
        replacementCost: 0,
        unpricedCount: 0,
      }
    );
  });
}
