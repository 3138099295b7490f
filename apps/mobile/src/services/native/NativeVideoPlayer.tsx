import type { ReactElement } from 'react';
import Video, { ViewType } from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

export function NativeVideoPlayer({
  uri,
  mode,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: VideoPlayerProps): ReactElement {
  const isPlayer = mode === 'player';
  return (
    <Video
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={style}
      controls={isPlayer}
      paused={!isPlayer}
      muted={!isPlayer}
      resizeMode={isPlayer ? 'contain' : 'cover'}
      ignoreSilentSwitch={isPlayer ? 'ignore' : 'inherit'}
      // A still must not take the audio focus from another app.
      disableFocus={!isPlayer}
      // Android's default SurfaceView ignores the rounded corners of a tile.
      viewType={isPlayer ? ViewType.SURFACE : ViewType.TEXTURE}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
    />
  );
}
