import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCredits } from '../../../api/credits';
import { Chip, EmptyState } from '../../../components';
import type { HomeTab } from './useHomeList';

const OCCASIONS = [
  { occasion: 'next_birthday', icon: 'gift-outline' },
  { occasion: 'next_year', icon: 'calendar-outline' },
  { occasion: 'eighteenth_birthday', icon: 'school-outline' },
] as const;

export function EmptyTab(props: { tab: HomeTab; hasSentMemories: boolean }): ReactElement {
  const { tab, hasSentMemories } = props;
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const { data: credits } = useCredits();
  if (tab !== 'scheduled') {
    return (
      <EmptyState
        icon={tab === 'drafts' ? 'create-outline' : 'mail-open-outline'}
        title={t(`empty.${tab}`)}
        message={t(`empty.${tab}Message`)}
      />
    );
  }
  const count = credits ? credits.short + credits.long : 0;
  const firstMessage = count > 0 ? t('empty.firstMessage', { count }) : undefined;
  return (
    <EmptyState
      title={t(hasSentMemories ? 'empty.scheduled' : 'empty.first')}
      message={hasSentMemories ? t('empty.scheduledMessage') : firstMessage}
    >
      <View style={styles.occasions}>
        {OCCASIONS.map(({ occasion, icon }) => (
          <Chip
            key={occasion}
            icon={icon}
            label={t(`occasions.${occasion}`)}
            onPress={() => navigation.navigate('Composer', { occasion })}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  occasions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
