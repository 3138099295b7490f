import { MIN_TOUCH_TARGET, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerUrl } from '../../api/http';
import { Text, Touchable } from '../../components';
import { openUrl } from '../../navigation/openUrl';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openUrl(getServerUrl(`/${page}`))}
          style={styles.link}
        >
          <Text variant="footnote" color="textMuted" style={styles.label}>
            {t(`welcome.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
