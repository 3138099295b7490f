import { radii } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Sky, Touchable } from '../../components';
import { formatDuration } from '../../i18n/format';
import { useServices } from '../../services';
import { MediaBadge } from './MediaBadge';

interface VideoTileProps {
  label: string;
  thumbnailUri?: string;
  /** Its first frame replaces a missing thumbnail. Without either, the tile shows the sky. */
  videoUri?: string;
  durationSec?: number;
  onPress(): void;
  /** Sets the tile's size. */
  style?: StyleProp<ViewStyle>;
}

export function VideoTile(props: VideoTileProps): ReactElement {
  const { label, thumbnailUri, videoUri, durationSec, onPress, style } = props;
  const { t } = useTranslation('playback');
  const { VideoPlayer } = useServices();
  return (
    <Touchable role="button" label={label} onPress={onPress} style={[styles.tile, style]}>
      <Sky variant="plain" style={StyleSheet.absoluteFill} />
      {thumbnailUri !== undefined && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: thumbnailUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnailUri === undefined && videoUri !== undefined && (
        <View aria-hidden style={styles.still}>
          <VideoPlayer
            uri={videoUri}
            mode="still"
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <MediaBadge icon="play" label={durationSec ? formatDuration(durationSec) : t('video')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  still: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { borderRadius: radii.md, overflow: 'hidden' },
});
