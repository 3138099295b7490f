import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/errors';
import { getErrorText } from '../../api/errorText';
import type { CodeSent } from '../../api/types';
import { Button, CODE_LENGTH, CodeField, Header, Screen, showToast, Text } from '../../components';
import { AuthHeading } from '../auth/AuthHeading';
import { ResendButton } from '../auth/ResendButton';
import { useCountdown } from '../auth/useCountdown';

interface CodeStepProps {
  title: string;
  email: string;
  resendAfterSec: number;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(code: string): Promise<unknown>;
  onResend(): Promise<CodeSent>;
  onBack(): void;
  children?: ReactNode;
}

/** The screen that confirms a change to the account with an emailed code. */
export function CodeStep(props: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const { remainingSec, restart } = useCountdown(props.resendAfterSec);
  const confirmation = useMutation({
    mutationFn: () => props.onConfirm(code),
    onError: (error) => {
      if (isApiError(error, 'code_wrong', 'code_expired', 'too_many_attempts')) {
        setCode('');
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => props.onResend(),
    onSuccess: ({ resendAfterSec }) => {
      restart(resendAfterSec);
      changeCode('');
      showToast({ message: t('code.resent') });
    },
  });
  const error = resend.error ?? confirmation.error;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    [confirmation, resend].filter(({ isError }) => isError).forEach(({ reset }) => reset());
  }

  return (
    <Screen
      header={<Header title={props.title} onBack={props.onBack} />}
      footer={
        <Button
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          disabled={code.length < CODE_LENGTH}
          loading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      }
    >
      <AuthHeading icon="mail-unread-outline" title={t('code.title')}>
        {t('code.sentTo')} <Text variant="bodyStrong">{props.email}</Text>
      </AuthHeading>
      <CodeField
        value={code}
        onChange={changeCode}
        error={error ? getErrorText(error) : undefined}
      />
      {props.children}
      <ResendButton
        remainingSec={remainingSec}
        isPrimary={isApiError(confirmation.error, 'code_expired', 'too_many_attempts')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
