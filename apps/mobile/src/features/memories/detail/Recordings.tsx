import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../../api/types';
import { SectionLabel } from '../../../components';
import { VideoTile, VideoViewer, VoicePlayer } from '../../playback';

/** A still is a paused player that buffers its video, so only the first few tiles get one. */
const MAX_STILL_COUNT = 2;

export function VoiceSection({ recordings }: { recordings: MediaItem[] }): ReactElement {
  const { t } = useTranslation('memories');
  return (
    <>
      <SectionLabel title={t('detail.voice')} />
      {recordings.map(({ id, url, durationSec = 0, waveform }, index) => (
        <VoicePlayer
          key={id}
          uri={url}
          durationSec={durationSec}
          waveform={waveform}
          label={t('detail.recording', { position: index + 1 })}
        />
      ))}
    </>
  );
}

export function VideoSection({ videos }: { videos: MediaItem[] }): ReactElement {
  const { t } = useTranslation('memories');
  // The address is held in state, so a refetch that signs a new one does not restart the video.
  const [playingUri, setPlayingUri] = useState<string | null>(null);
  return (
    <>
      <SectionLabel title={t('detail.videos', { count: videos.length })} />
      <View style={styles.videos}>
        {videos.map(({ id, url, thumbnailUrl, durationSec }, index) => (
          <VideoTile
            key={id}
            label={t('detail.playVideo', { position: index + 1 })}
            thumbnailUri={thumbnailUrl}
            videoUri={index < MAX_STILL_COUNT ? url : undefined}
            durationSec={durationSec}
            onPress={() => setPlayingUri(url)}
            style={[styles.video, videos.length === 1 && styles.onlyVideo]}
          />
        ))}
      </View>
      <VideoViewer uri={playingUri} onClose={() => setPlayingUri(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  videos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  video: { width: '48.8%', aspectRatio: 1.7 },
  onlyVideo: { width: '100%', aspectRatio: 2 },
});
