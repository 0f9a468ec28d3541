import createCalendar from 'ical-generator';
import type { DepartmentContext } from '../../context.ts';
import type { Language, ShiftType } from '../../db/schema.generated.ts';
import { addMilliseconds, DAY_MS } from '../../time/duration.ts';
import { listDuties } from '../duties/service.ts';
import { getMember } from '../members/service.ts';
import { listSkills } from '../skills/service.ts';
import { listStations } from '../stations/service.ts';

const HISTORY_MS = 90 * DAY_MS;
const HORIZON_MS = 366 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

const TYPE_NAMES: Record<ShiftType, Record<Language, string>> = {
  shift: { fr: 'Garde en caserne', en: 'Station duty' },
  on_call: { fr: 'Garde externe', en: 'On-call duty' },
};

/** The member's published duties as iCalendar text, with times in UTC. */
export async function renderCalendar(
  context: DepartmentContext,
  memberId: string,
): Promise<string> {
  const { department, now, services } = context;
  const { language } = await getMember(context, memberId);
  const stations = await listStations(context);
  const skills = await listSkills(context);
  const period = {
    start: addMilliseconds(now, -HISTORY_MS),
    end: addMilliseconds(now, HORIZON_MS),
  };
  const duties = await listDuties(context, {
    memberIds: [memberId],
    period,
    startsAfter: period.start,
  });

  return createCalendar({
    name: department.name,
    prodId: { company: 'Tocsin', product: 'Tocsin', language: language.toUpperCase() },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: duties.map(duty => {
      const station = stations.find(({ id }) => id === duty.stationId);
      const skill = skills.find(({ code }) => code === duty.skill);
      return {
        // An assignment keeps its id when its shift moves, so calendars update the event in place.
        id: duty.id,
        start: duty.start,
        end: duty.end,
        stamp: now,
        summary: [TYPE_NAMES[duty.type][language], station?.name].join(' · '),
        description: [duty.shiftName, skill?.name].filter(Boolean).join(' · ') || null,
        location: station?.address || null,
        url: `${services.publicUrl}/shifts/${duty.shiftId}`,
      };
    }),
  }).toString();
}
