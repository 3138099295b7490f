import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerUrl } from '../api/http';
import { Header, Icon, IconWell, Row, RowGroup, Screen, Text } from '../components';
import { openUrl } from '../navigation/openUrl';

const TOPICS = [
  { name: 'encrypted', icon: 'lock-closed-outline' },
  { name: 'keys', icon: 'key-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'contacts', icon: 'people-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
] as const;

const PAGES = [
  { name: 'policy', path: '/privacy' },
  { name: 'terms', path: '/terms' },
] as const;

export function SettingsPrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('privacy.title')} />} contentStyle={styles.content}>
      <Text role="heading" variant="headline">
        {t('privacy.heading')}
      </Text>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <IconWell icon={icon} />
          <View style={styles.topicText}>
            <Text role="heading" variant="bodyStrong">
              {t(`privacy.${name}.title`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`privacy.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <RowGroup>
        {PAGES.map(({ name, path }) => (
          <Row
            key={name}
            role="link"
            title={t(`privacy.${name}`)}
            trailing={<Icon name="open-outline" size={18} color="outline" />}
            onPress={() => openUrl(getServerUrl(path))}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.md },
  topicText: { flex: 1, gap: 2 },
});
