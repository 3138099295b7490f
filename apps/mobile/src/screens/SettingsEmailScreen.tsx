import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestEmailChange, useUser, useVerifyEmailChange } from '../api/account';
import { getFormErrorText } from '../api/errorText';
import {
  Button,
  DiscardDialog,
  EMAIL_INPUT_PROPS,
  FormTextField,
  Header,
  Screen,
  showToast,
  Text,
} from '../components';
import { CodeStep } from '../features/settings/CodeStep';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { emailSchema } from '../validation/email';

export function SettingsEmailScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const currentEmail = useUser().data?.email ?? '';
  const codeRequest = useRequestEmailChange();
  const verification = useVerifyEmailChange();
  const [sentCode, setSentCode] = useState<{ email: string; resendAfterSec: number }>();
  const newEmailSchema = emailSchema.refine((email) => email !== currentEmail, t('email.same'));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: newEmailSchema })),
    defaultValues: { email: '' },
  });
  const { dialogProps, goBackUnguarded } = useUnsavedChangesGuard(formState.isDirty);
  const submit = handleSubmit(({ email }) =>
    codeRequest.mutate(
      { email },
      {
        onSuccess: ({ resendAfterSec }) => setSentCode({ email, resendAfterSec }),
        onError: (error) => setError('email', { message: getFormErrorText(error) }),
      },
    ),
  );

  async function changeEmail(email: string, code: string): Promise<void> {
    const user = await verification.mutateAsync({ email, code });
    showToast({ message: t('email.saved', { email: user.email }) });
    goBackUnguarded();
  }

  if (sentCode) {
    return (
      <CodeStep
        {...sentCode}
        title={t('email.title')}
        confirmLabel={t('email.confirm')}
        onConfirm={(code) => changeEmail(sentCode.email, code)}
        onResend={() => codeRequest.mutateAsync({ email: sentCode.email })}
        onBack={() => setSentCode(undefined)}
      >
        <DiscardDialog {...dialogProps} />
      </CodeStep>
    );
  }
  return (
    <Screen
      header={<Header title={t('email.title')} />}
      footer={
        <Button label={t('email.request')} loading={codeRequest.isPending} onPress={submit} />
      }
    >
      <Text color="textMuted">{t('email.current', { email: currentEmail })}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email.field')}
        hint={t('email.hint')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
