import {
  DeviceError,
  type RecordedFile,
  type Recorder,
  type RecorderListener,
} from '../../../src/services';
import { toLevel } from '../../../src/services/recorder';
import { createTemporaryFile } from './temporaryFiles';

const CONTENT_TYPE = 'audio/webm';
const PROGRESS_INTERVAL_MS = 100;

export function createMediaRecorder(): Recorder {
  let stopActiveRecording: (() => Promise<RecordedFile>) | undefined;
  return {
    async start(listener) {
      stopActiveRecording = record(await openMicrophone(), listener);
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

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new DeviceError(isDenied ? 'permission_denied' : 'unavailable', String(error));
  }
}

/** Starts to record `stream`, and returns the function that stops it. */
function record(stream: MediaStream, listener: RecorderListener): () => Promise<RecordedFile> {
  const recorder = new MediaRecorder(stream, { mimeType: CONTENT_TYPE });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  // The duration follows Date.now, so that a browser test can move the clock.
  const startTime = Date.now();
  const timer = setInterval(() => {
    listener.onProgress({ durationMs: Date.now() - startTime, level: measureLevel(analyser) });
  }, PROGRESS_INTERVAL_MS);
  const interruptIfHidden = (): void => {
    if (document.visibilityState === 'hidden') {
      listener.onInterrupted();
    }
  };
  document.addEventListener('visibilitychange', interruptIfHidden);
  recorder.onstop = () => listener.onInterrupted();
  recorder.start();

  return async () => {
    clearInterval(timer);
    document.removeEventListener('visibilitychange', interruptIfHidden);
    recorder.onstop = null;
    recorder.stop();
    const blob = await recordedBlob;
    stream.getTracks().forEach((track) => track.stop());
    await audioContext.close();
    return { uri: createTemporaryFile(blob), contentType: CONTENT_TYPE };
  };
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return toLevel(10 * Math.log10(meanSquare));
}
