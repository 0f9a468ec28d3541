import type { RecognitionOutcome } from './media';

/** `errorCode` is from the Web Speech API, whose codes expo-speech-recognition also uses. */
export function convertRecognitionError(errorCode: string): RecognitionOutcome {
  if (errorCode === 'not-allowed') return 'denied';
  return errorCode === 'no-speech' || errorCode === 'speech-timeout' ? 'ended' : 'failed';
}
