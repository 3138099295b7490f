import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetPassword, useUser } from '../api/account';
import { getFormErrorText } from '../api/errorText';
import {
  Button,
  DiscardDialog,
  Header,
  Hint,
  PasswordField,
  Screen,
  showToast,
  Text,
} from '../components';
import { passwordSchema } from '../features/settings/passwordSchema';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';

const formSchema = z.object({ password: passwordSchema });

export function SettingsPasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: user } = useUser();
  const setPassword = useSetPassword();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const { dialogProps, goBackUnguarded } = useUnsavedChangesGuard(formState.isDirty);
  const submit = handleSubmit((values) =>
    setPassword.mutate(values, {
      onSuccess: () => {
        showToast({ message: t('password.saved') });
        goBackUnguarded();
      },
      onError: (error) => setError('password', { message: getFormErrorText(error) }),
    }),
  );

  return (
    <Screen
      header={
        <Header title={t(user?.hasPassword ? 'password.changeTitle' : 'password.setTitle')} />
      }
      footer={<Button label={t('common:save')} loading={setPassword.isPending} onPress={submit} />}
    >
      <Text color="textMuted">{t('password.intro')}</Text>
      <PasswordField
        control={control}
        name="password"
        label={t('password.field')}
        hint={t('password.rule')}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Hint icon="phone-portrait-outline" message={t('password.signsOut')} />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
