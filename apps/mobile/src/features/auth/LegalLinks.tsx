import { MIN_TOUCH_TARGET, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { getServerUrl } from '../../api/http';
import { showToast, Text, Touchable } from '../../components';

const PAGES = ['terms', 'privacy'] as const;

function openPage(page: string): void {
  Linking.openURL(getServerUrl(`/${page}`)).catch((error: unknown) =>
    showToast({ message: getErrorText(error) }),
  );
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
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
