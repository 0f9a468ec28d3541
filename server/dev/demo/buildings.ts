import type { MemberContext } from '../../src/context.ts';
import { BUILDING_CHECKLISTS } from '../../src/modules/buildings/checklists.ts';
import type { Building } from '../../src/modules/buildings/schemas.ts';
import { createBuilding } from '../../src/modules/buildings/service.ts';
import { createInspection } from '../../src/modules/inspections/saveService.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { listDemoBuildings } from './buildingList.ts';
import { switchActor, type DemoDepartment } from './demoDepartment.ts';
import { fillChecklist, type DemoDeficiency } from './filledChecklist.ts';
import { seedResponsePlans } from './responsePlans.ts';

interface DemoVisit {
  ageDays: number;
  deficiencies?: DemoDeficiency[];
  visitOutcome?: 'absent' | 'refused';
}

const VISITS_BY_BUILDING_INDEX: Record<number, DemoVisit> = {
  0: {
    ageDays: 12,
    deficiencies: [
      {
        itemIndex: 2,
        note: 'Deux unités ne s’allument pas au 2e étage.',
        codeReference: 'Règl. 412, art. 18',
      },
      {
        itemIndex: 7,
        note: 'Porte de la buanderie retenue par une cale.',
        codeReference: 'Règl. 412, art. 22',
      },
    ],
  },
  2: { ageDays: 64 },
  3: { ageDays: 118 },
  4: {
    ageDays: 41,
    deficiencies: [
      {
        itemIndex: 1,
        note: 'Palettes devant la sortie arrière.',
        codeReference: 'Règl. 412, art. 15',
      },
    ],
  },
  5: {
    ageDays: 20,
    deficiencies: [
      {
        itemIndex: 8,
        note: 'Sciure accumulée dans la salle électrique.',
        codeReference: 'Règl. 412, art. 31',
      },
    ],
  },
  18: {
    ageDays: 5,
    deficiencies: [
      { itemIndex: 0, note: 'Aucun avertisseur au sous-sol.', codeReference: 'Règl. 412, art. 7' },
    ],
  },
  19: { ageDays: 5 },
  34: { ageDays: 5, visitOutcome: 'absent' },
  35: { ageDays: 4 },
  50: { ageDays: 4, visitOutcome: 'refused' },
  51: { ageDays: 2 },
};

async function recordVisit(
  context: MemberContext,
  building: Building,
  { ageDays, deficiencies, visitOutcome }: DemoVisit,
): Promise<void> {
  await createInspection(context, {
    ...fillChecklist(BUILDING_CHECKLISTS, building.use, deficiencies),
    targetType: 'building',
    targetId: building.id,
    date: addDays(getToday(context), -ageDays),
    result: deficiencies ? 'deficiency' : 'pass',
    details: { visitOutcome: visitOutcome ?? 'completed' },
  });
}

export async function seedBuildings(demo: DemoDepartment): Promise<void> {
  const context = await switchActor(demo.context, demo.logins.prevention);
  const buildings: Building[] = [];
  for (const [index, input] of listDemoBuildings(demo).entries()) {
    const ageDays = 130 + ((index * 251) % 1850);
    const lastInspection = index % 25 === 12 ? null : addDays(getToday(context), -ageDays);
    const building = await createBuilding(context, { ...input, lastInspection });
    const visit = VISITS_BY_BUILDING_INDEX[index];
    if (visit) await recordVisit(context, building, visit);
    buildings.push(building);
  }
  await seedResponsePlans(context, buildings);
}
