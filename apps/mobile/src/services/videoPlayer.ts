import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  /** `player` starts at once, with the system controls. `still` fills its box with the first frame. */
  mode: 'player' | 'still';
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onError?(): void;
}

export type VideoPlayer = ComponentType<VideoPlayerProps>;
