import type { Language } from '../../../i18n';
import type { Deficiency, Severity } from '../../../services/deficiencies';
import { capitalizeFirstLetter, normalizeSearchText } from '../../../utils/text';
import { isUnanswered, passRemainingItems, updateAnswer, type Answer } from './answers';

const KEYWORD_COMMANDS = ['pass', 'not_applicable', 'pass_section', 'undo'] as const;

type KeywordCommand = (typeof KEYWORD_COMMANDS)[number];

export type VoiceCommand =
  | { type: KeywordCommand }
  | { type: 'defect'; severity: Severity; note: string }
  | { type: 'reading'; value: string };

interface Grammar extends Record<KeywordCommand, RegExp> {
  /** Captures the word for "major" if it was said, then the note. Applies to the raw phrase. */
  defect: RegExp;
  groupSeparator: RegExp;
  decimalWord: [word: string, separator: string];
  /** Recognizers spell small numbers out. A word's index is its value. */
  numberWords: string[];
}

const GRAMMARS: Record<Language, Grammar> = {
  fr: {
    pass: /^(conformes?|ok)$/,
    // « Sans objet » and « cent objets » sound alike.
    not_applicable: /^((sans|cent|100) objets?|non applicable)$/,
    pass_section: /^tou[ts] conformes?$/,
    undo: /^(precedent|annuler)$/,
    defect:
      /^(?:d[ée]fauts?|anomalie|non[ -]conforme)\b[\s,.:]*(?:(majeure?)\b|mineure?\b)?[\s,.:]*(.*)$/i,
    groupSeparator: /(\d) (?=\d{3})/g,
    decimalWord: [' virgule ', ','],
    numberWords: 'zero un deux trois quatre cinq six sept huit neuf dix'.split(' '),
  },
  en: {
    pass: /^(pass|passed|ok|okay)$/,
    not_applicable: /^(not applicable|n\/?a)$/,
    pass_section: /^(all pass|pass all)$/,
    undo: /^(previous|undo)$/,
    defect: /^(?:defect|deficiency|fail|failed)\b[\s,.:]*(?:(major)\b|minor\b)?[\s,.:]*(.*)$/i,
    groupSeparator: /(\d),(?=\d{3})/g,
    decimalWord: [' point ', '.'],
    numberWords: 'zero one two three four five six seven eight nine ten'.split(' '),
  },
};

/** A number, optionally followed by its unit. */
function parseReading(text: string, grammar: Grammar): string | undefined {
  const digits = text
    .split(' ')
    .map(word => (grammar.numberWords.includes(word) ? grammar.numberWords.indexOf(word) : word))
    .join(' ')
    .replace(grammar.groupSeparator, '$1')
    .replace(...grammar.decimalWord);
  const [, value, unit] = /^(-?\d+(?:[.,]\d+)?) ?([a-z%°]\D*)?$/.exec(digits) ?? [];
  // After a spelled-out number, the rest may not be a unit: "two thousand", "one moment".
  return unit && !/^-?\d/.test(text) ? undefined : value;
}

export function parseVoiceCommand(phrase: string, language: Language): VoiceCommand | undefined {
  const grammar = GRAMMARS[language];
  const spokenText = phrase.trim().replace(/\s+/g, ' ');
  const text = normalizeSearchText(spokenText).replace(/[ .,!?]+$/, '');
  const type = KEYWORD_COMMANDS.find(keyword => grammar[keyword].test(text));
  if (type) return { type };

  // English puts the adjective first.
  const defect = grammar.defect.exec(spokenText.replace(/^(major|minor) (\w+)/i, '$2 $1'));
  if (defect) {
    const [, majorWord, note = ''] = defect;
    return {
      type: 'defect',
      severity: majorWord ? 'major' : 'minor',
      note: capitalizeFirstLetter(note),
    };
  }
  const value = parseReading(text, grammar);
  return value === undefined ? undefined : { type: 'reading', value };
}

/** Answers the first unanswered item. Undefined when the command does not apply to it. */
export function applyVoiceCommand(
  answers: Answer[],
  command: VoiceCommand,
  openDeficiencies: Deficiency[] = [],
): Answer[] | undefined {
  const currentIndex = answers.findIndex(isUnanswered);
  const current = answers[currentIndex];
  if (!current) return undefined;
  const updateCurrent = (changes: Partial<Answer>): Answer[] =>
    updateAnswer(answers, currentIndex, changes);

  switch (command.type) {
    case 'pass':
    case 'not_applicable':
      return updateCurrent({ status: command.type });
    case 'defect':
      return updateCurrent({
        status: 'defect',
        severity: command.severity,
        note: command.note || current.note,
      });
    case 'reading':
      return current.unit ? updateCurrent({ status: 'pass', value: command.value }) : undefined;
    case 'pass_section':
      return passRemainingItems(answers, current.section, openDeficiencies);
    case 'undo':
      return updateAnswer(answers, currentIndex - 1, { status: 'unanswered' });
  }
}
