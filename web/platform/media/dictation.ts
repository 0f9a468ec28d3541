import type {
  Dictation,
  DictationStatus,
  RecognitionOptions,
  RecognitionOutcome,
} from '../../../src/platform/media';
import { convertRecognitionError } from '../../../src/platform/recognitionError';
import type { LocalSpeechRecognitionClass } from './speechRecognition';

declare const SpeechRecognition: LocalSpeechRecognitionClass;

/** A browser without `processLocally` would send the audio to its vendor. */
function supportsLocalRecognition(): boolean {
  return 'SpeechRecognition' in window && 'processLocally' in SpeechRecognition.prototype;
}

async function getStatus(locale: string): Promise<DictationStatus> {
  if (!supportsLocalRecognition()) return 'unsupported';
  const permission = await navigator.permissions.query({ name: 'microphone' });
  if (permission.state === 'denied') return 'denied';
  const availability = await SpeechRecognition.available({ langs: [locale], processLocally: true });
  if (availability === 'unavailable') return 'unsupported';
  return availability === 'available' ? 'available' : 'downloadable';
}

async function downloadLanguage(locale: string): Promise<void> {
  const isInstalled = await SpeechRecognition.install({ langs: [locale], processLocally: true });
  if (!isInstalled) throw new Error(`SpeechRecognition.install failed for locale ${locale}`);
}

function recognizePhrase({
  locale,
  signal,
  onTranscript,
}: RecognitionOptions): Promise<RecognitionOutcome> {
  const recognition = new SpeechRecognition();
  recognition.lang = locale;
  recognition.processLocally = true;
  recognition.interimResults = true;

  return new Promise(resolve => {
    let outcome: RecognitionOutcome = 'ended';
    const stopRecognition = (): void => recognition.stop();
    recognition.onresult = event => {
      const results = [...event.results];
      onTranscript(
        results.map(result => result[0]?.transcript).join(''),
        results.every(result => result.isFinal),
      );
    };
    recognition.onerror = ({ error }) => {
      outcome = convertRecognitionError(error);
    };
    recognition.onend = () => {
      signal.removeEventListener('abort', stopRecognition);
      resolve(outcome);
    };
    signal.addEventListener('abort', stopRecognition);
    recognition.start();
  });
}

export const dictation: Dictation = { getStatus, downloadLanguage, recognizePhrase };
