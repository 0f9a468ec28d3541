import type { MemberContext } from '../../context.ts';
import { summarizePendingOffers } from '../replacements/service.ts';
import { selectSetupProgress, selectWidgetNames, upsertWidgetNames } from './queries.ts';
import type { Dashboard, DashboardConfig, DashboardQuery, WidgetName } from './schemas.ts';
import { DEFAULT_WIDGETS, WIDGETS } from './widgets.ts';

function listAvailableWidgets({ actor }: MemberContext): WidgetName[] {
  return (Object.keys(WIDGETS) as WidgetName[]).filter(name =>
    WIDGETS[name].roles.includes(actor.role),
  );
}

/** Drops duplicates, and widgets that were saved under a previous role. */
function keepAvailableWidgets(context: MemberContext, names: string[]): WidgetName[] {
  const available = listAvailableWidgets(context);
  return [...new Set(names)].flatMap(name => available.filter(widget => widget === name));
}

async function loadWidgets(
  context: MemberContext,
  query: DashboardQuery,
): Promise<Pick<Dashboard, 'widgets' | 'data'>> {
  const { db, actor } = context;
  const savedNames = await selectWidgetNames(db, actor.id);
  const widgets = keepAvailableWidgets(context, savedNames ?? DEFAULT_WIDGETS[actor.role]);
  const entries = await Promise.all(
    widgets.map(async name => [name, await WIDGETS[name].loadData(context, query)] as const),
  );
  return { widgets, data: Object.fromEntries(entries) };
}

export async function getDashboard(
  context: MemberContext,
  query: DashboardQuery,
): Promise<Dashboard> {
  const [{ widgets, data }, pendingOffers, setup] = await Promise.all([
    loadWidgets(context, query),
    summarizePendingOffers(context),
    context.actor.role === 'admin' ? selectSetupProgress(context.db) : undefined,
  ]);
  return {
    widgets,
    availableWidgets: listAvailableWidgets(context),
    data,
    pendingOffers,
    setup: setup?.hasShift ? undefined : setup,
  };
}

export async function saveDashboardConfig(
  context: MemberContext,
  config: DashboardConfig,
): Promise<DashboardConfig> {
  const widgets = keepAvailableWidgets(context, config.widgets);
  await upsertWidgetNames(context.db, context.actor.id, widgets);
  return { widgets };
}
