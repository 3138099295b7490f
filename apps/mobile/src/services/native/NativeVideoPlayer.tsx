import type { ReactElement } from 'react';
import Video, { ViewType } from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

/** By default each paused player on Android buffers up to 50 s of video on the Java heap. */
const STILL_BUFFER_CONFIG = {
  minBufferMs: 500,
  maxBufferMs: 500,
  bufferForPlaybackMs: 100,
  bufferForPlaybackAfterRebufferMs: 100,
};

export function NativeVideoPlayer({
  uri,
  mode,
  accessibilityLabel,
  style,
  onError,
}: VideoPlayerProps): ReactElement {
  const isPlayer = mode === 'player';
  return (
    <Video
      source={{ uri, bufferConfig: isPlayer ? undefined : STILL_BUFFER_CONFIG }}
      accessibilityLabel={accessibilityLabel}
      style={style}
      controls={isPlayer}
      paused={!isPlayer}
      muted={!isPlayer}
      resizeMode={isPlayer ? 'contain' : 'cover'}
      ignoreSilentSwitch={isPlayer ? 'ignore' : 'inherit'}
      // A still must not take the audio focus from another app.
      disableFocus={!isPlayer}
      // On iOS a mounted player otherwise resets the session to playback, which ends a recording.
      disableAudioSessionManagement={!isPlayer}
      // Android's default SurfaceView ignores the rounded corners of a tile.
      viewType={isPlayer ? ViewType.SURFACE : ViewType.TEXTURE}
      onError={() => onError?.()}
    />
  );
}
