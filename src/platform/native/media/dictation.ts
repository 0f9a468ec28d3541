import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type {
  Dictation,
  DictationStatus,
  RecognitionOptions,
  RecognitionOutcome,
} from '../../media';
import { convertRecognitionError } from '../../recognitionError';

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
};

/** `requiresOnDeviceRecognition` is ignored where it is unsupported, so support is checked here. */
async function getStatus(locale: string): Promise<DictationStatus> {
  if (!recognizer.supportsOnDeviceRecognition()) return 'unsupported';
  if ((await recognizer.getMicrophonePermissionsAsync()).status === 'denied') return 'denied';
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  if (installedLocales.includes(locale)) return 'available';
  return locales.includes(locale) ? 'downloadable' : 'unsupported';
}

async function recognizePhrase({
  locale,
  signal,
  onTranscript,
}: RecognitionOptions): Promise<RecognitionOutcome> {
  // Never the speech recognition permission, which is what lets iOS send audio to Apple.
  if (!(await recognizer.requestMicrophonePermissionsAsync()).granted) return 'denied';
  if (signal.aborted) return 'ended';

  return new Promise(resolve => {
    let outcome: RecognitionOutcome = 'ended';
    const stopRecognition = (): void => recognizer.stop();
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) =>
        onTranscript(results[0]?.transcript ?? '', isFinal),
      ),
      recognizer.addListener('error', ({ error }) => {
        outcome = convertRecognitionError(error);
      }),
      recognizer.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        signal.removeEventListener('abort', stopRecognition);
        resolve(outcome);
      }),
    ];
    signal.addEventListener('abort', stopRecognition);
    recognizer.start({ ...RECOGNITION_OPTIONS, lang: locale });
  });
}

export const dictation: Dictation = {
  getStatus,
  // Only Android reports a language as downloadable.
  downloadLanguage: async locale => {
    await recognizer.androidTriggerOfflineModelDownload({ locale });
  },
  recognizePhrase,
};
