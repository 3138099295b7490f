import type { AudioPlayer } from '../../../src/services';

export function createHtmlAudioPlayer(): AudioPlayer {
  let endActivePlayback: (() => void) | undefined;
  return {
    async play(uri, listener) {
      const audio = new Audio(uri);
      await audio.play();
      endActivePlayback?.();

      const isActive = (): boolean => endActivePlayback === endPlayback;
      const endPlayback = (): void => {
        if (isActive()) {
          endActivePlayback = undefined;
          audio.ontimeupdate = null;
          audio.pause();
          listener.onEnd();
        }
      };
      endActivePlayback = endPlayback;
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = endPlayback;
      audio.onerror = endPlayback;
      return {
        pause: async () => audio.pause(),
        resume: async () => (isActive() ? audio.play() : undefined),
        async seek(positionMs) {
          audio.currentTime = positionMs / 1000;
        },
        stop: async () => endPlayback(),
      };
    },
  };
}
