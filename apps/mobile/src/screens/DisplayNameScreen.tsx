import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateUser } from '../api/account';
import { getErrorText } from '../api/errorText';
import { signOut } from '../api/session';
import {
  Avatar,
  Button,
  FieldError,
  FormTextField,
  Header,
  Hint,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from '../components';
import { AuthHeading } from '../features/auth/AuthHeading';
import { NAME_INPUT_PROPS } from '../features/settings/nameInputProps';
import { nameSchema, normalizeLine } from '../validation/text';

const formSchema = z.object({ displayName: nameSchema });

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });
  const name = normalizeLine(useWatch({ control, name: 'displayName' }));
  const submit = handleSubmit((values) => updateUser.mutate(values));

  return (
    <Screen
      header={
        <Header
          leading="none"
          trailing={
            <Button label={t('displayName.signOut')} variant="text" compact onPress={signOut} />
          }
        />
      }
      footer={
        <Button label={t('common:continue')} loading={updateUser.isPending} onPress={submit} />
      }
    >
      <AuthHeading icon="create-outline" title={t('displayName.title')}>
        {t('displayName.message')}
      </AuthHeading>
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        {...NAME_INPUT_PROPS}
        onSubmitEditing={() => submit()}
      />
      <FieldError message={updateUser.error ? getErrorText(updateUser.error) : undefined} />
      <SectionLabel title={t('displayName.previewLabel')} />
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={t('displayName.previewSubject', { name: name || t('displayName.previewName') })}
          subtitle={t('common:appName')}
        />
      </RowGroup>
      <Hint message={t('displayName.previewCaption')} />
    </Screen>
  );
}
