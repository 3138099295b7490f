import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../videoPlayer';

const NativeVideoPlayer = lazy(async () => ({
  default: (await import('./NativeVideoPlayer')).NativeVideoPlayer,
}));

/** Loads the video library when the first video is shown. */
export function LazyVideoPlayer(props: VideoPlayerProps): ReactElement {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <NativeVideoPlayer {...props} />
    </Suspense>
  );
}
