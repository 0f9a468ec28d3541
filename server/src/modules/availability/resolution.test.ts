import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addWallClockMinutes, resolveInstant } from '../../time/zonedTime.ts';
import { resolveEntries } from './resolution.ts';

const TIME_ZONE = 'America/Toronto';
const SEED = 20270109;

// Time is counted in six-hour steps from an origin two weeks before the March clock change.
const STEPS_PER_WEEK = 28;
const [FIRST_STEP, END_STEP] = [30, 90];

const toWallClock = step => addWallClockMinutes('2027-02-28T00:00', step * 360);
const toInstant = step => resolveInstant(toWallClock(step), TIME_ZONE);
const toDate = step => toWallClock(step).slice(0, 10);

const entriesArbitrary = fc.array(
  fc.record({
    startStep: fc.nat(END_STEP),
    stepCount: fc.integer({ min: 1, max: STEPS_PER_WEEK }),
    available: fc.boolean(),
    weeklyRepeat: fc.boolean(),
    repeatUntil: fc.option(fc.nat(END_STEP).map(toDate)),
  }),
);

function resolveSteps(entries) {
  const timedEntries = entries.map(entry => ({
    ...entry,
    start: toInstant(entry.startStep),
    end: toInstant(entry.startStep + entry.stepCount),
  }));
  const period = { start: toInstant(FIRST_STEP), end: toInstant(END_STEP) };
  return resolveEntries(timedEntries, period, TIME_ZONE);
}

function coversStep({ startStep, stepCount, weeklyRepeat, repeatUntil }, step) {
  const offset = weeklyRepeat ? (step - startStep) % STEPS_PER_WEEK : step - startStep;
  const hasEnded = weeklyRepeat && repeatUntil !== null && toDate(step - offset) > repeatUntil;
  return step >= startStep && offset < stepCount && !hasEnded;
}

function getExpectedStatuses(entries, step) {
  const covering = entries.filter(entry => coversStep(entry, step));
  const oneOffs = covering.filter(entry => !entry.weeklyRepeat);
  const deciding = oneOffs.length > 0 ? oneOffs : covering;
  if (deciding.length === 0) return [];
  return [deciding.every(entry => entry.available) ? 'available' : 'unavailable'];
}

test('at every instant, a one-off entry overrides a weekly one, and otherwise unavailable wins', () => {
  const property = fc.property(entriesArbitrary, entries => {
    const resolved = resolveSteps(entries);
    for (let step = FIRST_STEP; step < END_STEP; step += 1) {
      const instant = toInstant(step);
      const statuses = ['available', 'unavailable'].filter(status =>
        resolved[status].some(({ start, end }) => start <= instant && instant < end),
      );
      expect(statuses).toEqual(getExpectedStatuses(entries, step));
    }
  });
  fc.assert(property, { seed: SEED });
});

test('resolved ranges are sorted, and adjacent ones are merged', () => {
  const property = fc.property(entriesArbitrary, entries => {
    for (const ranges of Object.values(resolveSteps(entries))) {
      const boundaries = ranges.flatMap(({ start, end }) => [start.getTime(), end.getTime()]);
      expect(boundaries).toEqual([...new Set(boundaries)].sort((a, b) => a - b));
    }
  });
  fc.assert(property, { seed: SEED });
});
