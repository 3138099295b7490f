export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** Called once: the audio ended, failed or was stopped, or another `play` replaced it. */
  onEnd(): void;
}

/** The controls of one playback. They do nothing after `onEnd`. */
export interface Playback {
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}

/** Plays one local or remote file at a time. */
export interface AudioPlayer {
  /** Rejects, without `onEnd`, when `uri` cannot be loaded. */
  play(uri: string, listener: PlaybackListener): Promise<Playback>;
}
