import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Screen, Sky } from '../../components';
import { useTheme } from '../../theme';

/** Shown while the account loads for the first time on this device. */
export function LaunchView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen scroll={false} contentStyle={styles.content}>
      <Sky variant="arch" />
      <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
