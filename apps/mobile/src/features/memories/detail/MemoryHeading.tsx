import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemorySummary } from '../../../api/types';
import { DateStamp, StatusPill, Text } from '../../../components';
import { formatDeliveryTime, formatRecipient } from '../memoryText';

export function MemoryHeading({ memory }: { memory: MemorySummary }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {memory.title}
        </Text>
        <View style={styles.details}>
          <StatusPill status={memory.status} />
          <Text variant="caption" color="textMuted" style={styles.recipient}>
            {formatRecipient(memory)} · {formatDeliveryTime(memory)}
          </Text>
        </View>
      </View>
      <DateStamp localDateTime={memory.localDateTime} range={memory.creditKind} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.xs },
  text: { flex: 1, gap: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  recipient: { flexShrink: 1 },
});
