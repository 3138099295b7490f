import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Credits } from '../api/types';
import { Header, Screen, showToast, Text } from '../components';
import { StoreContent } from '../features/store/StoreContent';
import type { ScreenProps } from '../navigation/routes';

export function StoreModalScreen({ navigation, route }: ScreenProps<'StoreModal'>): ReactElement {
  const { t } = useTranslation('store');
  const { missingKind } = route.params;

  function closeIfCovered({ short, long }: Credits): boolean {
    const isCovered = long > 0 || (missingKind === 'short' && short > 0);
    if (isCovered) {
      showToast({ message: t('creditsAdded') });
      navigation.goBack();
    }
    return isCovered;
  }

  return (
    <Screen header={<Header title={t('title')} leading="close" />}>
      <Text role="heading" variant="title">
        {t(`missing.${missingKind}.title`)}
      </Text>
      <Text color="textMuted" style={styles.message}>
        {t(`missing.${missingKind}.message`)}
      </Text>
      <StoreContent onGranted={closeIfCovered} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
