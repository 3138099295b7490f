import { AppState } from 'react-native';

import { createSoundMock, type SoundMock } from '../../../test/native/libraries';
import { createMemoryServices } from '../../../test/services';
import { createNativeRecorder } from './recorder';

let mockSound: SoundMock;

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/libraries').createFileSystemMock(),
);
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

beforeEach(() => {
  jest.useFakeTimers();
  mockSound = createSoundMock();
});

afterEach(() => jest.useRealTimers());

async function start(permissions = createMemoryServices().permissions) {
  const recorder = createNativeRecorder(permissions);
  const listener = { onProgress: jest.fn(), onInterrupted: jest.fn() };
  await recorder.start(listener);
  return { recorder, listener };
}

function emitProgress(currentPosition: number, currentMetering = -30): void {
  const event = { currentPosition, currentMetering, recordSecs: currentPosition };
  mockSound.addRecordBackListener.mock.lastCall?.[0](event);
}

test('records in mono', async () => {
  await start();

  expect(mockSound.startRecorder.mock.lastCall?.[1]).toMatchObject({ AudioChannels: 1 });
});

test('does not start without the microphone permission', async () => {
  const { permissions } = createMemoryServices();
  jest.mocked(permissions.request).mockResolvedValue('denied');

  await expect(start(permissions)).rejects.toMatchObject({ code: 'permission_denied' });
  expect(mockSound.startRecorder).not.toHaveBeenCalled();
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('reports milliseconds, and %i dB as level %d', async (decibels, level) => {
  const { listener } = await start();

  emitProgress(1_500, decibels);

  expect(listener.onProgress).toHaveBeenCalledWith({ durationMs: 1_500, level });
});

test('leaving the app is an interruption', async () => {
  const { listener } = await start();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  expect(listener.onInterrupted).toHaveBeenCalled();
});

test('progress that stops, as in a call on iOS, is an interruption', async () => {
  const { listener } = await start();

  jest.advanceTimersByTime(3_000);

  expect(listener.onInterrupted).toHaveBeenCalled();
});

test('steady progress is not an interruption', async () => {
  const { listener } = await start();

  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
    emitProgress(elapsedMs);
    jest.advanceTimersByTime(100);
  }

  expect(listener.onInterrupted).not.toHaveBeenCalled();
});

test('stop returns the file even when the library answers with a message', async () => {
  const { recorder } = await start();

  expect((await recorder.stop()).uri).toMatch(/^file:\/\/\/Container\/Caches\/.+\.m4a$/);
});
