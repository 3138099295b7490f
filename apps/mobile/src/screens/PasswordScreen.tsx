import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInWithPassword } from '../api/auth';
import { getErrorText } from '../api/errorText';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FieldError,
  FormTextField,
  Header,
  PasswordField,
  Screen,
} from '../components';
import { AuthHeading } from '../features/auth/AuthHeading';
import { useCodeRequest } from '../features/auth/useCodeRequest';
import type { ScreenProps } from '../navigation/routes';
import { emailSchema } from '../validation/email';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'auth:password.required'),
});

export function PasswordScreen({ route }: ScreenProps<'Password'>): ReactElement {
  const { t } = useTranslation('auth');
  const initialEmail = route.params?.email ?? '';
  const signIn = useSignInWithPassword();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, setFocus, trigger, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submit = handleSubmit((credentials) => {
    codeRequest.reset();
    signIn.mutate(credentials);
  });

  async function requestCode(): Promise<void> {
    signIn.reset();
    if (await trigger('email', { shouldFocus: true })) {
      codeRequest.requestCode(emailSchema.parse(getValues('email')));
    }
  }

  return (
    <Screen header={<Header />}>
      <AuthHeading icon="key-outline" title={t('password.title')}>
        {t('password.message')}
      </AuthHeading>
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
        autoFocus={initialEmail === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password.label')}
        autoComplete="current-password"
        autoFocus={initialEmail !== ''}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FieldError message={signIn.error ? getErrorText(signIn.error) : codeRequest.errorText} />
      <Button label={t('password.submit')} loading={signIn.isPending} onPress={submit} />
      <Button
        label={t('password.useCode')}
        variant="text"
        loading={codeRequest.isPending}
        onPress={requestCode}
      />
    </Screen>
  );
}
