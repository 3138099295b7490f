import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';

import { getFormErrorText } from '../../../api/errorText';
import { useForwardMemory } from '../../../api/memoryMutations';
import type { Memory } from '../../../api/types';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FormTextField,
  Notice,
  showToast,
  Text,
} from '../../../components';
import { FormSheet } from '../../../components/FormSheet';
import { useServices } from '../../../services';
import { normalizeEmail } from '../../../validation/email';
import { normalizePhoneNumber } from '../../lovedOnes/phoneNumber';

function ForwardSheet(props: { memory: Memory; onDismiss(): void }): ReactElement {
  const { memory, onDismiss } = props;
  const { t } = useTranslation('memories');
  const { region } = useServices().configuration;
  const forward = useForwardMemory();
  const [idsByAddress] = useState(() => new Map<string, string>());
  const name = memory.lovedOneName;
  const addressSchema = z
    .string()
    .overwrite((text) => normalizeEmail(text) ?? normalizePhoneNumber(text, region) ?? '')
    .min(1, t('forward.invalid'));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ to: addressSchema })),
    defaultValues: { to: '' },
  });

  const submit = handleSubmit(({ to }) => {
    // A retry repeats the id, so a forward whose response was lost is not sent twice.
    const id = idsByAddress.get(to) ?? uuid();
    idsByAddress.set(to, id);
    forward.mutate(
      { memoryId: memory.id, id, to },
      {
        onSuccess: () => {
          showToast({ message: t('forward.sent', { name }) });
          onDismiss();
        },
        onError: (error) => setError('to', { message: getFormErrorText(error) }),
      },
    );
  });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t('forward.title', { name })}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="accent"
          label={t('forward.send', { name })}
          loading={forward.isPending}
          onPress={submit}
        />
      }
    >
      <Text color="textMuted">{t('forward.explanation', { name })}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={control}
        name="to"
        label={t('forward.field')}
        hint={t('forward.hint')}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}

/** Lets a sender who is a trusted contact pass a delivered memory on. */
export function ForwardPrompt({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation('memories');
  const [isOpen, setIsOpen] = useState(false);
  const name = memory.lovedOneName;
  const isPassedOn = memory.deliveries.some(
    ({ role, status }) => role === 'recipient' && (status === 'sent' || status === 'queued'),
  );
  return (
    <>
      <Notice
        tone={isPassedOn ? 'success' : 'primary'}
        icon={isPassedOn ? 'checkmark-circle-outline' : 'people-outline'}
        message={t(isPassedOn ? 'forward.passedOn' : 'forward.held', { name })}
        action={{
          label: t(isPassedOn ? 'forward.again' : 'forward.open'),
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && <ForwardSheet memory={memory} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
