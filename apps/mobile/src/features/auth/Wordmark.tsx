import { fonts, skyColors } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components';

/** The app's name, for drawing over the sky. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text allowFontScaling={false} align="center" style={styles.wordmark}>
      {t('appName')}
    </Text>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontFamily: fonts.serifItalic, fontSize: 42, lineHeight: 54, color: skyColors.text },
});
