import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateUser, useUser } from '../api/account';
import { getFormErrorText } from '../api/errorText';
import { Button, DiscardDialog, FormTextField, Header, Screen, showToast } from '../components';
import { NAME_INPUT_PROPS } from '../features/settings/nameInputProps';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { nameSchema } from '../validation/text';

const formSchema = z.object({ displayName: nameSchema });

export function SettingsNameScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: user } = useUser();
  const updateUser = useUpdateUser();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { dialogProps, goBackUnguarded } = useUnsavedChangesGuard(formState.isDirty);
  const submit = handleSubmit((values) =>
    updateUser.mutate(values, {
      onSuccess: () => {
        showToast({ message: t('name.saved') });
        goBackUnguarded();
      },
      onError: (error) => setError('displayName', { message: getFormErrorText(error) }),
    }),
  );

  return (
    <Screen
      header={<Header title={t('name.title')} />}
      footer={<Button label={t('common:save')} loading={updateUser.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.field')}
        hint={t('name.hint')}
        {...NAME_INPUT_PROPS}
        onSubmitEditing={() => submit()}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
