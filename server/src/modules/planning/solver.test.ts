import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../../tables/aggregates.ts';
import { HOUR_MS } from '../../time/duration.ts';
import { findRosterReason } from './rosterRules.ts';
import { solveRoster } from './solver.ts';

const SEED = 2027;
const SKILLS = ['officer', 'pump_operator'];
const MAX_WEEKLY_HOURS = 48;
const WEEK_HOURS = 168;
/** Test cases count hours from this Sunday. */
const ORIGIN_MS = Date.parse('2027-01-31T00:00:00-05:00');
const EXPIRY = { date: '2027-02-05', hour: 6 * 24 };

/** Duties start from Thursday, so that some cross the week's boundary. */
function createCaseArbitrary({ dayCount, maxOpeningCount, maxMemberCount }) {
  const startHour = fc.nat(dayCount * 4 - 1).map(index => 96 + 6 * index);
  const duty = {
    startHour,
    hourCount: fc.constantFrom(6, 12, 12, 24),
    type: fc.constantFrom('shift', 'shift', 'on_call'),
  };
  const opening = fc.record({ ...duty, skill: fc.constantFrom(null, ...SKILLS) });
  const member = fc.record({
    skills: fc.subarray(SKILLS),
    expiringSkills: fc.subarray(SKILLS, { maxLength: 1 }),
    employment: fc.constantFrom('full_time', 'part_time'),
    // Available hours for a part-time member, and unavailable hours for a full-time one.
    entry: fc.record({ startHour, hourCount: fc.constantFrom(12, 24, 72) }),
    duties: fc.array(fc.record(duty), { maxLength: 1 }),
  });
  return fc.record({
    openings: fc.array(opening, { minLength: 4, maxLength: maxOpeningCount, size: 'max' }),
    members: fc.array(member, { minLength: 2, maxLength: maxMemberCount }),
  });
}

function toRange({ startHour, hourCount }) {
  const startMs = ORIGIN_MS + startHour * HOUR_MS;
  return { start: new Date(startMs), end: new Date(startMs + hourCount * HOUR_MS) };
}

/** The openings that the solver gives to each member. */
function solveCase({ openings, members }) {
  const addRange = duty => ({ ...duty, ...toRange(duty) });
  const snapshot = {
    department: { timeZone: 'America/Toronto', maxWeeklyHours: MAX_WEEKLY_HOURS },
    weeks: [0, 1, 2].map(index =>
      toRange({ startHour: index * WEEK_HOURS, hourCount: WEEK_HOURS }),
    ),
    members: members.map(member => ({
      ...member,
      active: true,
      available: [toRange(member.entry)],
      unavailable: [toRange(member.entry)],
      leaves: [],
      skillExpiries: member.expiringSkills.map(skill => ({ skill, validThrough: EXPIRY.date })),
      assignments: member.duties.map(addRange),
    })),
  };
  const roster = solveRoster({
    openings: openings.map(opening => ({ ...addRange(opening), stationId: null })),
    members: snapshot.members,
    period: toRange({ startHour: 0, hourCount: 3 * WEEK_HOURS }),
    isAllowed: (member, opening) => !findRosterReason(snapshot, member, opening),
  });
  return snapshot.members.map(member =>
    [...roster.keys()].filter(opening => roster.get(opening) === member),
  );
}

function listHours({ startHour, hourCount }) {
  return Array.from({ length: hourCount }, (_, index) => startHour + index);
}

/** Checks the rules hour by hour, without the code under test. */
function findBrokenRule(member, openings) {
  const entryHours = listHours(member.entry);
  const isAvailable = hour => entryHours.includes(hour) === (member.employment === 'part_time');
  for (const opening of openings) {
    const { skill, startHour } = opening;
    if (skill && !member.skills.includes(skill)) return 'skill';
    if (member.expiringSkills.includes(skill) && startHour >= EXPIRY.hour) return 'certification';
    if (!listHours(opening).every(isAvailable)) return 'availability';
  }

  const duties = [...member.duties, ...openings];
  const hours = duties.flatMap(listHours);
  if (new Set(hours).size < hours.length) return 'overlap';
  const stationHours = duties
    .filter(({ type }) => type === 'shift')
    .flatMap(listHours)
    .sort((first, second) => first - second);
  const weekIndexes = stationHours.map(hour => Math.floor(hour / WEEK_HOURS));
  if (stationHours.some((hour, index) => stationHours[index + 24] === hour + 24))
    return 'consecutive hours';
  if (weekIndexes.some((week, index) => weekIndexes[index + MAX_WEEKLY_HOURS] === week))
    return 'weekly hours';
  return undefined;
}

function countExhaustively(members, [opening, ...remaining], chosen = members.map(() => [])) {
  if (!opening) return 0;
  let bestCount = countExhaustively(members, remaining, chosen);
  const maxCount = bestCount + 1;
  for (const [index, member] of members.entries()) {
    const memberOpenings = [...chosen[index], opening];
    if (bestCount === maxCount || findBrokenRule(member, memberOpenings)) continue;
    const count = 1 + countExhaustively(members, remaining, chosen.with(index, memberOpenings));
    bestCount = Math.max(bestCount, count);
  }
  return bestCount;
}

const largeCases = createCaseArbitrary({ dayCount: 10, maxOpeningCount: 80, maxMemberCount: 8 });

test('generation breaks no rule', () => {
  const property = fc.property(largeCases, testCase => {
    for (const [index, openings] of solveCase(testCase).entries()) {
      expect(findBrokenRule(testCase.members[index], openings)).toBeUndefined();
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('on small cases generation fills at least 99% of what an exhaustive search fills', () => {
  const smallCases = createCaseArbitrary({ dayCount: 3, maxOpeningCount: 9, maxMemberCount: 4 });
  const cases = fc.sample(smallCases, { seed: SEED, numRuns: 1000, unbiased: true });

  const filledCount = sumBy(cases, testCase => solveCase(testCase).flat().length);
  const optimalCount = sumBy(cases, ({ members, openings }) =>
    countExhaustively(members, openings),
  );

  expect(filledCount / optimalCount).toBeGreaterThanOrEqual(0.99);
});
