import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemorySummary } from '../../../api/types';
import { Card, DateStamp, StatusPill, Text } from '../../../components';
import { formatDate } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import { formatDeliveryTime, formatRecipient } from '../memoryText';
import { ContentCounts, listCountItems } from './ContentCounts';

export const MemoryCard = memo(function MemoryCard(props: { memory: MemorySummary }): ReactElement {
  const { memory } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const recipient = formatRecipient(memory);
  const time = formatDeliveryTime(memory);
  const label = [
    memory.title,
    recipient,
    formatDate(memory.localDateTime, 'long'),
    time,
    t(`status.${memory.status}`),
    ...listCountItems(memory).map((item) => item.label),
  ].join(', ');

  return (
    <Card
      label={label}
      onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })}
      style={[styles.card, memory.status === 'failed' && { borderColor: colors.danger }]}
    >
      <DateStamp localDateTime={memory.localDateTime} range={memory.creditKind} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {memory.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {recipient} · {time}
        </Text>
        <ContentCounts status={<StatusPill status={memory.status} />} counts={memory} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
