import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FAB_SIZE = 58;

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg;

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'add' }: FabProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => onPress()}
      style={[
        styles.fab,
        { backgroundColor: colors.accent, boxShadow: `0 6px 16px ${colors.shadow}` },
      ]}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radii.lg,
  },
});
