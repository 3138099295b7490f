import { spacing } from '@yearpost/theme';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components';
import { ViewerFrame } from './ViewerFrame';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Photo {
  uri: string;
}

interface PhotoViewerProps {
  photos: Photo[];
  /** The photo to open at; null keeps the viewer closed. */
  initialIndex: number | null;
  onClose(): void;
}

function PhotoPager(props: PhotoViewerProps & { initialIndex: number }): ReactElement {
  const { photos, initialIndex, onClose } = props;
  const { t } = useTranslation('playback');
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [height, setHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const total = photos.length;

  function showPhoto(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
    setCurrentIndex(index);
    setZoomedIndex(null);
  }

  return (
    <ViewerFrame caption={t('position', { position: currentIndex + 1, total })} onClose={onClose}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={photos}
        scrollEnabled={zoomedIndex !== currentIndex}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        keyExtractor={(_photo, index) => String(index)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            uri={item.uri}
            label={t('photo', { position: index + 1, total })}
            width={width}
            height={height}
            isZoomed={zoomedIndex === index}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
          />
        )}
        style={styles.pager}
      />
      {total > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('previousPhoto')}
            onPress={() => showPhoto((currentIndex + total - 1) % total)}
          />
          <IconButton
            icon="chevron-forward"
            variant="overlay"
            label={t('nextPhoto')}
            onPress={() => showPhoto((currentIndex + 1) % total)}
          />
        </View>
      )}
    </ViewerFrame>
  );
}

/** Shows photos full screen, with swiping, pinch and double-tap zoom. */
export function PhotoViewer({ initialIndex, ...props }: PhotoViewerProps): ReactElement | null {
  return initialIndex === null ? null : <PhotoPager initialIndex={initialIndex} {...props} />;
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.md,
  },
});
