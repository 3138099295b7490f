import { radii } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Sky, Touchable } from '../../components';
import { formatDuration } from '../../i18n/format';
import { MediaBadge } from './MediaBadge';

interface VideoTileProps {
  label: string;
  /** Without one the tile shows the dawn illustration. */
  thumbnailUri?: string;
  durationSec?: number;
  onPress(): void;
  /** Sets the tile's size. */
  style?: StyleProp<ViewStyle>;
}

export function VideoTile(props: VideoTileProps): ReactElement {
  const { label, thumbnailUri, durationSec, onPress, style } = props;
  const { t } = useTranslation('playback');
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, style]}>
      <Sky variant="plain" style={StyleSheet.absoluteFill} />
      {thumbnailUri !== undefined && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: thumbnailUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <MediaBadge icon="play" label={durationSec ? formatDuration(durationSec) : t('video')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, overflow: 'hidden' },
});
