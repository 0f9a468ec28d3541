import { DEPARTMENT } from '../../dev/fixtures/personnel';
import { i18n } from '../i18n';
import { formatDate, formatDateRange, formatTime } from './dateFormat';
import { parseTypedDate, parseTypedTime } from './dateParsing';
import { toDepartmentTime } from './departmentTime';
import { parseServerUrl } from './serverUrl';
import { removeStationPrefix } from './text';
import { parseDecimal } from './validation';

beforeEach(() => i18n.changeLanguage('fr'));

test('the first of a month is written « 1er » in French', () => {
  expect(formatDate('2027-02-01')).toBe('1er février 2027');
});

test("a late evening keeps the department's date and time", () => {
  const instant = '2027-01-15T21:30:00-05:00';
  expect([formatDate(instant), formatTime(instant)]).toEqual([
    '15 janvier 2027',
    '21\u00a0h\u00a030',
  ]);
});

test.each([
  ['fr', '10 au 16 janvier'],
  ['en', 'January 10 to 16'],
])('a range in one month names it once in %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDateRange('2027-01-10', '2027-01-16')).toBe(expected);
});

test.each([
  ['2027-03-14T06:59:00Z', '2027-03-14T01:59'],
  ['2027-03-14T07:00:00Z', '2027-03-14T03:00'],
])('%s is %s in the department', (instant, expected) => {
  expect(toDepartmentTime(Date.parse(instant), DEPARTMENT)).toBe(expected);
});

test.each([
  ['1 500,5', 1500.5],
  ['-75.7', -75.7],
  ['1,500.5', NaN],
  ['', NaN],
])('"%s" is read as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a comma before three digits is refused as ambiguous in English', async () => {
  await i18n.changeLanguage('en');
  expect(parseDecimal('1,500')).toBeNaN();
});

test.each([
  [' Tocsin.Ville.test/ ', 'https://tocsin.ville.test'],
  ['http://localhost:3000/shifts', 'http://localhost:3000'],
  ['lea@ville.test', undefined],
])('the server address "%s" is read as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  ['2027-2-1', '2027-02-01'],
  ['20270201', '2027-02-01'],
  ['1er février 2027', '2027-02-01'],
  ['15 aout 2027', '2027-08-15'],
  ['3 déc. 2027', '2027-12-03'],
])('the typed date "%s" is read as %s', (text, expected) => {
  expect(parseTypedDate(text)).toBe(expected);
});

test('an English date is read as it is displayed', async () => {
  await i18n.changeLanguage('en');
  expect(parseTypedDate(formatDate('2027-05-09'))).toBe('2027-05-09');
});

test.each(['', '01/02/2027', '2027-02-30', '3 jui 2027'])(
  'the typed date "%s" is refused',
  text => {
    expect(parseTypedDate(text)).toBeUndefined();
  },
);

test.each([
  ['6', '06:00'],
  ['630', '06:30'],
  ['18:30', '18:30'],
  ['18 h', '18:00'],
])('the typed time "%s" is read as %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(['', '25', '6:75', '6 pm'])('the typed time "%s" is refused', text => {
  expect(parseTypedTime(text)).toBeUndefined();
});

test.each([
  ['Caserne de Lac-Supérieur', 'Lac-Supérieur'],
  ['Caserne 12 – Saint-Jovite', '12 – Saint-Jovite'],
  ['Caserne Deschambault', 'Deschambault'],
  ['Quartier général', 'Quartier général'],
])('the station name "%s" is shortened to "%s"', (name, expected) => {
  expect(removeStationPrefix(name)).toBe(expected);
});
