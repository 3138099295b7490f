import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetPassword, useUser } from '../api/account';
import { getFormErrorText } from '../api/errorText';
import { Button, Header, Hint, PasswordField, Screen, showToast, Text } from '../components';
import { passwordSchema } from '../features/settings/passwordSchema';
import type { ScreenProps } from '../navigation/routes';

const formSchema = z.object({ password: passwordSchema });

export function SettingsPasswordScreen(props: ScreenProps<'SettingsPassword'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: user } = useUser();
  const setPassword = useSetPassword();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit((values) =>
    setPassword.mutate(values, {
      onSuccess: () => {
        showToast({ message: t('password.saved') });
        props.navigation.goBack();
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
    </Screen>
  );
}
