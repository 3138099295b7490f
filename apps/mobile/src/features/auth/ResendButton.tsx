import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { formatDuration } from '../../i18n/format';

interface ResendButtonProps {
  remainingSec: number;
  /** True when a new code is the only way forward. */
  isPrimary: boolean;
  loading: boolean;
  onPress: () => void;
}

/** Shows the countdown until `remainingSec` is 0, then the button. */
export function ResendButton({
  remainingSec,
  isPrimary,
  ...buttonProps
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  if (remainingSec === 0) {
    return (
      <Button label={t('code.resend')} variant={isPrimary ? 'primary' : 'tonal'} {...buttonProps} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="label" color="textMuted" align="center" style={styles.text}>
        {t('code.resendIn', { time: formatDuration(remainingSec) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: 52 },
  text: { fontVariant: ['tabular-nums'] },
});
