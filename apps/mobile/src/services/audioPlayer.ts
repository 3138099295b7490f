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
  /** Ends the current playback, if there is one. */
  stop(): Promise<void>;
}

/** Builds an `AudioPlayer` from a function that starts one independent playback. */
export function createExclusivePlayer(startPlayback: AudioPlayer['play']): AudioPlayer {
  let stopLatest: (() => Promise<void>) | undefined;
  return {
    async play(uri, listener) {
      let isEnded = false;
      const stop = async (): Promise<void> => {
        if (!isEnded) {
          isEnded = true;
          listener.onEnd();
          // A playback that failed to start, or that the system released, has nothing to stop.
          await started.then((playback) => playback.stop()).catch(() => undefined);
        }
      };
      void stopLatest?.();
      stopLatest = stop;

      const started = startPlayback(uri, {
        onProgress: (positionMs) => (isEnded ? undefined : listener.onProgress(positionMs)),
        onEnd: () => void stop(),
      });
      const playback = await started.catch((error: unknown) => {
        isEnded = true;
        throw error;
      });
      const control = async (operation: () => Promise<void>): Promise<void> =>
        isEnded ? undefined : operation().catch(stop);
      return {
        pause: () => control(() => playback.pause()),
        resume: () => control(() => playback.resume()),
        seek: (positionMs) => control(() => playback.seek(positionMs)),
        stop,
      };
    },
    stop: async () => stopLatest?.(),
  };
}
