import { zodResolver } from '@hookform/resolvers/zod';
import { spacing } from '@yearpost/theme';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useSaveLovedOne } from '../../api/lovedOnes';
import type { LovedOne, LovedOneInput, TrustedContact } from '../../api/types';
import { Button, DiscardDialog, Header, RequestError, Screen, showToast } from '../../components';
import type { ContactPrefill } from '../../navigation/routes';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { useServices } from '../../services';
import { ForwardHeldDialog } from './ForwardHeldDialog';
import { IdentityFields } from './IdentityFields';
import { IntroduceDialog } from './IntroduceDialog';
import { LovedOneActions } from './LovedOneActions';
import {
  createLovedOneSchema,
  toInitialValues,
  toLovedOneValues,
  type LovedOneValues,
} from './lovedOneSchema';
import { ReachFields } from './ReachFields';
import { listFormErrors } from './serverErrors';
import { canForwardHeld, listContactsToIntroduce } from './trustedContacts';

/** The question that follows a save, before the screen closes. */
type FollowUp =
  | { kind: 'introduce'; lovedOne: LovedOne; contacts: TrustedContact[] }
  | { kind: 'forward'; lovedOne: LovedOne };

function getFollowUp(before: LovedOne | undefined, after: LovedOne): FollowUp | undefined {
  if (before?.noDirectContact && canForwardHeld(after)) return { kind: 'forward', lovedOne: after };
  const contacts = listContactsToIntroduce(before, after);
  return contacts.length > 0 ? { kind: 'introduce', lovedOne: after, contacts } : undefined;
}

interface LovedOneFormProps {
  /** Absent for a new loved one. */
  lovedOne?: LovedOne;
  prefill?: ContactPrefill;
  onSaved: (lovedOneId: string) => void;
}

export function LovedOneForm({ lovedOne, prefill, onSaved }: LovedOneFormProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const { region } = useServices().configuration;
  const scrollRef = useRef<ScrollView>(null);
  const reachOffset = useRef(0);
  // One id for every attempt, so a retry after a lost response creates no duplicate.
  const [lovedOneId] = useState(() => lovedOne?.id ?? createUuid());
  const [followUp, setFollowUp] = useState<FollowUp>();
  const save = useSaveLovedOne();
  const form = useForm({
    resolver: zodResolver(createLovedOneSchema(region)),
    defaultValues: lovedOne ? toLovedOneValues(lovedOne) : toInitialValues(prefill),
  });
  const { reset } = form;
  const { isDirty } = form.formState;
  const { dialogProps, goBackUnguarded } = useUnsavedChangesGuard(isDirty && !followUp);

  // The form may have opened on cached data. Newer data replaces it while nothing is edited.
  const displayedLovedOne = useRef(lovedOne);
  useEffect(() => {
    if (!lovedOne || isDirty || displayedLovedOne.current === lovedOne) return;
    displayedLovedOne.current = lovedOne;
    reset(toLovedOneValues(lovedOne));
  }, [lovedOne, isDirty, reset]);

  function finishSave(saved: LovedOne): void {
    onSaved(saved.id);
    const nextStep = getFollowUp(lovedOne, saved);
    setFollowUp(nextStep);
    if (nextStep) return;
    showToast({ message: t('form.saved', { name: saved.name }) });
    goBackUnguarded();
  }

  function finishFollowUp(): void {
    setFollowUp(undefined);
    goBackUnguarded();
  }

  function showServerErrors(error: Error): void {
    for (const { name, message } of listFormErrors(error, form.getValues())) {
      form.setError(name, { message });
    }
  }

  function saveLovedOne(input: LovedOneInput): void {
    Keyboard.dismiss();
    save.mutate({ lovedOneId, ...input }, { onSuccess: finishSave, onError: showServerErrors });
  }

  // An invalid text field scrolls into view by taking focus. The trusted contacts cannot.
  function revealErrors({ trustedContacts, ...otherErrors }: FieldErrors<LovedOneValues>): void {
    save.reset();
    if (!trustedContacts || Object.keys(otherErrors).length > 0) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: reachOffset.current });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={lovedOne ? t('form.title') : t('form.newTitle')} />}
      footer={
        <>
          <RequestError error={save.error} />
          <Button
            label={t('common:save')}
            loading={save.isPending}
            onPress={form.handleSubmit(saveLovedOne, revealErrors)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <IdentityFields />
        <View
          style={styles.reach}
          onLayout={(event) => (reachOffset.current = event.nativeEvent.layout.y)}
        >
          <ReachFields lovedOne={lovedOne} />
        </View>
      </FormProvider>
      {lovedOne && <LovedOneActions lovedOne={lovedOne} onDeleted={goBackUnguarded} />}
      <DiscardDialog {...dialogProps} />
      {followUp?.kind === 'forward' && (
        <ForwardHeldDialog lovedOne={followUp.lovedOne} onClose={finishFollowUp} />
      )}
      {followUp?.kind === 'introduce' && (
        <IntroduceDialog
          lovedOne={followUp.lovedOne}
          contacts={followUp.contacts}
          onClose={finishFollowUp}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reach: { gap: spacing.md },
});
