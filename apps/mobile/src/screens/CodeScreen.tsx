import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode, useVerifySignInCode } from '../api/auth';
import { isApiError, isTransientError } from '../api/errors';
import { getErrorText } from '../api/errorText';
import {
  Button,
  CODE_LENGTH,
  CodeField,
  Header,
  Hint,
  Screen,
  showToast,
  Text,
} from '../components';
import { AuthHeading } from '../features/auth/AuthHeading';
import { ResendButton } from '../features/auth/ResendButton';
import { useCountdown } from '../features/auth/useCountdown';
import { getDeviceTimeZone } from '../i18n/format';
import type { ScreenProps } from '../navigation/routes';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactElement {
  const { email, resendAfterSec } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode();
  const resend = useRequestSignInCode();
  const { remainingSec, restart } = useCountdown(resendAfterSec);
  const needsNewCode = isApiError(verification.error, 'code_expired', 'too_many_attempts');
  const error = resend.error ?? verification.error;

  function verifyCode(completeCode: string): void {
    verification.mutate(
      { email, code: completeCode, timeZone: getDeviceTimeZone() },
      // A code that the server never checked stays in the field for the retry.
      { onError: (failure) => !isTransientError(failure) && setCode('') },
    );
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    resend.reset();
    if (!needsNewCode) verification.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode(): void {
    resend.mutate(
      { email },
      {
        onSuccess: (response) => {
          restart(response.resendAfterSec);
          setCode('');
          verification.reset();
          showToast({ message: t('code.resent') });
        },
      },
    );
  }

  return (
    <Screen header={<Header />}>
      <AuthHeading icon="mail-unread-outline" title={t('code.title')}>
        {t('code.sentTo')} <Text variant="bodyStrong">{email}</Text>
      </AuthHeading>
      <CodeField
        value={code}
        onChange={changeCode}
        error={error ? getErrorText(error) : undefined}
      />
      {!error && (
        <Hint
          icon={verification.isPending ? 'hourglass-outline' : 'time-outline'}
          message={verification.isPending ? t('code.checking') : t('code.help')}
        />
      )}
      {isTransientError(verification.error) && (
        <Button label={t('common:retry')} onPress={() => verifyCode(code)} />
      )}
      <ResendButton
        remainingSec={remainingSec}
        isPrimary={needsNewCode}
        loading={resend.isPending}
        onPress={resendCode}
      />
      <Button label={t('code.changeEmail')} variant="text" onPress={navigation.goBack} />
    </Screen>
  );
}
