import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { dictation } from './dictation';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const DENIED = { status: 'denied', granted: false };
let listeners;

beforeEach(() => {
  listeners = new Map();
  Object.assign(recognizer, {
    supportsOnDeviceRecognition: () => true,
    getMicrophonePermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
    requestMicrophonePermissionsAsync: async () => ({ status: 'granted', granted: true }),
    getSupportedLocales: async () => ({ locales: ['fr-CA', 'en-CA'], installedLocales: ['fr-CA'] }),
    addListener: (name, listener) => {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
    start: jest.fn(),
    stop: () => listeners.get('end')(null),
  });
});

async function startRecognition() {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = dictation.recognizePhrase({
    locale: 'fr-CA',
    signal: controller.signal,
    onTranscript,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onTranscript, outcome };
}

test.each([
  ['fr-CA', 'available'],
  ['en-CA', 'downloadable'],
  ['iu-CA', 'unsupported'],
])('the status of locale %s is %s', async (locale, expected) => {
  expect(await dictation.getStatus(locale)).toBe(expected);
});

test('a device without on-device recognition is unsupported', async () => {
  recognizer.supportsOnDeviceRecognition = () => false;
  expect(await dictation.getStatus('fr-CA')).toBe('unsupported');
});

test('a denied microphone is reported without a prompt', async () => {
  recognizer.getMicrophonePermissionsAsync = async () => DENIED;
  expect(await dictation.getStatus('fr-CA')).toBe('denied');
});

test('a refused prompt starts no recognition', async () => {
  recognizer.requestMicrophonePermissionsAsync = async () => DENIED;
  expect(await (await startRecognition()).outcome).toBe('denied');
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('recognition is required to run on the device', async () => {
  await startRecognition();
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'fr-CA', requiresOnDeviceRecognition: true }),
  );
});

test('a result is delivered as a transcript', async () => {
  const { onTranscript } = await startRecognition();
  listeners.get('result')({ isFinal: true, results: [{ transcript: 'vanne fermée' }] });
  expect(onTranscript).toHaveBeenCalledWith('vanne fermée', true);
});

test.each([
  ['no-speech', 'ended'],
  ['not-allowed', 'denied'],
  ['interrupted', 'failed'],
])('error %s gives the outcome %s', async (error, expected) => {
  const { outcome } = await startRecognition();
  listeners.get('error')({ error });
  listeners.get('end')(null);
  expect(await outcome).toBe(expected);
});

test('aborting stops the recognizer and removes the listeners', async () => {
  const { controller, outcome } = await startRecognition();
  controller.abort();
  await outcome;
  expect(listeners.size).toBe(0);
});
