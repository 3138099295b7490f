import { useNavigation } from '@react-navigation/native';
import { skyColors, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MemorySummary } from '../../../api/types';
import { Sky, Text, Touchable } from '../../../components';
import { formatDate, formatTimeUntil } from '../../../i18n/format';
import { formatDeliveryTime, formatRecipient } from '../memoryText';

/** Keeps the text above the bright horizon, which rises as the card grows. */
const HORIZON_HEIGHT = 84;

/** The next memory to be delivered. */
export function HeroCard(props: { memory: MemorySummary; today: string }): ReactElement {
  const { memory, today } = props;
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const overline =
    memory.status === 'delivering'
      ? t('hero.delivering')
      : t('hero.next', { when: formatTimeUntil(memory.localDateTime, today) });
  const date = `${formatDate(memory.localDateTime)}, ${formatDeliveryTime(memory)}`;
  const recipient = formatRecipient(memory);

  return (
    <Touchable
      role="button"
      label={[memory.title, recipient, date, overline].join(', ')}
      onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })}
    >
      <Sky variant="hero" style={[styles.sky, { paddingBottom: HORIZON_HEIGHT * fontScale }]}>
        <Text variant="overline" style={styles.overline}>
          {overline}
        </Text>
        <Text variant="headline" numberOfLines={2} style={styles.text}>
          {memory.title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" numberOfLines={1} style={[styles.text, styles.recipient]}>
            {recipient} ·
          </Text>
          <Text variant="caption" style={styles.text}>
            {date}
          </Text>
        </View>
      </Sky>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sky: { gap: spacing.xs, padding: spacing.lg },
  overline: { color: skyColors.textAccent, marginBottom: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  recipient: { maxWidth: '100%' },
  text: { color: skyColors.text },
});
