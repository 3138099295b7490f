import { useNavigation } from '@react-navigation/native';
import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemorySummary } from '../../../api/types';
import { Card, Icon, Text } from '../../../components';

interface FailedBannerProps {
  count: number;
  /** The failed memories that are loaded. */
  memories: MemorySummary[];
  onShowAll(): void;
}

/** Opens the failed memory, or the list of them when there are several. */
export function FailedBanner({ count, memories, onShowAll }: FailedBannerProps): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const onlyMemory = count === 1 ? memories[0] : undefined;
  const title = t('failedBanner.title', { count });
  const message = onlyMemory
    ? t('failedBanner.single', { title: onlyMemory.title, name: onlyMemory.lovedOneName })
    : t('failedBanner.many');
  return (
    <Card
      tone="danger"
      label={`${title}. ${message}`}
      onPress={() =>
        onlyMemory ? navigation.navigate('MemoryDetail', { memoryId: onlyMemory.id }) : onShowAll()
      }
      style={styles.banner}
    >
      <Icon name="alert-circle" size={22} color="danger" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="danger">
          {title}
        </Text>
        <Text variant="caption" color="danger" numberOfLines={3}>
          {message}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="danger" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md - 1,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
