import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { i18n } from '../i18n';
import { getPlatform } from '../platform';
import type { DictationStatus } from '../platform/media';
import { startDictationSession, type DictationSession } from '../services/media/dictation';
import { queryClient } from '../services/queryClient';
import { showToast } from '../services/toast';
import { useDictationStore } from '../store/dictationStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { DEVICE_QUERY_OPTIONS } from './deviceQuery';

interface DictationOptions {
  onPhrase(text: string): void;
  /** Keeps listening after each phrase, until `stop`. */
  isContinuous?: boolean;
}

interface DictationControls {
  isAvailable: boolean;
  isListening: boolean;
  /** The words of the current phrase so far. */
  partialText: string;
  start(): void;
  stop(): void;
}

function useDictationLocale(): string {
  return `${usePreferencesStore(state => state.language)}-CA`;
}

function refreshStatus(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['dictation'] });
}

async function downloadLanguage(locale: string): Promise<void> {
  showToast({ message: i18n.t('media.dictation.downloading'), tone: 'info' });
  try {
    await getPlatform().dictation.downloadLanguage(locale);
  } catch {
    showToast({ message: i18n.t('media.dictation.downloadFailed'), tone: 'error' });
  }
  await refreshStatus();
}

/** Read again when the app returns to the foreground, in case a system setting changed. */
export function useDictationStatus(): DictationStatus | undefined {
  const locale = useDictationLocale();
  const { data, isError } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['dictation', locale],
    queryFn: () => getPlatform().dictation.getStatus(locale),
    refetchOnWindowFocus: 'always',
  });
  return isError ? 'unsupported' : data;
}

export function useDictation({
  onPhrase,
  isContinuous = false,
}: DictationOptions): DictationControls {
  const locale = useDictationLocale();
  const status = useDictationStatus();
  const isEnabled = useDictationStore(state => state.isEnabled);
  const [session, setSession] = useState<DictationSession>();
  const [partialText, setPartialText] = useState('');
  const onPhraseRef = useRef<typeof onPhrase>(undefined);

  useEffect(() => {
    onPhraseRef.current = onPhrase;
    return () => {
      onPhraseRef.current = undefined;
    };
  }, [onPhrase]);
  useEffect(() => session?.stop, [session]);

  async function recognizePhrases(): Promise<void> {
    const newSession = startDictationSession({
      locale,
      isContinuous,
      onTranscript: (text, isFinal) => {
        setPartialText(isFinal ? '' : text);
        if (isFinal && text.trim()) onPhraseRef.current?.(text.trim());
      },
    });
    setSession(newSession);
    const outcome = await newSession.outcome;
    setSession(current => (current === newSession ? undefined : current));
    setPartialText('');
    if (outcome === 'ended') return;
    showToast({ message: i18n.t(`media.dictation.${outcome}`), tone: 'error' });
    await refreshStatus();
  }

  return {
    isAvailable: isEnabled && (status === 'available' || status === 'downloadable'),
    isListening: session !== undefined,
    partialText,
    start: () => void (status === 'downloadable' ? downloadLanguage(locale) : recognizePhrases()),
    stop: () => session?.stop(),
  };
}
