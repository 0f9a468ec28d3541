import { requireFound } from '../../src/http/errors.ts';
import { listCourses } from '../../src/modules/training/courseService.ts';
import { saveAttendanceSheet } from '../../src/modules/training/recordService.ts';
import { createSession } from '../../src/modules/training/sessionService.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';

const ICE_RESCUE = {
  courseName: 'Sauvetage sur glace',
  location: 'Quai municipal du lac Vert',
  instructor: 'Isabelle Lavoie',
  notes: 'Apportez des vêtements de rechange. Les combinaisons étanches sont fournies.',
};
const EXTRICATION = {
  courseName: 'Désincarcération',
  location: 'Cour du garage municipal',
  instructor: 'Patrick Ouellet',
  notes: 'Stabilisation et découpe sur deux véhicules. Habit de combat complet.',
};
const CLASSROOM = { location: 'Salle de formation, caserne 1', instructor: 'Nadia Pelletier' };

/** A session without `stationIndex` is open to every station. */
const SESSIONS = [
  { ...EXTRICATION, dayOffset: -31, stationIndex: 1 },
  { ...EXTRICATION, dayOffset: -24, stationIndex: 0 },
  { ...ICE_RESCUE, dayOffset: -10, stationIndex: 2 },
  { ...ICE_RESCUE, dayOffset: -4, stationIndex: 0 },
  { ...EXTRICATION, dayOffset: -2, stationIndex: 2 },
  { ...CLASSROOM, courseName: 'Matières dangereuses', dayOffset: 0, stationIndex: 0 },
  { ...ICE_RESCUE, dayOffset: 5, stationIndex: 1 },
  { ...CLASSROOM, courseName: 'Essai d’ajustement du masque', dayOffset: 10, stationIndex: null },
  { ...CLASSROOM, courseName: 'Premier répondant', dayOffset: 17, stationIndex: null },
  { ...CLASSROOM, courseName: 'Premiers soins', dayOffset: 31, stationIndex: null },
];

export async function seedTrainingSessions({
  context,
  stations,
  members,
}: DemoDepartment): Promise<void> {
  const courses = await listCourses(context);
  for (const { courseName, dayOffset, stationIndex, ...details } of SESSIONS) {
    const date = addDays(getToday(context), dayOffset);
    const courseId = requireFound(
      courses.find(({ name }) => name === courseName),
      'course',
      courseName,
    ).id;
    const stationId = stationIndex === null ? null : pickItem(stations, stationIndex).id;
    const session = await createSession(context, {
      ...details,
      courseId,
      stationId,
      start: `${date}T19:00`,
      end: `${date}T22:00`,
    });
    if (dayOffset >= 0 || stationId === null) continue;

    const memberIds = members
      .filter((member, index) => member.stationIds.includes(stationId) && index % 3 !== 0)
      .map(member => member.id);
    await saveAttendanceSheet(context, session.id, {
      courseId,
      completedOn: date,
      hours: 3,
      memberIds,
    });
  }
}
