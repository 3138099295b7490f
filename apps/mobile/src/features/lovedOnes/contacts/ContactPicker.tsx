import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, Header, Screen, SkeletonList } from '../../../components';
import type { ContactPrefill } from '../../../navigation/routes';
import { useServices, type DeviceContact } from '../../../services';
import { getContactChoices, type ContactChoices } from './contactChoices';
import { ContactChoiceSheet } from './ContactChoiceSheet';
import { ContactList } from './ContactList';
import { useDeviceContacts } from './useDeviceContacts';

const PERMISSION_ICONS = {
  prompt: 'book-outline',
  denied: 'create-outline',
  blocked: 'lock-closed-outline',
} as const;

/** `onPick` receives the one picked contact, or an empty object for entry by hand. */
export function ContactPicker({
  onPick,
}: {
  onPick: (prefill: ContactPrefill) => void;
}): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const { region } = useServices().configuration;
  const { state, requestPermission, openSettings, reload } = useDeviceContacts();
  const [choices, setChoices] = useState<ContactChoices>();

  const selectContact = useCallback(
    (contact: DeviceContact) => {
      const nextChoices = getContactChoices(contact, region);
      if (nextChoices.emails.length > 1 || nextChoices.numbers.length > 1) setChoices(nextChoices);
      else onPick(nextChoices.prefill);
    },
    [onPick, region],
  );

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'loading':
        return <SkeletonList leading="avatar" count={5} />;
      case 'failed':
        return <ErrorState message={t('picker.failedMessage')} onRetry={reload} />;
      case 'ready':
        return (
          <ContactList
            contacts={state.contacts}
            isLimited={state.isLimited}
            onSelect={selectContact}
            onOpenSettings={openSettings}
          />
        );
      default:
        return (
          <EmptyState
            icon={PERMISSION_ICONS[state.status]}
            tone="accent"
            title={t(`picker.${state.status}Title`)}
            message={t(`picker.${state.status}Message`)}
          />
        );
    }
  }

  const isRefused = state.status === 'denied' || state.status === 'blocked';
  const hasList = state.status === 'ready';
  return (
    <Screen
      scroll={!hasList}
      padded={!hasList}
      header={<Header title={t('picker.title')} />}
      footer={
        <>
          {state.status === 'prompt' && (
            <Button label={t('common:continue')} onPress={requestPermission} />
          )}
          <Button
            label={t('picker.byHand')}
            variant={isRefused ? 'primary' : 'text'}
            onPress={() => onPick({})}
          />
          {isRefused && (
            <Button label={t('common:openSettings')} variant="text" onPress={openSettings} />
          )}
        </>
      }
    >
      {renderContent()}
      {choices && (
        <ContactChoiceSheet
          choices={choices}
          onPick={(prefill) => {
            setChoices(undefined);
            onPick(prefill);
          }}
          onDismiss={() => setChoices(undefined)}
        />
      )}
    </Screen>
  );
}
