import { createRequestSchema, getInitialRequestValues } from './requestForm';

const NIGHT = { start: '2027-01-12T18:00:00-05:00', end: '2027-01-13T06:00:00-05:00' };
const MORNING = '2027-01-12T09:00';

function parseValues(changes, now = MORNING) {
  return createRequestSchema(NIGHT, now).safeParse({
    ...getInitialRequestValues(NIGHT, now),
    ...changes,
  });
}

test('a request during a night shift begins 30 to 60 minutes later, on the correct date', () => {
  expect(parseValues({}, '2027-01-12T23:40').data).toMatchObject({
    start: '2027-01-13T00:30',
    end: '2027-01-13T06:00',
  });
});

test('a partial request cannot end after the shift', () => {
  const { error } = parseValues({ coverage: 'partial', endTime: '07:00' });
  expect(error.issues).toMatchObject([{ path: ['endTime'] }]);
});

test('an emptied time does not block a request for the whole shift', () => {
  expect(parseValues({ startTime: '' }).success).toBe(true);
});

test.each([
  ['has passed', '08:00'],
  ['follows the start', '18:30'],
  ['has no time', ''],
])('a deadline that %s is refused', (_description, deadlineTime) => {
  const { error } = parseValues({ deadlineKind: 'custom', deadlineTime });
  expect(error.issues).toMatchObject([{ path: ['deadlineTime'] }]);
});
