import { useState } from 'react';
import { useDictation } from '../../../hooks/useDictation';
import { getLanguage } from '../../../i18n';
import type { Deficiency } from '../../../services/deficiencies';
import { isUnanswered, type Answer } from './answers';
import { applyVoiceCommand, parseVoiceCommand } from './voiceCommand';

export type VoiceEntry = ReturnType<typeof useDictation> & {
  /** The last phrase, when it was not a valid command. */
  rejectedPhrase: string;
};

export function useVoiceEntry(
  answers: Answer[],
  openDeficiencies: Deficiency[],
  onChange: (answers: Answer[]) => void,
): VoiceEntry {
  const [rejectedPhrase, setRejectedPhrase] = useState('');
  const dictation = useDictation({ isContinuous: true, onPhrase: handlePhrase });

  function handlePhrase(phrase: string): void {
    const command = parseVoiceCommand(phrase, getLanguage());
    const updatedAnswers = command && applyVoiceCommand(answers, command, openDeficiencies);
    setRejectedPhrase(updatedAnswers ? '' : phrase);
    if (!updatedAnswers) return;
    onChange(updatedAnswers);
    if (!updatedAnswers.some(isUnanswered)) dictation.stop();
  }

  return { ...dictation, rejectedPhrase };
}
