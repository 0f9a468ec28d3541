import { randomUUID } from 'node:crypto';
import type { Member } from '../../src/modules/members/schemas.ts';
import type { NewCourse } from '../../src/modules/training/courseSchemas.ts';
import { createCourse } from '../../src/modules/training/courseService.ts';
import { saveAttendanceSheet } from '../../src/modules/training/recordService.ts';
import { groupBy } from '../../src/tables/aggregates.ts';
import { addDays, addMonths, type CalendarDate } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';
import { seedTrainingSessions } from './trainingSessions.ts';

interface DemoCourse extends NewCourse {
  hours: number;
  /** One attendance sheet per entry. Holders are spread evenly over them. */
  completedDaysAgo: number[];
}

const COURSES: DemoCourse[] = [
  {
    name: 'Premiers soins',
    mandatory: true,
    validityMonths: 36,
    hours: 16,
    completedDaysAgo: [118, 295, 640],
  },
  {
    name: 'Essai d’ajustement du masque',
    mandatory: true,
    validityMonths: 24,
    hours: 0.5,
    completedDaysAgo: [205, 430],
  },
  {
    name: 'Premier répondant',
    mandatory: true,
    validityMonths: 36,
    linkedSkill: 'first_responder',
    scopeSkills: ['first_responder'],
    hours: 24,
    completedDaysAgo: [76, 520],
  },
  {
    name: 'Pompier I',
    mandatory: true,
    linkedSkill: 'firefighter_1',
    scopeSkills: ['firefighter_1'],
    hours: 255,
    completedDaysAgo: [1300, 2050, 2800],
  },
  {
    name: 'Opérateur d’autopompe',
    linkedSkill: 'pump_operator',
    hours: 30,
    completedDaysAgo: [240, 980],
  },
  {
    name: 'Désincarcération',
    validityMonths: 36,
    linkedSkill: 'extrication',
    hours: 30,
    completedDaysAgo: [160, 700],
  },
  {
    name: 'Matières dangereuses',
    validityMonths: 36,
    linkedSkill: 'hazmat',
    hours: 12,
    completedDaysAgo: [330],
  },
];

/** Certifications near their expiry date. A null `daysRemaining` is a course never taken. */
const EXCEPTIONS = [
  { memberName: 'Léa Tremblay', courseName: 'Premier répondant', daysRemaining: 29 },
  { memberName: 'Noah Bouchard', courseName: 'Premiers soins', daysRemaining: 47 },
  { memberName: 'Jade Poulin', courseName: 'Premiers soins', daysRemaining: 54 },
  { memberName: 'Émile Côté', courseName: 'Essai d’ajustement du masque', daysRemaining: -12 },
  { memberName: 'Félix Poirier', courseName: 'Premiers soins', daysRemaining: -35 },
  { memberName: 'Olivier Thibault', courseName: 'Premier répondant', daysRemaining: -6 },
  { memberName: 'Amadou Diallo', courseName: 'Essai d’ajustement du masque', daysRemaining: null },
  { memberName: 'Cédric Perreault', courseName: 'Premiers soins', daysRemaining: null },
  { memberName: 'Justine Boudreau', courseName: 'Premiers soins', daysRemaining: null },
  { memberName: 'Ariane Cyr', courseName: 'Premiers soins', daysRemaining: null },
  { memberName: 'Ariane Cyr', courseName: 'Essai d’ajustement du masque', daysRemaining: null },
  { memberName: 'Chloé Dufour', courseName: 'Essai d’ajustement du masque', daysRemaining: null },
  { memberName: 'Maxime Lemieux', courseName: 'Premiers soins', daysRemaining: null },
];

async function seedCourse(
  { context, members }: DemoDepartment,
  { hours, completedDaysAgo, ...fields }: DemoCourse,
): Promise<void> {
  const today = getToday(context);
  const { id: courseId, name, linkedSkill, validityMonths } = await createCourse(context, fields);
  const holders = members.filter(member => !linkedSkill || member.skills.includes(linkedSkill));

  function listCompletionDates(member: Member, index: number): CalendarDate[] {
    const exception = EXCEPTIONS.find(
      ({ memberName, courseName }) => memberName === member.displayName && courseName === name,
    );
    if (!exception) return [addDays(today, -pickItem(completedDaysAgo, index))];
    if (exception.daysRemaining === null || validityMonths === null) return [];
    const expiresOn = addDays(today, exception.daysRemaining);
    return [addMonths(expiresOn, -2 * validityMonths), addMonths(expiresOn, -validityMonths)];
  }

  const completions = holders.flatMap((member, index) =>
    listCompletionDates(member, index).map(date => ({ date, memberId: member.id })),
  );
  for (const [completedOn, group] of groupBy(completions, completion => completion.date)) {
    const memberIds = group.map(completion => completion.memberId);
    await saveAttendanceSheet(context, randomUUID(), { courseId, completedOn, hours, memberIds });
  }
}

export async function seedTraining(demo: DemoDepartment): Promise<void> {
  for (const course of COURSES) await seedCourse(demo, course);
  await createCourse(demo.context, { name: 'Sauvetage sur glace', validityMonths: 24 });
  await seedTrainingSessions(demo);
}
