import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftMedia } from '../drafts/draft';
import { VideoTile, VideoViewer } from '../playback';
import { gridStyles, MissingFileCover, RemoveTileButton } from './tiles';
import type { MediaSource } from './useMediaSources';

interface VideoGridProps {
  videos: MediaSource[];
  /** The tile after the videos. */
  children: ReactNode;
  onRemove(media: DraftMedia): void;
}

export function VideoGrid({ videos, children, onRemove }: VideoGridProps): ReactElement {
  const { t } = useTranslation('composer');
  const [playedUri, setPlayedUri] = useState<string | null>(null);

  return (
    <View style={gridStyles.grid}>
      {videos.map(({ media, uri, thumbnailUri, isMissing }, index) => (
        <View key={media.id} style={gridStyles.wideCell}>
          <VideoTile
            label={t('video.open', { position: index + 1 })}
            thumbnailUri={thumbnailUri}
            videoUri={uri}
            durationSec={media.durationSec}
            onPress={() => setPlayedUri(uri ?? null)}
            style={gridStyles.tile}
          />
          {isMissing && <MissingFileCover />}
          <RemoveTileButton
            label={t('video.remove', { position: index + 1 })}
            onPress={() => onRemove(media)}
          />
        </View>
      ))}
      {children}
      <VideoViewer uri={playedUri} onClose={() => setPlayedUri(null)} />
    </View>
  );
}
