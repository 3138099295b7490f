export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface RecorderListener {
  /** Called about 10 times a second. */
  onProgress(progress: RecordingProgress): void;
  /** A phone call came in or the app left the foreground. `stop` still returns the audio. */
  onInterrupted(): void;
}

export interface RecordedFile {
  /** A temporary file. */
  uri: string;
  contentType: 'audio/mp4' | 'audio/webm';
}

/** The microphone. Features use `startRecording` of the media module, which enforces the limit. */
export interface Recorder {
  /** Rejects with a `DeviceError`. */
  start(listener: RecorderListener): Promise<void>;
  stop(): Promise<RecordedFile>;
}

const SILENCE_DECIBELS = -60;

/** Maps decibels relative to full scale to a level from 0 to 1. */
export function toLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
