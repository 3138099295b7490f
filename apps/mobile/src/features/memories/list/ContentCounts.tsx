import { spacing } from '@yearpost/theme';
import i18next from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '../../../components';
import { formatDuration } from '../../../i18n/format';

interface Counts {
  photoCount: number;
  videoCount: number;
  voiceDurationSec: number;
  replyCount?: number;
}

interface CountItem {
  icon: IconName;
  amount: number;
  text: string;
  label: string;
}

function createCountItem(
  icon: IconName,
  kind: 'photos' | 'videos' | 'replies',
  count: number,
): CountItem {
  const label = i18next.t(`memories:counts.${kind}`, { count });
  return { icon, amount: count, text: String(count), label };
}

export function listCountItems(counts: Counts): CountItem[] {
  const duration = formatDuration(counts.voiceDurationSec);
  const items: CountItem[] = [
    createCountItem('image-outline', 'photos', counts.photoCount),
    {
      icon: 'mic-outline',
      amount: counts.voiceDurationSec,
      text: duration,
      label: i18next.t('memories:counts.voice', { duration }),
    },
    createCountItem('videocam-outline', 'videos', counts.videoCount),
    createCountItem('chatbubble-outline', 'replies', counts.replyCount ?? 0),
  ];
  return items.filter(({ amount }) => amount > 0);
}

/** A row's last line: its status, then what the memory holds. */
export function ContentCounts(props: { status: ReactNode; counts: Counts }): ReactElement {
  return (
    <View style={styles.line}>
      {props.status}
      {listCountItems(props.counts).map(({ icon, text }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size={15} color="textMuted" />
          <Text variant="footnote" color="textMuted">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
