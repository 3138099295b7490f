import { radii } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../../api/types';
import { Icon, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { MediaBadge, PhotoViewer } from '../../playback';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 6;

/** One large photo and up to two small ones. A press opens all of them full screen. */
export function PhotoCollage({ photos }: { photos: MediaItem[] }): ReactElement {
  const { t } = useTranslation('memories');
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const hiddenCount = photos.length - MAX_TILE_COUNT;

  const [firstTile, ...otherTiles] = photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
    <Touchable
      role="button"
      key={photo.id}
      label={t('detail.openPhoto', { position: index + 1, total: photos.length })}
      onPress={() => setOpenIndex(index)}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="image-outline" size={24} color="outline" />
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: photo.thumbnailUrl ?? photo.url }}
        style={StyleSheet.absoluteFill}
      />
      {index === MAX_TILE_COUNT - 1 && hiddenCount > 0 && <MediaBadge label={`+${hiddenCount}`} />}
    </Touchable>
  ));

  return (
    <View style={styles.collage}>
      <View style={otherTiles.length > 1 ? styles.wideColumn : styles.column}>{firstTile}</View>
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
      <PhotoViewer
        photos={photos.map(({ url }) => ({ uri: url }))}
        initialIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexDirection: 'row', gap: TILE_GAP, aspectRatio: 1.8 },
  column: { flex: 1, gap: TILE_GAP },
  wideColumn: { flex: 2 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
