import type { DepartmentContext } from '../../context.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { addDays, countDaysBetween } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import { resolveInstant } from '../../time/zonedTime.ts';
import { listOccurrences, type Occurrence } from '../rotations/cycle.ts';
import { listRotations } from '../rotations/service.ts';
import { getTemplateTimes, MAX_BLOCK_SEGMENT_COUNT } from '../shifts/shiftTimes.ts';
import type { ShiftTemplate } from '../shiftTemplates/schemas.ts';
import { listShiftTemplates } from '../shiftTemplates/service.ts';
import { selectTemplateUses } from './queries.ts';
import type { StationPeriod } from './schemas.ts';

type Segment = Occurrence & TimeRange;

/** A shift that a rotation schedules, or an on-call block when it has several segments. */
export interface RotationDuty {
  template: ShiftTemplate;
  segments: [Segment, ...Segment[]];
}

/** Each existing shift stands for one occurrence: its own team's if there is one, or else any. */
function omitExisting(
  occurrences: Occurrence[],
  shifts: { teamId: string | null }[],
): Occurrence[] {
  const hasOwnShift = ({ teamId }: Occurrence): boolean =>
    shifts.some(shift => shift.teamId === teamId);
  return occurrences
    .toSorted((first, second) => Number(hasOwnShift(second)) - Number(hasOwnShift(first)))
    .slice(shifts.length);
}

/** Links a team's uninterrupted on-call segments. `segments` must be in date order. */
function linkSegments(template: ShiftTemplate, segments: Segment[]): RotationDuty[] {
  const duties: RotationDuty[] = [];
  const lastSegmentsByTeam = new Map<string | null, Segment[]>();
  for (const segment of segments) {
    const previous = lastSegmentsByTeam.get(segment.teamId) ?? [];
    const continuesBlock =
      template.type === 'on_call' &&
      segment.teamId !== null &&
      previous.at(-1)?.end.getTime() === segment.start.getTime() &&
      previous.length < MAX_BLOCK_SEGMENT_COUNT;
    if (continuesBlock) {
      previous.push(segment);
    } else {
      const duty: RotationDuty = { template, segments: [segment] };
      duties.push(duty);
      lastSegmentsByTeam.set(segment.teamId, duty.segments);
    }
  }
  return duties;
}

/** The future duties that start in the period and have no shift yet. A block may end after it. */
export async function listMissingDuties(
  context: DepartmentContext,
  { stationId, from, to }: StationPeriod,
): Promise<RotationDuty[]> {
  const { db, department, now } = context;
  const dayCount = countDaysBetween(from, to) + MAX_BLOCK_SEGMENT_COUNT;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(from, index));
  const rotations = await listRotations(context, { stationId });
  const templates = await listShiftTemplates(context, { stationId });
  const templateIds = templates.map(({ id }) => id);

  const occurrencesByKey = groupBy(
    dates.flatMap(date => rotations.flatMap(rotation => listOccurrences(rotation, date))),
    ({ templateId, date }) => `${templateId}:${date}`,
  );
  const shiftsByKey = groupBy(
    await selectTemplateUses(db, templateIds, dates),
    ({ templateId, templateDate }) => `${templateId}:${templateDate}`,
  );

  function listMissingSegments(template: ShiftTemplate, date: string): Segment[] {
    const key = `${template.id}:${date}`;
    const times = getTemplateTimes(template, date);
    const start = resolveInstant(times.start, department.timeZone);
    const end = resolveInstant(times.end, department.timeZone);
    // A short shift inside the hour that a clock change skips has no duration.
    if (start <= now || end <= start) return [];
    const missing = omitExisting(occurrencesByKey.get(key) ?? [], shiftsByKey.get(key) ?? []);
    return missing.map(occurrence => ({ ...occurrence, start, end }));
  }

  return templates
    .flatMap(template =>
      linkSegments(
        template,
        dates.flatMap(date => listMissingSegments(template, date)),
      ),
    )
    .filter(({ segments }) => segments[0].date <= to);
}
