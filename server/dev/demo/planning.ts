import { generateShifts } from '../../src/modules/planning/generationService.ts';
import { publishPeriod } from '../../src/modules/planning/service.ts';
import { createRotation } from '../../src/modules/rotations/service.ts';
import { createShiftTemplate } from '../../src/modules/shiftTemplates/service.ts';
import { createTeam } from '../../src/modules/teams/service.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import type { DemoDepartment } from './demoDepartment.ts';
import { getFirstTeamDate, LAST_DAY_OFFSET } from './shifts.ts';

const TEAM_NAMES = ['Équipe A', 'Équipe B', 'Équipe C'];
const TEAM_SKILLS = ['officer', 'pump_operator', 'firefighter_1'];

/** Adds a 24-hour on-call template, and teams that each have one member per slot. */
async function seedTeams(
  { context, members, logins }: DemoDepartment,
  stationId: string,
  templateName: string,
): Promise<{ templateId: string; teamIds: string[] }> {
  const template = await createShiftTemplate(context, {
    stationId,
    name: templateName,
    type: 'on_call',
    startTime: '06:00',
    durationHours: 24,
    requiredSkills: TEAM_SKILLS.map(skill => ({ skill, count: 1 })),
  });
  const pool = new Set(
    [logins.firefighter, logins.officer, ...members].filter(
      ({ role, stationIds }) => role !== 'admin' && stationIds.includes(stationId),
    ),
  );
  function takeMemberId(skill: string): string {
    const member = [...pool].find(({ skills }) => skills.includes(skill));
    if (!member) throw new Error(`Station ${stationId} has no member left with skill ${skill}`);
    pool.delete(member);
    return member.id;
  }

  const teamIds = [];
  for (const name of TEAM_NAMES) {
    const memberIds = TEAM_SKILLS.map(takeMemberId);
    teamIds.push((await createTeam(context, { stationId, name, memberIds })).id);
  }
  return { templateId: template.id, teamIds };
}

export async function seedPlanning(demo: DemoDepartment): Promise<void> {
  const { context, stations } = demo;
  const today = getToday(context);
  const from = getFirstTeamDate(context);

  const weekend = await seedTeams(demo, stations[0].id, 'Fin de semaine');
  await createRotation(context, {
    pattern: 'custom',
    anchorDate: from,
    cycleDays: 7 * TEAM_NAMES.length,
    templates: [{ templateId: weekend.templateId, dayIndexes: [5, 6] }],
    teams: weekend.teamIds.map((teamId, index) => ({ teamId, offsetDays: 7 * index })),
  });
  const week = await seedTeams(demo, stations[2].id, 'Semaine');
  await createRotation(context, {
    pattern: 'on_call_week',
    anchorDate: from,
    templateIds: [week.templateId],
    teamIds: week.teamIds,
  });

  for (const { id: stationId } of [stations[0], stations[2]]) {
    const period = { stationId, from, to: addDays(today, LAST_DAY_OFFSET) };
    await generateShifts(context, period);
    await publishPeriod(context, period);
  }
}
