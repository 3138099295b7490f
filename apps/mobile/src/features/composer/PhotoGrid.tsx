import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '../../components';
import type { DraftMedia } from '../drafts/draft';
import { PhotoViewer } from '../playback';
import { getDisplacement, getDropIndex, type Drag, type Offset } from './photoOrder';
import { PhotoTile } from './PhotoTile';
import { COLUMN_COUNT, gridStyles } from './tiles';
import type { MediaSource } from './useMediaSources';

/** A long press that moves less than this opens the move menu instead of dragging. */
const MIN_DRAG_DISTANCE = 10;

interface PhotoGridProps {
  photos: MediaSource[];
  /** The tile after the photos. */
  children: ReactNode;
  onMove(moved: DraftMedia, target: DraftMedia): void;
  onRemove(media: DraftMedia): void;
}

export function PhotoGrid({ photos, children, onMove, onRemove }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('composer');
  const [cellSize, setCellSize] = useState(1);
  const [drag, setDrag] = useState<Drag>();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [menuIndex, setMenuIndex] = useState<number>();
  const grid = { cellSize, photoCount: photos.length };

  function movePhoto(fromIndex: number, toIndex: number): void {
    const [moved, target] = [photos[fromIndex], photos[toIndex]];
    if (moved && target && moved !== target) {
      onMove(moved.media, target.media);
    }
  }

  function dragPhoto(fromIndex: number, translation: Offset): void {
    const toIndex = getDropIndex(fromIndex, translation, grid);
    setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex, toIndex }));
  }

  function dropPhoto(fromIndex: number, translation: Offset | undefined): void {
    setDrag(undefined);
    if (translation && Math.hypot(translation.x, translation.y) >= MIN_DRAG_DISTANCE) {
      movePhoto(fromIndex, getDropIndex(fromIndex, translation, grid));
    } else if (translation && photos.length > 1) {
      setMenuIndex(fromIndex);
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setCellSize(nativeEvent.layout.width / COLUMN_COUNT)}
      style={gridStyles.grid}
    >
      {photos.map(({ media, uri, thumbnailUri, isMissing }, index) => (
        <PhotoTile
          key={media.id}
          uri={thumbnailUri ?? uri}
          isMissing={isMissing}
          index={index}
          total={photos.length}
          displacement={getDisplacement(index, drag, cellSize)}
          isDragged={drag?.fromIndex === index}
          onOpen={() => setViewedIndex(index)}
          onRemove={() => onRemove(media)}
          onMove={(toIndex) => movePhoto(index, toIndex)}
          onDrag={(translation) => dragPhoto(index, translation)}
          onDrop={(translation) => dropPhoto(index, translation)}
        />
      ))}
      {children}
      <PhotoViewer
        photos={photos.map(({ uri = '' }) => ({ uri }))}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
      {menuIndex !== undefined && (
        <ActionSheet
          visible
          title={t('photo.moveTitle', { position: menuIndex + 1 })}
          actions={[
            {
              label: t('photo.moveFirst'),
              icon: 'play-skip-back-outline',
              disabled: menuIndex === 0,
              onPress: () => movePhoto(menuIndex, 0),
            },
            {
              label: t('photo.moveEarlier'),
              icon: 'arrow-back',
              disabled: menuIndex === 0,
              onPress: () => movePhoto(menuIndex, menuIndex - 1),
            },
            {
              label: t('photo.moveLater'),
              icon: 'arrow-forward',
              disabled: menuIndex === photos.length - 1,
              onPress: () => movePhoto(menuIndex, menuIndex + 1),
            },
          ]}
          onDismiss={() => setMenuIndex(undefined)}
        />
      )}
    </View>
  );
}
