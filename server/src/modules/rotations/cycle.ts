import { countDaysBetween, getWeekStart, type CalendarDate } from '../../time/calendarDate.ts';
import type { Cycle, RotationInput } from './schemas.ts';

const MONDAY = 1;

/** A Sunday, so that a day index is also a weekday. */
const WEEKLY_ANCHOR_DATE = '2023-01-01';

/** A template that a cycle schedules on a date. */
export interface Occurrence {
  date: CalendarDate;
  templateId: string;
  teamId: string | null;
}

function staggerTeams(teamIds: string[], intervalDays: number): Cycle['teams'] {
  return teamIds.map((teamId, index) => ({ teamId, offsetDays: index * intervalDays }));
}

function scheduleTemplates(templateIds: string[], dayIndexes: number[]): Cycle['templates'] {
  return templateIds.map(templateId => ({ templateId, dayIndexes }));
}

export function buildCycle(input: RotationInput): Cycle {
  switch (input.pattern) {
    case 'weekly':
      return {
        anchorDate: WEEKLY_ANCHOR_DATE,
        cycleDays: 7,
        templates: scheduleTemplates(input.templateIds, input.weekdays),
        teams: [],
      };
    case 'twenty_four_hour':
      return {
        anchorDate: getWeekStart(input.anchorDate, MONDAY),
        cycleDays: 28,
        templates: scheduleTemplates(input.templateIds, [0, 3, 11, 13, 16, 19, 22]),
        teams: staggerTeams(input.teamIds, 7),
      };
    case 'ten_fourteen':
      return {
        anchorDate: input.anchorDate,
        cycleDays: 8,
        templates: [
          ...scheduleTemplates(input.templateIds.slice(0, 1), [0, 1]),
          ...scheduleTemplates(input.templateIds.slice(1), [2, 3]),
        ],
        teams: staggerTeams(input.teamIds, 2),
      };
    case 'on_call_week':
      return {
        anchorDate: input.anchorDate,
        cycleDays: 7 * input.teamIds.length,
        templates: scheduleTemplates(input.templateIds, [0, 1, 2, 3, 4, 5, 6]),
        teams: staggerTeams(input.teamIds, 7),
      };
    case 'custom':
      return input;
  }
}

/** A cycle starts on its anchor date. Without a team it runs once, with no offset. */
export function listOccurrences(cycle: Cycle, date: CalendarDate): Occurrence[] {
  const { anchorDate, cycleDays, templates } = cycle;
  if (date < anchorDate) return [];
  const teams = cycle.teams.length > 0 ? cycle.teams : [{ teamId: null, offsetDays: 0 }];
  return teams.flatMap(({ teamId, offsetDays }) => {
    const elapsedDays = countDaysBetween(anchorDate, date) - offsetDays;
    const dayIndex = ((elapsedDays % cycleDays) + cycleDays) % cycleDays;
    return templates
      .filter(({ dayIndexes }) => dayIndexes.includes(dayIndex))
      .map(({ templateId }) => ({ date, templateId, teamId }));
  });
}
