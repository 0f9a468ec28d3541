import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useHasLargeText } from '../../../hooks/useLayoutSize';
import type { Answer } from './answers';
import type { VoiceEntry } from './useVoiceEntry';

export function VoicePanel({
  answer,
  voiceEntry,
}: {
  answer: Answer;
  voiceEntry: VoiceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { partialText, rejectedPhrase, stop } = voiceEntry;
  const hasLargeText = useHasLargeText();
  const hint = answer.unit
    ? t('inspections.voice.readingHint', { unit: answer.unit })
    : t('inspections.voice.hint');
  const idleMessage = rejectedPhrase
    ? t('inspections.voice.rejected', { phrase: rejectedPhrase })
    : t('inspections.voice.listening');
  return (
    <>
      <Text aria-live="polite" variant="figure">
        {answer.item}
      </Text>
      <Notice
        tone={rejectedPhrase && !partialText ? 'warning' : 'info'}
        icon="microphone"
        message={partialText || idleMessage}
        detail={hasLargeText ? undefined : hint}
      />
      <Button variant="outlined" size="large" label={t('inspections.voice.stop')} onPress={stop} />
    </>
  );
}
