import { mediaColors, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '../../components';

/** A label in the lower corner of a photo or video tile. */
export function MediaBadge({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} style={styles.label} />}
      <Text variant="badge" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.overlay,
  },
  label: { color: mediaColors.text },
});
