import { createRequire } from 'node:module';
import fc from 'fast-check';
import { createEmail } from './support/apiClient.ts';
import { expect, test } from './support/fixtures.ts';

// Playwright compiles the app's files to CommonJS.
const requireAppModule = createRequire(import.meta.url);
const { resolveEntries } = requireAppModule('../src/utils/availabilityResolution.ts');
const { getDaysRange, toLocalRange } = requireAppModule('../src/utils/localRange.ts');

const SEED = 20270109;
const MEMBER_COUNT = 40;

// Time is counted in six-hour steps. The period has four weeks around the March clock change.
const ORIGIN_MS = Date.UTC(2027, 1, 21);
const STEP_MS = 6 * 60 * 60 * 1000;
const STEPS_PER_WEEK = 28;
const PERIOD = getDaysRange('2027-02-28', 28);

const toWallClock = step => new Date(ORIGIN_MS + step * STEP_MS).toISOString().slice(0, 16);

const entryArbitrary = fc
  .record({
    startStep: fc.nat(4 * STEPS_PER_WEEK),
    stepCount: fc.integer({ min: 1, max: STEPS_PER_WEEK }),
    repeatStepCount: fc.option(fc.nat(4 * STEPS_PER_WEEK)),
    available: fc.boolean(),
    weeklyRepeat: fc.boolean(),
  })
  .map(({ startStep, stepCount, repeatStepCount, ...fields }) => ({
    ...fields,
    start: toWallClock(startStep),
    end: toWallClock(startStep + stepCount),
    repeatUntil:
      repeatStepCount === null ? null : toWallClock(startStep + repeatStepCount).slice(0, 10),
  }));

const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
  minLength: 4,
  maxLength: 8,
  selector: ({ start, end, weeklyRepeat }) => [start, end, weeklyRepeat].join(),
});

function resolveInApp(entries, available) {
  return resolveEntries(entries, PERIOD)
    .filter(range => range.available === available)
    .map(({ start, end }) => ({
      start: start < PERIOD.start ? PERIOD.start : start,
      end: end > PERIOD.end ? PERIOD.end : end,
    }))
    .filter(({ start, end }) => start < end);
}

test('the app and the server resolve random availability entries to the same ranges', async ({
  department,
}) => {
  const { admin, stationId } = department;
  const entriesByMember = new Map();
  for (const entries of fc.sample(entriesArbitrary, { seed: SEED, numRuns: MEMBER_COUNT })) {
    const { id: memberId } = await admin.api.post('/members', {
      displayName: 'Léa Tremblay',
      email: createEmail(),
      role: 'firefighter',
      employment: 'part_time',
      stationIds: [stationId],
      skills: [],
    });
    for (const entry of entries) await admin.api.post('/availability', { ...entry, memberId });
    entriesByMember.set(memberId, entries);
  }

  const { items } = await admin.api.get(
    `/availability/grid?stationId=${stationId}&from=2027-02-28&to=2027-03-27`,
  );

  for (const [memberId, entries] of entriesByMember) {
    const { available, unavailable } = items.find(({ member }) => member.id === memberId);
    expect(available.map(toLocalRange)).toEqual(resolveInApp(entries, true));
    expect(unavailable.map(toLocalRange)).toEqual(resolveInApp(entries, false));
  }
});
