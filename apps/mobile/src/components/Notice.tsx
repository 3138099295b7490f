import { MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  accent: 'bulb-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { background } = useToneColors(tone);
  const color = TONES[tone].foreground;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={15} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md + 2, borderRadius: radii.md },
  content: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
