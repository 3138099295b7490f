import { spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Sky } from './Sky';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the arched sky. */
  icon?: IconName;
  tone?: Tone;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.state}>
      {icon ? (
        <IconWell icon={icon} tone={tone} size={76} />
      ) : (
        <Sky variant="arch" style={isNarrow && styles.smallArch} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  smallArch: { width: 120, height: 120 },
  text: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
