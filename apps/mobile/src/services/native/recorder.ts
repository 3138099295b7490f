import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';

import { DeviceError } from '../deviceError';
import type { Permissions } from '../permissions';
import { toLevel, type RecordedFile, type Recorder, type RecorderListener } from '../recorder';
import { requireFreeSpace } from './freeSpace';

/** Mono AAC in MP4, which is the default format on both platforms: 7 MB for 15 minutes. */
const AUDIO_SET: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const ENABLE_METERING = true;
const PROGRESS_INTERVAL_SEC = 0.1;
const STALL_CHECK_INTERVAL_MS = 1_000;
const MAX_SILENT_CHECK_COUNT = 2;

export function createNativeRecorder(permissions: Permissions): Recorder {
  let stopActiveRecording: (() => Promise<RecordedFile>) | undefined;
  return {
    async start(listener) {
      // On Android the library does not ask for the microphone.
      if ((await permissions.request('microphone')) !== 'granted') {
        throw new DeviceError('permission_denied', 'the microphone permission is not granted');
      }
      await requireFreeSpace();
      stopActiveRecording = await record(listener);
    },
    async stop() {
      const stopRecording = stopActiveRecording;
      stopActiveRecording = undefined;
      if (!stopRecording) {
        throw new Error('stop was called with no active recording');
      }
      return stopRecording();
    },
  };
}

/** Starts to record, and returns the function that stops it. */
async function record(listener: RecorderListener): Promise<() => Promise<RecordedFile>> {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  const path = `${CachesDirectoryPath}/recording-${Date.now()}.m4a`;
  const uri = await sound
    .startRecorder(path, AUDIO_SET, ENABLE_METERING)
    .catch((error: unknown) => {
      throw new DeviceError('unavailable', String(error));
    });

  // When a call takes the microphone on iOS, the library only stops reporting progress.
  let silentCheckCount = 0;
  const stallTimer = setInterval(() => {
    silentCheckCount += 1;
    if (silentCheckCount > MAX_SILENT_CHECK_COUNT) {
      listener.onInterrupted();
    }
  }, STALL_CHECK_INTERVAL_MS);
  sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
    silentCheckCount = 0;
    listener.onProgress({ durationMs: currentPosition, level: toLevel(currentMetering) });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      listener.onInterrupted();
    }
  });

  return async () => {
    clearInterval(stallTimer);
    appStateSubscription.remove();
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    return { uri, contentType: 'audio/mp4' };
  };
}
