import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';

import { showToast } from '../../components';
import { startRecording, type ActiveRecording } from '../../media';
import { useServices } from '../../services';
import { filterMedia, sumVoiceDurationSec, type DraftMedia } from '../drafts/draft';
import { useDraftStore } from '../drafts/useDraftStore';
import { appendMedia } from './draftMedia';
import { MAX_MEDIA_COUNTS, MAX_VOICE_DURATION_SEC } from './limits';

const METER_LEVEL_COUNT = 40;

export interface RecordingMeter {
  durationMs: number;
  /** The duration of the draft's other recordings. */
  earlierDurationSec: number;
  /** The latest input levels, from 0 to 1, oldest first. */
  levels: number[];
}

export interface VoiceRecording {
  /** Defined while recording. A separate store, so that only the meter renders on each level. */
  meter: StoreApi<RecordingMeter> | undefined;
  /** Returns false, with a message to the user, when the draft has no room for more voice. */
  checkCapacity(): boolean;
  /** Resolves when the recording has ended and is in the draft. Rejects if the recorder fails. */
  record(): Promise<void>;
  stop(): void;
}

export function useVoiceRecording(draftId: string): VoiceRecording {
  const { t } = useTranslation('composer');
  const services = useServices();
  const store = useDraftStore();
  const [meter, setMeter] = useState<StoreApi<RecordingMeter>>();
  const recordingRef = useRef<Promise<ActiveRecording>>(undefined);
  const getMedia = (): DraftMedia[] => store.getDraft(draftId)?.media ?? [];

  function stop(): void {
    // `record` reports a failure to start.
    recordingRef.current?.then((recording) => recording.stop()).catch(() => undefined);
  }
  useEffect(() => stop, []);

  function checkCapacity(): boolean {
    if (sumVoiceDurationSec(getMedia()) >= MAX_VOICE_DURATION_SEC) {
      showToast({ message: t('voice.limit') });
      return false;
    }
    if (filterMedia(getMedia(), 'voice').length >= MAX_MEDIA_COUNTS.voice) {
      showToast({ message: t('voice.countLimit', { max: MAX_MEDIA_COUNTS.voice }) });
      return false;
    }
    return true;
  }

  async function record(): Promise<void> {
    if (recordingRef.current) {
      return;
    }
    const earlierDurationSec = sumVoiceDurationSec(getMedia());
    const nextMeter = createStore<RecordingMeter>(() => ({
      durationMs: 0,
      earlierDurationSec,
      levels: new Array<number>(METER_LEVEL_COUNT).fill(0),
    }));
    // The microphone would record a playback.
    services.audioPlayer.stop();
    recordingRef.current = startRecording(services, {
      directory: store.getDirectory(draftId),
      maxDurationSec: MAX_VOICE_DURATION_SEC - earlierDurationSec,
      onProgress: ({ durationMs, level }) =>
        nextMeter.setState(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] })),
    });

    try {
      const recording = await recordingRef.current;
      setMeter(nextMeter);
      const { media, stopReason } = await recording.result;
      await appendMedia(store, draftId, media);
      showToast({ message: t(`voice.stopped.${stopReason}`) });
    } finally {
      recordingRef.current = undefined;
      setMeter(undefined);
    }
  }

  return { meter, checkCapacity, record, stop };
}
