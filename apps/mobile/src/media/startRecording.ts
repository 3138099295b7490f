import type { RecordingProgress } from '../services/recorder';
import type { Services } from '../services/services';
import { importRecording } from './importMp4';
import { ImportSession, type ImportServices } from './importSession';
import type { LocalMedia } from './localMedia';

const WAVEFORM_LENGTH = 64;

export type StopReason = 'user' | 'limit' | 'interrupted';

export interface RecordingRequest {
  /** The draft's directory. */
  directory: string;
  maxDurationSec: number;
  onProgress(progress: RecordingProgress): void;
}

export interface RecordingResult {
  media: LocalMedia;
  stopReason: StopReason;
}

export interface ActiveRecording {
  stop(): void;
  /** Settles once the recording has stopped, for any reason, and is stored. */
  result: Promise<RecordingResult>;
}

/** Records until `stop`, the limit or an interruption, and keeps the audio in each case. */
export async function startRecording(
  services: ImportServices & Pick<Services, 'recorder'>,
  { directory, maxDurationSec, onProgress }: RecordingRequest,
): Promise<ActiveRecording> {
  const maxDurationMs = maxDurationSec * 1000;
  const levels: number[] = [];
  let durationMs = 0;
  let requestStop: (reason: StopReason) => void;
  const stopRequest = new Promise<StopReason>((resolve) => {
    requestStop = resolve;
  });

  await services.recorder.start({
    onProgress(progress) {
      durationMs = Math.min(progress.durationMs, maxDurationMs);
      levels.push(progress.level);
      onProgress({ durationMs, level: progress.level });
      if (durationMs === maxDurationMs) {
        requestStop('limit');
      }
    },
    onInterrupted: () => requestStop('interrupted'),
  });

  const result = stopRequest.then(async (stopReason) => {
    const recorded = await services.recorder.stop();
    const media = await ImportSession.run(services, directory, (session) =>
      importRecording(session, recorded),
    );
    const durationSec = Math.max(1, Math.round(durationMs / 1000));
    return { media: { ...media, durationSec, waveform: createWaveform(levels) }, stopReason };
  });
  return { stop: () => requestStop('user'), result };
}

/** Returns the mean level of each of up to `WAVEFORM_LENGTH` intervals, from 0 to 100. */
function createWaveform(levels: number[]): number[] {
  const length = Math.min(WAVEFORM_LENGTH, levels.length);
  const getBoundary = (index: number): number => Math.floor((index * levels.length) / length);
  return Array.from({ length }, (_, index) => {
    const interval = levels.slice(getBoundary(index), getBoundary(index + 1));
    return Math.round((100 * interval.reduce((sum, level) => sum + level, 0)) / interval.length);
  });
}
