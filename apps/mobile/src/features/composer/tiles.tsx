import { mediaColors, MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../components';
import { useTheme, useToneColors } from '../../theme';

export const COLUMN_COUNT = 4;

interface TileButtonProps {
  label: string;
  onPress(): void;
}

export function AddTile({ label, onPress }: TileButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={gridStyles.cell}>
      <Touchable
        role="button"
        label={label}
        onPress={onPress}
        style={[gridStyles.tile, styles.add, { borderColor: colors.outline }]}
      >
        <Icon name="add" size={24} color="primary" />
      </Touchable>
    </View>
  );
}

/** Holds the position of the file that is being imported. */
export function ImportingTile(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={gridStyles.cell}>
      <View style={[gridStyles.tile, { backgroundColor: colors.surfaceMuted }]}>
        <ActivityIndicator color={colors.primary} />
      </View>
    </View>
  );
}

/** Covers the tile of an item whose file is gone. */
export function MissingFileCover(): ReactElement {
  const { t } = useTranslation('composer');
  const { background } = useToneColors('danger');
  return (
    <View
      accessible
      role="img"
      aria-label={t('media.missing')}
      style={[gridStyles.tile, styles.cover, { backgroundColor: background }]}
    >
      <Icon name="alert-circle-outline" size={24} color="danger" />
    </View>
  );
}

/** Sits in a cell's corner. Its touch target extends outwards, to leave the tile's center free. */
export function RemoveTileButton({ label, onPress }: TileButtonProps): ReactElement {
  return (
    <Touchable role="button" label={label} onPress={onPress} style={styles.remove}>
      <View style={styles.removeCircle}>
        <Icon name="close" size={15} style={styles.removeIcon} />
      </View>
    </Touchable>
  );
}

export const gridStyles = StyleSheet.create({
  section: { gap: spacing.md },
  hints: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: `${200 / COLUMN_COUNT}%`, aspectRatio: 2, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});

const styles = StyleSheet.create({
  add: { borderWidth: 1, borderStyle: 'dashed' },
  cover: { position: 'absolute', inset: spacing.xs },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    justifyContent: 'flex-end',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 5,
  },
  removeCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.overlay,
  },
  removeIcon: { color: mediaColors.text },
});
