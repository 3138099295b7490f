import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  /** Shown opposite the title, such as a price. */
  value?: string;
  detail: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One option of a radio group. */
export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { title, value, detail, isSelected, onSelect } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, value, detail].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[
        styles.card,
        isSelected
          ? [styles.selected, { borderColor: colors.primary, backgroundColor: colors.primaryContainer }]
          : { borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="heading">{title}</Text>
          {value !== undefined && <Text variant="heading">{value}</Text>}
        </View>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  selected: { borderWidth: 2, padding: PADDING - 1 },
  content: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
