import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services';
import { ViewerError, ViewerFrame } from './ViewerFrame';

interface VideoViewerProps {
  /** Null keeps the viewer closed. */
  uri: string | null;
  onClose(): void;
}

function VideoSurface({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('playback');
  const { audioPlayer, VideoPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    audioPlayer.stop();
  }, [audioPlayer]);

  if (hasFailed) {
    return <ViewerError message={t('videoFailed')} onRetry={() => setHasFailed(false)} />;
  }
  return (
    <VideoPlayer
      uri={uri}
      mode="player"
      accessibilityLabel={t('video')}
      style={styles.player}
      onError={() => setHasFailed(true)}
    />
  );
}

export function VideoViewer({ uri, onClose }: VideoViewerProps): ReactElement | null {
  return uri === null ? null : (
    <ViewerFrame onClose={onClose}>
      <VideoSurface uri={uri} />
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
