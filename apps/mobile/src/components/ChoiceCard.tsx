import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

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
  return (
    <Card
      selected={isSelected}
      label={[title, value, detail].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={styles.card}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && <Text variant="heading">{value}</Text>}
        </View>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
