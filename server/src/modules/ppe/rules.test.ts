import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/calendarDate.ts';
import { computeStatuses, resolveServiceDates } from './rules.ts';

const TODAY = '2027-01-09';
const manufactureDates = fc.nat(12_000).map(dayCount => addDays(TODAY, -dayCount));

test('February 29 retires on February 28', () => {
  expect(resolveServiceDates('2020-02-29', null, TODAY).retirementDate).toBe('2030-02-28');
});

test('a month-only label means the first of that month', () => {
  expect(resolveServiceDates('2021-05', null, TODAY)).toEqual({
    manufactureDate: '2021-05-01',
    retirementDate: '2031-05-01',
  });
});

test('any item is in service on its retirement date and retired the next day', () => {
  const property = fc.property(manufactureDates, manufactureDate => {
    const dates = resolveServiceDates(manufactureDate, null, TODAY);
    const item = {
      ...dates,
      status: 'in_service',
      nextAdvancedInspection: TODAY,
      nextCleaning: null,
    };
    const statuses = [0, 1].map(
      dayCount => computeStatuses(item, addDays(dates.retirementDate, dayCount)).status,
    );
    expect(statuses).toEqual(['in_service', 'retired']);
  });
  fc.assert(property, { seed: 1851 });
});

test('any retirement date after the default one is refused', () => {
  const property = fc.property(
    manufactureDates,
    fc.integer({ min: 1, max: 400 }),
    (manufactureDate, dayCount) => {
      const lateDate = addDays(
        resolveServiceDates(manufactureDate, null, TODAY).retirementDate,
        dayCount,
      );
      expect(() => resolveServiceDates(manufactureDate, lateDate, TODAY)).toThrow(
        `retirementDate ${lateDate} is after`,
      );
    },
  );
  fc.assert(property, { seed: 1851 });
});
