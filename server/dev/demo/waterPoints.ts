import type { MemberContext } from '../../src/context.ts';
import { createInspection } from '../../src/modules/inspections/saveService.ts';
import { insertRoads, insertStreetMap } from '../../src/modules/tiles/queries.ts';
import { convertRoadFile } from '../../src/modules/tiles/roadImport.ts';
import { WATER_POINT_CHECKLISTS } from '../../src/modules/waterPoints/checklists.ts';
import { createWaterPoint } from '../../src/modules/waterPoints/editService.ts';
import { createFlowTest } from '../../src/modules/waterPoints/flowTestService.ts';
import type { NewWaterPoint, WaterPoint } from '../../src/modules/waterPoints/schemas.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, switchActor, type DemoDepartment } from './demoDepartment.ts';
import { fillChecklist } from './filledChecklist.ts';
import { buildRoadCollection, locateOnRoad, RURAL_ROADS, VILLAGE_ROADS } from './roads.ts';

const HYDRANT_FLOWS = [6100, 4500, 3900, 2800, 5200, null, 3400, 1700, 4100];
const RURAL_KINDS = [
  { kind: 'dry_hydrant', prefix: 'BS', volumeLitres: null },
  { kind: 'tank', prefix: 'R', volumeLitres: 45_000 },
  { kind: 'dry_hydrant', prefix: 'BS', volumeLitres: null },
  { kind: 'pond', prefix: 'E', volumeLitres: 600_000 },
  { kind: 'dry_hydrant', prefix: 'BS', volumeLitres: null },
] as const;

const FAILURES = [
  {
    number: 'BS-03',
    failureStatus: 'out_of_service',
    itemIndex: 5,
    note: 'Conduite fissurée par le gel.',
  },
  {
    number: 'BS-10',
    failureStatus: 'restricted',
    itemIndex: 0,
    note: 'Accès trop étroit pour la citerne.',
  },
  {
    number: '117',
    failureStatus: 'out_of_service',
    itemIndex: 3,
    note: 'Tige de manœuvre brisée.',
  },
] as const;

function buildHydrant({ stations }: DemoDepartment, index: number): NewWaterPoint {
  const fraction = 0.12 + 0.25 * Math.floor(index / VILLAGE_ROADS.length);
  return {
    ...locateOnRoad(pickItem(VILLAGE_ROADS, index), fraction, 8),
    kind: 'hydrant',
    number: String(101 + index),
    stationId: stations[0].id,
    flowLpm: pickItem(HYDRANT_FLOWS, index),
  };
}

function buildRuralPoint({ stations }: DemoDepartment, index: number): NewWaterPoint {
  const { prefix, ...fields } = pickItem(RURAL_KINDS, index);
  const fraction = 0.22 + 0.24 * Math.floor(index / RURAL_ROADS.length);
  return {
    ...fields,
    ...locateOnRoad(pickItem(RURAL_ROADS, index), fraction, 14),
    number: `${prefix}-${String(index + 1).padStart(2, '0')}`,
    stationId: pickItem(stations.slice(1), index).id,
    accessNotes:
      'Aire de virage déneigée par la municipalité. Prévoir deux longueurs de tuyau d’aspiration de 150 mm.',
  };
}

async function seedHistory(
  context: MemberContext,
  point: WaterPoint,
  index: number,
): Promise<void> {
  const today = getToday(context);
  const target = { targetType: 'water_point', targetId: point.id } as const;
  if (point.kind === 'dry_hydrant') {
    const date = addDays(today, -10 - ((index * 17) % 95));
    const flowLpm = 1750 + ((index * 450) % 2700);
    await createFlowTest(context, point.id, { date: addDays(date, -365), flowLpm: flowLpm + 150 });
    await createInspection(context, {
      ...target,
      ...fillChecklist(WATER_POINT_CHECKLISTS, point.kind),
      date,
      result: 'pass',
      details: { flowLpm },
    });
  }
  const failure = FAILURES.find(({ number }) => number === point.number);
  if (!failure) return;
  await createInspection(context, {
    ...target,
    ...fillChecklist(WATER_POINT_CHECKLISTS, point.kind, [failure]),
    date: addDays(today, -3),
    result: 'fail',
    details: { failureStatus: failure.failureStatus },
  });
}

export async function seedWaterPoints(demo: DemoDepartment): Promise<void> {
  const { summary, roadsJson } = convertRoadFile(
    Buffer.from(JSON.stringify(buildRoadCollection())),
  );
  const { db } = demo.context;
  const streetMap = await insertStreetMap(db, {
    ...summary,
    fileName: 'rues-val-des-pins.geojson',
  });
  await insertRoads(db, streetMap.id, roadsJson);

  const context = await switchActor(demo.context, demo.logins.prevention);
  const inputs = [
    ...Array.from({ length: 40 }, (_, index) => buildHydrant(demo, index)),
    ...Array.from({ length: 20 }, (_, index) => buildRuralPoint(demo, index)),
  ];
  for (const [index, input] of inputs.entries()) {
    const lastInspection = addDays(getToday(context), -110 - ((index * 37) % 250));
    await seedHistory(
      context,
      await createWaterPoint(context, { ...input, lastInspection }),
      index,
    );
  }
}
