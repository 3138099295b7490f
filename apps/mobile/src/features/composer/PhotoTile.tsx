import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon, Touchable } from '../../components';
import { useTheme } from '../../theme';
import type { Offset } from './photoOrder';
import { gridStyles, MissingFileCover, RemoveTileButton } from './tiles';

const DRAG_DELAY_MS = 300;
const LIFTED_SCALE = 1.08;

interface PhotoTileProps {
  uri: string | undefined;
  isMissing: boolean;
  index: number;
  total: number;
  /** How far the tile makes way for a dragged one, in points. */
  displacement: Offset;
  isDragged: boolean;
  onOpen(): void;
  onRemove(): void;
  onMove(toIndex: number): void;
  onDrag(translation: Offset): void;
  /** `translation` is undefined when the system cancelled the drag. */
  onDrop(translation: Offset | undefined): void;
}

/** A photo that opens on a tap and is dragged after a long press. */
export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { uri, index, total, displacement, isDragged } = props;
  const { t } = useTranslation('composer');
  const { colors } = useTheme();
  const translation = useSharedValue<Offset>({ x: 0, y: 0 });
  const latestProps = useRef(props);
  latestProps.current = props;

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(DRAG_DELAY_MS)
        .onStart(() => latestProps.current.onDrag({ x: 0, y: 0 }))
        .onUpdate(({ translationX: x, translationY: y }) => {
          translation.set({ x, y });
          latestProps.current.onDrag({ x, y });
        })
        .onEnd(({ translationX: x, translationY: y }, isSuccess) => {
          translation.set({ x: 0, y: 0 });
          latestProps.current.onDrop(isSuccess ? { x, y } : undefined);
        }),
    [translation],
  );

  const position = useAnimatedStyle(() => {
    const { x, y } = isDragged ? translation.get() : displacement;
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: isDragged ? LIFTED_SCALE : 1 }],
    };
  }, [displacement, isDragged, translation]);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View style={[gridStyles.cell, isDragged && styles.dragged, position]}>
        <Touchable
          label={t('photo.open', { position: index + 1, total })}
          accessibilityActions={[
            { name: 'moveEarlier', label: t('photo.moveEarlier') },
            { name: 'moveLater', label: t('photo.moveLater') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            props.onMove(nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1)
          }
          onPress={props.onOpen}
          // The gesture handles a long press; this keeps its release from counting as a tap.
          onLongPress={() => undefined}
          delayLongPress={DRAG_DELAY_MS}
          style={[gridStyles.tile, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon name="image-outline" color="outline" />
          {uri !== undefined && (
            <Image accessibilityIgnoresInvertColors source={{ uri }} style={styles.image} />
          )}
        </Touchable>
        {props.isMissing && <MissingFileCover />}
        <RemoveTileButton
          label={t('photo.remove', { position: index + 1 })}
          onPress={props.onRemove}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1 },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
