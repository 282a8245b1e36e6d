import { EventEmitter } from 'node:events';

import { waitUntilIdle } from '../../testing/waitUntilIdle';
import { dictation } from './dictation';

const mockEvents = new EventEmitter();
const mockRecognizer = {
  requestPermissionsAsync: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  start: jest.fn(),
  abort: jest.fn(),
  addListener(name: string, listener: () => void) {
    mockEvents.on(name, listener);
    return { remove: () => mockEvents.off(name, listener) };
  },
};
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockRecognizer;
  },
}));
jest.mock('./locale', () => ({ getDeviceLocale: () => ({ languageTag: 'en-GB' }) }));

const listener = { onTranscript: jest.fn(), onFinish: jest.fn(), onFail: jest.fn() };
const emitResult = (transcript: string) => mockEvents.emit('result', { results: [{ transcript }] });

async function startSession() {
  const session = dictation.startListening(listener);
  await waitUntilIdle();
  return session;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
  mockRecognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
  mockRecognizer.isRecognitionAvailable.mockReturnValue(true);
});

it('finishes with the latest transcript', async () => {
  await startSession();

  emitResult('Call the');
  emitResult('Call the bank');
  mockEvents.emit('end');

  expect(listener.onFinish.mock.calls).toEqual([['Call the bank']]);
});

it('keeps the words that were recognised before an interruption', async () => {
  await startSession();

  emitResult('Call the');
  mockEvents.emit('error', { error: 'interrupted' });

  expect(listener.onFinish.mock.calls).toEqual([['Call the']]);
});

it.each([
  ['no-speech', 'no_speech'],
  ['not-allowed', 'permission_denied'],
  ['network', 'unavailable'],
])('reports the error %s once, as %s', async (error, failure) => {
  await startSession();

  mockEvents.emit('error', { error });
  mockEvents.emit('end');

  expect(listener.onFail.mock.calls).toEqual([[failure]]);
});

it('reports a denied permission', async () => {
  mockRecognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await startSession();

  expect(listener.onFail.mock.calls).toEqual([['permission_denied']]);
});

it('does not open the microphone when it is cancelled during the permission prompt', async () => {
  dictation.startListening(listener).cancelListening();
  await waitUntilIdle();

  expect(mockRecognizer.start).not.toHaveBeenCalled();
});
