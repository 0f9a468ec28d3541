import { i18n } from '../i18n';
import { formatDay } from './dateFormat';

test('a memoized text follows a change of language', async () => {
  const frenchText = formatDay('2027-01-15');

  await i18n.changeLanguage('en');

  expect([frenchText, formatDay('2027-01-15')]).toEqual([
    'vendredi 15 janvier',
    'Friday, January 15',
  ]);
});
