import { createExclusivePlayer, type AudioPlayer } from '../../../src/services/audioPlayer';

export function createHtmlAudioPlayer(): AudioPlayer {
  return createExclusivePlayer(async (uri, listener) => {
    const audio = new Audio(uri);
    await audio.play();
    audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
    audio.onended = () => listener.onEnd();
    audio.onerror = () => listener.onEnd();
    return {
      pause: async () => audio.pause(),
      resume: () => audio.play(),
      async seek(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      stop: async () => audio.pause(),
    };
  });
}
