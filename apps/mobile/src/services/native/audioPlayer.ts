import { createSound } from 'react-native-nitro-sound';

import { createExclusivePlayer, type AudioPlayer } from '../audioPlayer';

const PROGRESS_INTERVAL_SEC = 0.1;

export function createNativeAudioPlayer(): AudioPlayer {
  return createExclusivePlayer(async (uri, listener) => {
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    // On iOS the progress timer ends at once unless a listener exists before the start.
    sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
    sound.addPlaybackEndListener(() => listener.onEnd());
    const stop = async (): Promise<void> => {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    };
    try {
      await sound.startPlayer(uri);
    } catch (error) {
      await stop();
      throw error;
    }
    return {
      pause: async () => void (await sound.pausePlayer()),
      resume: async () => void (await sound.resumePlayer()),
      seek: async (positionMs) => void (await sound.seekToPlayer(positionMs)),
      stop,
    };
  });
}
