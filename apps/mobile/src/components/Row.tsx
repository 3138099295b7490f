import { spacing } from '@yearpost/theme';
import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  value?: string;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  destructive = false,
  ...touchableProps
}: RowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon ? <IconWell icon={icon} tone={destructive ? 'danger' : tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="outline" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const ROW_PADDING = spacing.md + 2;

const styles = StyleSheet.create({
  group: { padding: 0 },
  divider: { height: 1, marginHorizontal: ROW_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
