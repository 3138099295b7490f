import { durations, mediaColors } from '@yearpost/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ViewerError } from './ViewerFrame';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  width: number;
  height: number;
  /** While zoomed in, a drag pans the photo; otherwise it belongs to the pager. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { uri, label, width, height, isZoomed, onZoomChange } = props;
  const { t } = useTranslation('playback');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1, { duration: durations.normal }));
    }
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale, { duration: durations.normal }));
      scheduleOnRN(onZoomChange, targetScale > 1);
    });
  // An offset is the translation per unit of added scale, so zooming out recenters the photo.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() + changeX / (scale.get() - 1 || 1), -width / 2, width / 2));
      offsetY.set(clamp(offsetY.get() + changeY / (scale.get() - 1 || 1), -height / 2, height / 2));
    });

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: offsetX.get() * (scale.get() - 1) },
        { translateY: offsetY.get() * (scale.get() - 1) },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale],
  );

  if (status === 'failed') {
    return (
      <View style={{ width, height }}>
        <ViewerError message={t('photoFailed')} onRetry={() => setStatus('loading')} />
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View style={[styles.frame, { width, height }]}>
        {status === 'loading' && (
          <ActivityIndicator color={mediaColors.text} style={StyleSheet.absoluteFill} />
        )}
        <Animated.View style={zoomStyle}>
          <Image
            accessible
            accessibilityRole="image"
            accessibilityLabel={label}
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            style={{ width, height }}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
