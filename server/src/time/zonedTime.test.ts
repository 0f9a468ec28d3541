import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import {
  addWallClockMinutes,
  formatInstant,
  getWallClockMinutes,
  resolveInstant,
} from './zonedTime.ts';

const TORONTO = 'America/Toronto';

test.each([
  ['Vancouver', '-07:00'],
  ['Edmonton', '-06:00'],
  ['Inuvik', '-06:00'],
  ['Winnipeg', '-05:00'],
  ['Toronto', '-05:00'],
  ['St_Johns', '-03:30'],
])('the offset of %s on 2027-01-15 is %s', (city, expectedOffset) => {
  const timeZone = `America/${city}`;
  const instant = resolveInstant('2027-01-15T12:00', timeZone);
  expect(formatInstant(instant, timeZone)).toBe(`2027-01-15T12:00:00${expectedOffset}`);
});

test('a skipped local time moves forward', () => {
  const instant = resolveInstant('2027-03-14T02:30', TORONTO);
  expect(formatInstant(instant, TORONTO)).toBe('2027-03-14T03:30:00-04:00');
});

test('a repeated local time means its first occurrence', () => {
  const instant = resolveInstant('2027-11-07T01:30', TORONTO);
  expect(formatInstant(instant, TORONTO)).toBe('2027-11-07T01:30:00-04:00');
});

test('a day that contains a clock change lasts 24 wall-clock hours', () => {
  const start = resolveInstant('2027-11-06T07:00', TORONTO);
  const end = resolveInstant('2027-11-07T07:00', TORONTO);
  expect(getWallClockMinutes({ start, end }, TORONTO)).toBe(24 * 60);
});

test('formatting then resolving returns the same instant', () => {
  const instants = fc.date({ min: new Date('2000'), max: new Date('2060'), noInvalidDate: true });
  const timeZones = fc.constantFrom(TORONTO, 'America/St_Johns', 'America/Vancouver', 'UTC');
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      expect(resolveInstant(formatInstant(instant, timeZone), timeZone)).toEqual(instant);
    }),
    { seed: 1 },
  );
});

test('a local time within two days of a clock change resolves as moment-timezone resolves it', () => {
  const changeDates = fc.constantFrom('2026-03-08', '2026-11-01', '2027-03-14', '2027-11-07');
  const halfHourCounts = fc.integer({ min: -96, max: 96 });
  const timeZones = fc.constantFrom(TORONTO, 'America/St_Johns', 'America/Vancouver');
  fc.assert(
    fc.property(changeDates, halfHourCounts, timeZones, (date, halfHourCount, timeZone) => {
      const dateTime = addWallClockMinutes(`${date}T02:00`, halfHourCount * 30);
      expect(resolveInstant(dateTime, timeZone)).toEqual(moment.tz(dateTime, timeZone).toDate());
    }),
    { seed: 1, numRuns: 1000 },
  );
});
