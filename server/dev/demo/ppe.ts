import type { Insertable } from 'kysely';
import type { MemberContext } from '../../src/context.ts';
import type { PpeEvents } from '../../src/db/schema.generated.ts';
import { createInspection } from '../../src/modules/inspections/saveService.ts';
import { PPE_CHECKLISTS } from '../../src/modules/ppe/checklists.ts';
import { recordPpeEvents } from '../../src/modules/ppe/historyService.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';
import { buildIssuedItems, buildReserveItems, type DemoItem } from './ppeItems.ts';

const CONTRACTOR = 'Entretien Pare-Feu';

function buildHistory({
  id: itemId,
  memberId,
  issuedOn,
  lastCleaning,
}: DemoItem): Insertable<PpeEvents>[] {
  if (!issuedOn || !lastCleaning) return [];
  return [
    { itemId, type: 'issued', date: issuedOn, memberId, condition: 'new' },
    {
      itemId,
      type: 'cleaned',
      date: lastCleaning,
      cleaningReason: 'scheduled',
      performedBy: CONTRACTOR,
    },
  ];
}

async function recordAdvancedInspection(context: MemberContext, item: DemoItem): Promise<void> {
  const checklist = PPE_CHECKLISTS.find(({ category }) => category === `${item.type}_advanced`);
  if (!checklist || !item.initialAdvancedInspection) return;
  await createInspection(context, {
    targetType: 'ppe',
    targetId: item.id,
    date: item.initialAdvancedInspection,
    result: 'pass',
    details: { level: 'advanced' },
    checklistName: checklist.name.fr,
    checklist: checklist.sections.flatMap(({ title, items }) =>
      items.map(({ fr }) => ({ section: title.fr, item: fr, ok: true })),
    ),
  });
}

export async function seedPpe(demo: DemoDepartment): Promise<void> {
  const { context, logins } = demo;
  const today = getToday(context);
  const reserveItems = buildReserveItems(demo);
  const items = [...buildIssuedItems(demo), ...reserveItems];
  await context.db
    .insertInto('ppeItems')
    .values(
      items.map(item => ({ ...item, lastAdvancedInspection: item.initialAdvancedInspection })),
    )
    .execute();
  await context.db.insertInto('ppeEvents').values(items.flatMap(buildHistory)).execute();

  const officerItems = items.filter(item => item.memberId === logins.officer.id);
  const firefighterItems = items.filter(item => item.memberId === logins.firefighter.id);
  for (const item of [...officerItems, ...firefighterItems])
    await recordAdvancedInspection(context, item);

  await recordPpeEvents(context, {
    itemIds: [pickItem(officerItems, 0).id],
    type: 'sent_to_repair',
    date: addDays(today, -4),
    notes: 'Déchirure de 5 cm à la manche gauche.',
  });
  await recordPpeEvents(context, {
    itemIds: [pickItem(firefighterItems, 0).id],
    type: 'repaired',
    date: addDays(today, -95),
    performedBy: CONTRACTOR,
    cost: 85,
    notes: 'Bande réfléchissante recousue.',
  });
  const itemIds = reserveItems.slice(0, 3).map(item => item.id);
  await recordPpeEvents(context, {
    itemIds,
    type: 'retired',
    date: addDays(today, -60),
    notes: 'Contamination par des hydrocarbures.',
  });
  await recordPpeEvents(context, {
    itemIds,
    type: 'disposed',
    date: addDays(today, -45),
    disposalMethod: 'destroyed',
  });
}
