import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../../src/services';

export function HtmlVideoPlayer({
  uri,
  mode,
  accessibilityLabel,
  style,
  onError,
}: VideoPlayerProps): ReactElement {
  const isPlayer = mode === 'player';
  return (
    <View style={style}>
      <video
        src={uri}
        aria-label={accessibilityLabel}
        autoPlay={isPlayer}
        controls={isPlayer}
        muted={!isPlayer}
        playsInline
        // A browser reports a codec that it lacks as a picture of size 0, not as an error.
        onLoadedData={({ currentTarget }) => currentTarget.videoWidth === 0 && onError?.()}
        onError={() => onError?.()}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: isPlayer ? 'contain' : 'cover',
        }}
      />
    </View>
  );
}
