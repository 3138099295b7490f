import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrustedContactInput } from '../../api/types';
import { Button, FormTextField, Text } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { useServices } from '../../services';
import { AddressFields } from './AddressFields';
import { createTrustedContactSchema, type TrustedContactValues } from './lovedOneSchema';

interface TrustedContactSheetProps {
  initialValues: TrustedContactValues;
  otherContacts: TrustedContactInput[];
  onSubmit: (contact: TrustedContactInput) => void;
  /** Absent for a contact that is being added. */
  onRemove?: () => void;
  onDismiss: () => void;
}

export function TrustedContactSheet({
  initialValues,
  otherContacts,
  onSubmit,
  onRemove,
  onDismiss,
}: TrustedContactSheetProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const { region } = useServices().configuration;
  const form = useForm({
    resolver: zodResolver(createTrustedContactSchema(region, otherContacts)),
    defaultValues: initialValues,
  });
  const { isSender, email } = initialValues;

  return (
    <FormSheet
      title={isSender ? t('trusted.you') : t('trusted.sheetTitle')}
      isDirty={form.formState.isDirty}
      onDismiss={onDismiss}
    >
      <Text color="textMuted">
        {isSender ? t('trusted.senderMessage', { email }) : t('trusted.sheetMessage')}
      </Text>
      {!isSender && (
        <FormTextField
          control={form.control}
          name="name"
          label={t('form.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormProvider {...form}>
        <AddressFields hasEmailField={!isSender} />
      </FormProvider>
      <Button
        label={t('common:done')}
        onPress={form.handleSubmit((contact) => onSubmit(contact))}
      />
      {onRemove && <Button label={t('trusted.remove')} variant="dangerText" onPress={onRemove} />}
    </FormSheet>
  );
}
