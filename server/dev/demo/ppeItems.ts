import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { PpeItems, PpeType } from '../../src/db/schema.generated.ts';
import { getLatestRetirementDate } from '../../src/modules/ppe/rules.ts';
import { ppeTypeSchema } from '../../src/modules/ppe/schemas.ts';
import { addDays, addMonths, type CalendarDate } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';

export type DemoItem = Insertable<PpeItems> & { id: string };

const LETTER_SIZES = ['M', 'G', 'P', 'TG'];

/** Fictional products. */
const CATALOGUE = {
  coat: {
    prefix: 'MA',
    manufacturer: 'Boréal',
    model: 'Rempart',
    cost: 1850,
    sizes: ['42', '44', '40', '48'],
  },
  pants: {
    prefix: 'PA',
    manufacturer: 'Boréal',
    model: 'Rempart',
    cost: 1400,
    sizes: ['34', '36', '30', '40'],
  },
  helmet: { prefix: 'CA', manufacturer: 'Vigie', model: 'V10', cost: 620, sizes: ['Ajustable'] },
  gloves: { prefix: 'GA', manufacturer: 'Nordex', model: 'Agile', cost: 165, sizes: LETTER_SIZES },
  boots: {
    prefix: 'BO',
    manufacturer: 'Nordex',
    model: 'Granit',
    cost: 590,
    sizes: ['10', '11', '8', '12'],
  },
  hood: { prefix: 'CG', manufacturer: 'Vigie', model: 'Filtra', cost: 145, sizes: LETTER_SIZES },
};

function buildItem(
  type: PpeType,
  setIndex: number,
  ageInMonths: number,
  today: CalendarDate,
): DemoItem {
  const { prefix, manufacturer, model, cost, sizes } = CATALOGUE[type];
  const manufactureDate = `${addMonths(today, -ageInMonths).slice(0, 7)}-01`;
  return {
    id: randomUUID(),
    type,
    serial: `${prefix}-${manufactureDate.slice(2, 4)}-${1040 + setIndex * 37}`,
    manufacturer,
    model,
    size: pickItem(sizes, setIndex),
    replacementCost: cost,
    manufactureDate,
    retirementDate: getLatestRetirementDate(manufactureDate),
    initialAdvancedInspection: addDays(today, -20 - ((setIndex * 53) % 290)),
  };
}

/** One set per active member. A few pieces are missing, expired, near retirement or due. */
export function buildIssuedItems({ context, members, logins }: DemoDepartment): DemoItem[] {
  const today = getToday(context);
  const wearers = members.filter(member => member.active);
  return wearers.flatMap((member, setIndex) =>
    ppeTypeSchema.options.flatMap((type, typeIndex) => {
      if (type === 'hood' && setIndex % 23 === 11) return [];
      const isTestLogin = member.id === logins.firefighter.id;
      const isExpired = type === 'gloves' && (isTestLogin || setIndex === 30);
      // A coat and its pants are bought together.
      const ageInMonths = isExpired
        ? 121
        : 16 + ((setIndex * 17 + Math.max(1, typeIndex) * 29) % 100);
      const item = buildItem(type, setIndex, ageInMonths, today);
      if (isTestLogin && type === 'helmet')
        item.initialAdvancedInspection = addDays(addMonths(today, -12), 9);
      if (setIndex === 14) item.initialAdvancedInspection = addDays(addMonths(today, -12), -6);
      return {
        ...item,
        memberId: member.id,
        stationId: member.stationIds[0],
        issuedOn: addDays(item.manufactureDate, 70 + setIndex),
        lastCleaning: addDays(today, setIndex === 8 ? -170 : -5 - ((setIndex * 31) % 130)),
      };
    }),
  );
}

export function buildReserveItems({ context, stations }: DemoDepartment): DemoItem[] {
  const today = getToday(context);
  return Array.from({ length: 9 }, (_, index) =>
    ppeTypeSchema.options.map(type => ({
      ...buildItem(type, 100 + index, 12 + index * 9, today),
      stationId: pickItem(stations, index).id,
    })),
  ).flat();
}
