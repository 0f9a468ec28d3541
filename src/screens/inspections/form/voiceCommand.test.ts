import fc from 'fast-check';
import { PUMPER_CHECKLIST } from '../../../../dev/fixtures/assets';
import { parseDecimal } from '../../../utils/validation';
import { buildAnswers } from './answers';
import { applyVoiceCommand, parseVoiceCommand } from './voiceCommand';

test.each([
  ['fr', 'Conforme.', { type: 'pass' }],
  ['fr', 'non conforme', { type: 'defect', severity: 'minor', note: '' }],
  [
    'fr',
    'Défaut, fuite à la vanne 2',
    { type: 'defect', severity: 'minor', note: 'Fuite à la vanne 2' },
  ],
  ['fr', 'défaut majeur freins mous', { type: 'defect', severity: 'major', note: 'Freins mous' }],
  ['fr', 'Sans objet', { type: 'not_applicable' }],
  ['fr', '100 objets', { type: 'not_applicable' }],
  ['fr', 'tout conforme', { type: 'pass_section' }],
  ['fr', 'Précédent', { type: 'undo' }],
  ['fr', '1 050 kilopascals', { type: 'reading', value: '1050' }],
  ['fr', 'quatre virgule cinq', { type: 'reading', value: '4,5' }],
  ['en', 'Pass', { type: 'pass' }],
  ['en', 'defect cracked lens', { type: 'defect', severity: 'minor', note: 'Cracked lens' }],
  ['en', 'Major defect, no brakes', { type: 'defect', severity: 'major', note: 'No brakes' }],
  ['en', 'N/A', { type: 'not_applicable' }],
  ['en', '4,500 PSI', { type: 'reading', value: '4500' }],
])('in %s, "%s" is %j', (language, phrase, expected) => {
  expect(parseVoiceCommand(phrase, language)).toEqual(expected);
});

test.each([
  ['fr', 'ce n’est pas conforme'],
  ['fr', 'deux cents'],
  ['fr', 'un instant'],
  ['en', 'pass me the wrench'],
  ['en', 'four thousand'],
  ['en', ''],
])('in %s, "%s" is not a command', (language, phrase) => {
  expect(parseVoiceCommand(phrase, language)).toBeUndefined();
});

test.each(['fr', 'en'])('any number written in %s is read as its value', language => {
  const format = new Intl.NumberFormat(`${language}-CA`);
  fc.assert(
    fc.property(fc.nat(100_000_000), hundredths => {
      const command = parseVoiceCommand(format.format(hundredths / 100), language);
      expect(parseDecimal(command.value)).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

test('a number does not answer an item that takes no reading', () => {
  expect(
    applyVoiceCommand(buildAnswers(PUMPER_CHECKLIST), { type: 'reading', value: '5' }),
  ).toBeUndefined();
});

test('undo reopens the previous item', () => {
  const blankAnswers = buildAnswers(PUMPER_CHECKLIST);
  const answers = applyVoiceCommand(blankAnswers, { type: 'pass' });
  expect(applyVoiceCommand(answers, { type: 'undo' })).toEqual(blankAnswers);
});
