import type {
  Dictation,
  DictationStatus,
  RecognitionOptions,
  RecognitionOutcome,
} from '../../src/platform/media';

export interface FakeDictation extends Dictation {
  status: DictationStatus;
  /** The user's answer to the microphone prompt. */
  grantsAccess: boolean;
  /** Set while the microphone is on. */
  activeRecognition?: RecognitionOptions & { end(outcome: RecognitionOutcome): void };
  /** Says one phrase. Await it inside `act`. */
  speakPhrase(text: string): Promise<void>;
}

export function createFakeDictation(): FakeDictation {
  const dictation: FakeDictation = {
    status: 'available',
    grantsAccess: true,
    getStatus: async () => dictation.status,
    downloadLanguage: async () => {
      dictation.status = 'available';
    },
    recognizePhrase: async options => {
      if (!dictation.grantsAccess) {
        dictation.status = 'denied';
        return 'denied';
      }
      const outcome = await new Promise<RecognitionOutcome>(end => {
        dictation.activeRecognition = { ...options, end };
        options.signal.addEventListener('abort', () => end('ended'));
      });
      dictation.activeRecognition = undefined;
      return outcome;
    },
    speakPhrase: async text => {
      const recognition = dictation.activeRecognition;
      if (!recognition) throw new Error('speakPhrase was called while the microphone was off');
      recognition.onTranscript(text, true);
      recognition.end('ended');
    },
  };
  return dictation;
}
