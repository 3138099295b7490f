import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LovedOne } from '../../api/types';
import { Avatar, Card, Hint, Icon, Pill, Text } from '../../components';
import { formatNextBirthday, formatReach, formatSummary } from './lovedOneText';
import { canForwardHeld } from './trustedContacts';

interface LovedOneCardProps {
  lovedOne: LovedOne;
  onPress: () => void;
}

export function LovedOneCard({ lovedOne, onPress }: LovedOneCardProps): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const { name, email, noDirectContact, scheduledCount, heldCount } = lovedOne;
  const summary = formatSummary(lovedOne);
  const nextBirthday = formatNextBirthday(lovedOne);
  const reach = formatReach(lovedOne);
  const directIcon = email ? 'mail-outline' : 'chatbubble-outline';
  const scheduled = t('summary.scheduled', { count: scheduledCount });
  const held = canForwardHeld(lovedOne) ? t('summary.held', { count: heldCount }) : undefined;

  return (
    <Card
      label={[name, summary, nextBirthday, reach, scheduled, held].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={name} size={52} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-forward" size={18} color="outline" />
        </View>
        {summary !== '' && (
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        )}
        {nextBirthday && <Hint icon="gift-outline" message={nextBirthday} />}
        <View style={styles.pills}>
          <Pill
            icon="time-outline"
            tone={scheduledCount > 0 ? 'primary' : 'neutral'}
            label={scheduled}
          />
          <Pill
            icon={noDirectContact ? 'people-outline' : directIcon}
            tone="neutral"
            label={reach}
          />
          {held && <Pill icon="gift-outline" tone="accent" label={held} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  name: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
