import { useNavigation } from '@react-navigation/native';
import { skyColors, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemorySummary } from '../../../api/types';
import { Sky, Text, Touchable } from '../../../components';
import { formatDate, formatTimeUntil } from '../../../i18n/format';
import { formatDeliveryTime, formatRecipient } from '../memoryText';

/** Keeps the text above the bright horizon. */
const HORIZON_HEIGHT = 84;

/** The next memory to be delivered. */
export function HeroCard(props: { memory: MemorySummary; today: string }): ReactElement {
  const { memory, today } = props;
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const overline =
    memory.status === 'delivering'
      ? t('hero.delivering')
      : t('hero.next', { when: formatTimeUntil(memory.localDateTime, today) });
  const date = `${formatDate(memory.localDateTime)}, ${formatDeliveryTime(memory)}`;
  const details = `${formatRecipient(memory)} · ${date}`;

  return (
    <Touchable
      label={[memory.title, details, overline].join(', ')}
      onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })}
    >
      <Sky variant="hero" style={styles.sky}>
        <Text variant="overline" style={styles.overline}>
          {overline}
        </Text>
        <Text variant="headline" numberOfLines={2} style={styles.text}>
          {memory.title}
        </Text>
        <Text variant="caption" numberOfLines={3} style={styles.text}>
          {details}
        </Text>
      </Sky>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sky: { gap: spacing.xs, padding: spacing.lg, paddingBottom: HORIZON_HEIGHT },
  overline: { color: skyColors.textAccent, marginBottom: 2 },
  text: { color: skyColors.text },
});
