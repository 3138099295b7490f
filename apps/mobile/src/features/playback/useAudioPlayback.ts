import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices, useWakeLock, type Playback } from '../../services';

type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

interface AudioPlayback {
  status: PlaybackStatus;
  positionMs: number;
  toggle(): Promise<void>;
  /** Starts the playback first if it has not started. */
  seek(positionMs: number): Promise<void>;
}

/** Controls the playback of one recording, and stops it when its screen is covered or closed. */
export function useAudioPlayback(uri: string | undefined): AudioPlayback {
  const { audioPlayer } = useServices();
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const [positionMs, setPositionMs] = useState(0);
  /** Resolves to null when loading failed. */
  const playbackRef = useRef<Promise<Playback | null> | null>(null);
  useWakeLock(status === 'playing');

  useFocusEffect(
    useCallback(() => () => void playbackRef.current?.then((playback) => playback?.stop()), []),
  );

  function reset(nextStatus: PlaybackStatus): void {
    playbackRef.current = null;
    setStatus(nextStatus);
    setPositionMs(0);
  }

  async function load(source: string): Promise<Playback | null> {
    setStatus('loading');
    try {
      const playback = await audioPlayer.play(source, {
        onProgress: setPositionMs,
        onEnd: () => reset('idle'),
      });
      setStatus((current) => (current === 'loading' ? 'playing' : current));
      return playback;
    } catch {
      reset('failed');
      return null;
    }
  }

  async function getPlayback(): Promise<Playback | null> {
    if (uri !== undefined) {
      playbackRef.current ??= load(uri);
    }
    return playbackRef.current;
  }

  async function toggle(): Promise<void> {
    const playback = await getPlayback();
    if (status === 'playing') {
      setStatus('paused');
      await playback?.pause();
    } else if (status === 'paused') {
      setStatus('playing');
      await playback?.resume();
    }
  }

  async function seek(targetMs: number): Promise<void> {
    const playback = await getPlayback();
    if (playback) {
      setPositionMs(targetMs);
      await playback.seek(targetMs);
    }
  }

  return { status, positionMs, toggle, seek };
}
