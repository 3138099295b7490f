import { containsBytes, LOCATION } from '../../test/media/bytes';
import { buildBox, buildMp4 } from '../../test/media/mp4';
import { ChunkStore, DRAFT_DIRECTORY, uploadTo } from '../../test/media/upload';
import { createMemoryServices } from '../../test/services';
import { startRecording } from './startRecording';

async function start(maxDurationSec = 900) {
  const services = createMemoryServices();
  const onProgress = jest.fn();
  const recording = await startRecording(services, {
    directory: DRAFT_DIRECTORY,
    maxDurationSec,
    onProgress,
  });
  const emitProgress = (durationMs: number, level = 0.5) =>
    services.recorder.listener?.onProgress({ durationMs, level });
  return { services, recording, onProgress, emitProgress };
}

test('a recording stops itself at exactly the limit', async () => {
  const { recording, emitProgress } = await start(10);

  emitProgress(9_990);
  emitProgress(10_600);

  expect(await recording.result).toMatchObject({ stopReason: 'limit', media: { durationSec: 10 } });
});

test('the reported duration never passes the limit', async () => {
  const { onProgress, emitProgress } = await start(10);

  emitProgress(10_600);

  expect(onProgress).toHaveBeenLastCalledWith({ durationMs: 10_000, level: 0.5 });
});

test('an interruption keeps what was recorded', async () => {
  const { services, recording, emitProgress } = await start();

  emitProgress(42_000);
  services.recorder.listener?.onInterrupted();

  expect(await recording.result).toMatchObject({
    stopReason: 'interrupted',
    media: { type: 'voice', durationSec: 42 },
  });
});

test('the recorder is stopped once when the limit and the user coincide', async () => {
  const { services, recording, emitProgress } = await start(10);
  const stop = jest.spyOn(services.recorder, 'stop');

  emitProgress(10_000);
  recording.stop();
  await recording.result;

  expect(stop).toHaveBeenCalledTimes(1);
});

test('a recording of less than a second counts as one', async () => {
  const { recording } = await start();

  recording.stop();

  expect((await recording.result).media.durationSec).toBe(1);
});

test('the waveform has 64 mean levels', async () => {
  const { recording, emitProgress } = await start();
  for (let index = 0; index < 640; index += 1) {
    emitProgress(index * 100, index < 320 ? 0.2 : 0.8);
  }

  recording.stop();

  const expected = [...Array(32).fill(20), ...Array(32).fill(80)];
  expect((await recording.result).media.waveform).toEqual(expected);
});

test('a recording is uploaded without its location', async () => {
  const { services, recording } = await start();
  const file = buildMp4({ hasVideo: false, insert: { moov: buildBox('udta', LOCATION) } });
  services.recorder.stop = async () => ({
    uri: services.files.addTemporary(file),
    contentType: 'audio/mp4',
  });
  recording.stop();
  const { media } = await recording.result;
  const store = new ChunkStore();

  await uploadTo(store, services, [media]);

  expect(containsBytes(store.download(media), LOCATION)).toBe(false);
});
