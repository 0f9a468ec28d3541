import { getPlatform } from '../../platform';
import type { RecognitionOptions, RecognitionOutcome } from '../../platform/media';

export interface DictationSession {
  outcome: Promise<RecognitionOutcome>;
  stop(): void;
}

type SessionOptions = Omit<RecognitionOptions, 'signal'> & { isContinuous: boolean };

let latestSession: DictationSession | undefined;

async function recognizePhrases(
  { isContinuous, ...options }: SessionOptions,
  signal: AbortSignal,
): Promise<RecognitionOutcome> {
  while (!signal.aborted) {
    const outcome = await getPlatform().dictation.recognizePhrase({ ...options, signal });
    // Recognizers report an error when they are stopped before any speech.
    if (signal.aborted) break;
    if (outcome !== 'ended' || !isContinuous) return outcome;
  }
  return 'ended';
}

/** There is one microphone, so a new session stops the previous one and waits for its end. */
export function startDictationSession(options: SessionOptions): DictationSession {
  const controller = new AbortController();
  latestSession?.stop();
  latestSession = {
    outcome: Promise.resolve(latestSession?.outcome)
      .then(() => recognizePhrases(options, controller.signal))
      .catch((error: unknown) => {
        getPlatform().reportError(error);
        return 'failed';
      }),
    stop: () => controller.abort(),
  };
  return latestSession;
}
