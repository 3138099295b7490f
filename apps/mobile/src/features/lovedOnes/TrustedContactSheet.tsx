import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrustedContactInput } from '../../api/types';
import { Button, DiscardDialog, FormTextField, Sheet, Text } from '../../components';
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
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(createTrustedContactSchema(region, otherContacts)),
    defaultValues: initialValues,
  });
  const { isSender, email } = initialValues;

  return (
    <>
      <Sheet
        visible
        title={isSender ? t('trusted.you') : t('trusted.sheetTitle')}
        onDismiss={form.formState.isDirty ? () => setIsDiscardVisible(true) : onDismiss}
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
      </Sheet>
      <DiscardDialog
        visible={isDiscardVisible}
        onConfirm={onDismiss}
        onDismiss={() => setIsDiscardVisible(false)}
      />
    </>
  );
}
