import type { MemberContext } from '../../src/context.ts';
import { createAsset } from '../../src/modules/assets/editService.ts';
import { insertRecord, insertSchedule } from '../../src/modules/assets/maintenanceQueries.ts';
import type { Asset } from '../../src/modules/assets/schemas.ts';
import type { Checklist } from '../../src/modules/inspections/checklistSchemas.ts';
import { listChecklists } from '../../src/modules/inspections/checklistService.ts';
import { createInspection } from '../../src/modules/inspections/saveService.ts';
import type { ChecklistAnswer } from '../../src/modules/inspections/schemas.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/duration.ts';
import { getToday } from '../../src/time/today.ts';
import { DEMO_ASSETS, type DemoSchedule } from './assetInventory.ts';
import { pickItem, switchActor, type DemoDepartment } from './demoDepartment.ts';

const DAYS_UNTIL_DUE: Record<string, number> = { 'Autopompe 201': 10, 'Citerne 6201': -3 };
const READINGS_BY_UNIT: Record<string, number> = { kPa: 1050, psi: 4400 };
const RESULTS_BY_SEVERITY = { minor: 'deficiency', major: 'fail' } as const;
const INSPECTION_AGES_IN_DAYS = { vehicle: [15, 8, 1], equipment: [2] };

const LATEST_DEFECTS: Record<
  string,
  Required<Pick<ChecklistAnswer, 'item' | 'severity' | 'note'>>
> = {
  'Autopompe 201': {
    item: 'Phares, feux et clignotants',
    severity: 'minor',
    note: 'Feu de gabarit arrière gauche éteint',
  },
  'Échelle 401': {
    item: 'Circuit hydraulique',
    severity: 'major',
    note: 'Fuite au vérin du stabilisateur droit',
  },
  'Scie à chaîne 108': {
    item: 'Accessoires',
    severity: 'minor',
    note: 'Chaîne de rechange manquante',
  },
};

function estimateOdometer({ kind, modelYear }: Asset, ageInDays: number): number | null {
  if (kind !== 'vehicle' || modelYear === null) return null;
  return (2030 - modelYear) * 3817 - ageInDays * 11;
}

async function seedMaintenance(
  context: MemberContext,
  asset: Asset,
  { name, intervalDays, performedBy, cost }: DemoSchedule,
  daysUntilDue: number,
): Promise<void> {
  const ageInDays = intervalDays - daysUntilDue;
  const date = addDays(getToday(context), -ageInDays);
  const schedule = await insertSchedule(context.db, {
    assetId: asset.id,
    name,
    intervalDays,
    lastMaintenance: date,
  });
  await insertRecord(context.db, {
    assetId: asset.id,
    scheduleId: schedule.id,
    title: name,
    date,
    performedBy,
    cost: cost * (1 + (ageInDays % 9) / 20),
    odometerKm: estimateOdometer(asset, ageInDays),
  });
}

function buildPassingAnswers({ sections }: Checklist): ChecklistAnswer[] {
  return sections.flatMap(({ title, items }) =>
    items.map(({ label, unit }) => ({
      section: title,
      item: label,
      ok: true,
      ...(unit && { unit, value: READINGS_BY_UNIT[unit] }),
    })),
  );
}

async function seedInspections(
  { context, members }: DemoDepartment,
  asset: Asset,
  checklist: Checklist,
): Promise<void> {
  const officers = members.filter(
    ({ role, stationIds }) => role === 'officer' && stationIds.includes(asset.stationId),
  );
  const ages = INSPECTION_AGES_IN_DAYS[asset.kind];
  for (const ageInDays of ages) {
    const inspectedAt = addMilliseconds(context.now, -ageInDays * DAY_MS);
    const inspectorContext = await switchActor(context, pickItem(officers, ageInDays), inspectedAt);
    const defect = ageInDays === ages.at(-1) ? LATEST_DEFECTS[asset.name] : undefined;
    await createInspection(inspectorContext, {
      targetType: 'asset',
      targetId: asset.id,
      date: getToday(inspectorContext),
      result: defect ? RESULTS_BY_SEVERITY[defect.severity] : 'pass',
      checklistName: checklist.name,
      checklist: buildPassingAnswers(checklist).map(answer =>
        answer.item === defect?.item ? { ...answer, ...defect, ok: false } : answer,
      ),
      details: { odometerKm: estimateOdometer(asset, ageInDays) },
    });
  }
}

export async function seedAssets(demo: DemoDepartment): Promise<void> {
  const checklists = await listChecklists(demo.context);
  for (const [assetIndex, { stationIndex, fields, schedules }] of DEMO_ASSETS.entries()) {
    const context = await switchActor(demo.context, demo.logins.admin);
    const asset = await createAsset(context, {
      ...fields,
      stationId: pickItem(demo.stations, stationIndex).id,
    });
    const daysUntilFirstDue = DAYS_UNTIL_DUE[asset.name] ?? 178 - ((assetIndex * 13) % 150);
    for (const [scheduleIndex, schedule] of schedules.entries()) {
      await seedMaintenance(context, asset, schedule, daysUntilFirstDue + scheduleIndex * 120);
    }
    const checklist =
      checklists.find(({ category }) => category !== null && category === asset.category) ??
      checklists.find(({ category }) => category === asset.kind);
    if (checklist) await seedInspections(demo, asset, checklist);
  }
}
